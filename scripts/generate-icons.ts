// Draws the icon set in assets/images from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { LIGHT_COLORS } from '@/shared/colors';

const LOGO_SIZE = 96;
const ICON_SIZE = 1024;

const logo = await readFile('assets/logo.svg', 'utf8');
const mark = (logo.match(/<path[^>]+>/g) ?? []).join('');
const background = `<rect width="100%" height="100%" fill="${LIGHT_COLORS.brand}"/>`;

// Android tints these icons by their alpha channel, so the dark parts become holes.
const maskPaths = mark
  .replaceAll(LIGHT_COLORS.brand, 'black')
  .replaceAll(LIGHT_COLORS.primary, 'black')
  .replaceAll(LIGHT_COLORS.brandAccent, 'white');
const silhouette = `<mask id="mark">${maskPaths}</mask><rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white" mask="url(#mark)"/>`;

/** `margin` is in the logo's units. An adaptive icon needs it to survive the launcher's mask. */
function renderIcon(content: string, margin: number, size = ICON_SIZE): Sharp {
  const viewBox = [-margin, -margin, LOGO_SIZE + 2 * margin, LOGO_SIZE + 2 * margin].join(' ');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`,
    ),
  );
}

const icons = {
  icon: renderIcon(background + mark, 0).removeAlpha(),
  'icon-dark': renderIcon(mark, 0),
  'icon-tinted': renderIcon(silhouette, 0).flatten(),
  'adaptive-icon': renderIcon(mark, 20),
  'monochrome-icon': renderIcon(silhouette, 20),
  'notification-icon': renderIcon(silhouette, -10, 96),
  'splash-icon': renderIcon(mark, 8),
};

for (const [name, icon] of Object.entries(icons)) await icon.toFile(`assets/images/${name}.png`);
