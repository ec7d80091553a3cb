// Composes the README's pictures from the output of `npm run screenshots`.
import sharp, { type OverlayOptions } from 'sharp';
import { LIGHT_COLORS } from '@/shared/colors';

const SCREEN_NAMES_BY_ROLE = {
  candidate: ['feed', 'shift-detail', 'clock-running', 'earnings'],
  office: ['dashboard', 'post-shift', 'candidates', 'timesheets'],
};
const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const GAP = 24;

const cornerMask = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="20"/></svg>`,
);

async function createLayer(screenshotPath: string, index: number): Promise<OverlayOptions> {
  const input = await sharp(screenshotPath)
    .composite([{ input: cornerMask, blend: 'dest-in' }])
    .toBuffer();
  return { input, top: GAP, left: GAP + index * (SCREEN_WIDTH + GAP) };
}

for (const [role, names] of Object.entries(SCREEN_NAMES_BY_ROLE)) {
  const layers = await Promise.all(
    names.map((name, index) => createLayer(`screenshots/${role}/${name}.png`, index)),
  );
  const size = {
    width: GAP + names.length * (SCREEN_WIDTH + GAP),
    height: SCREEN_HEIGHT + 2 * GAP,
  };
  await sharp({ create: { ...size, channels: 3, background: LIGHT_COLORS.cardBorder } })
    .composite(layers)
    .png({ palette: true })
    .toFile(`docs/images/${role}.png`);
}
