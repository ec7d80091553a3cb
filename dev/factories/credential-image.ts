import type { CredentialRow } from '@/drizzle/schema/credentials';
import { FORMATTERS } from '@/shared/format';
import { PROFESSION_NAMES } from '@/shared/profession-names';
import escapeHtml from 'escape-html';
import sharp from 'sharp';

type CardValues = Pick<CredentialRow, 'type' | 'profession' | 'region' | 'number' | 'expiresOn'>;

function drawField(label: string, value: string, x: number): string {
  return `<text x="${x}" y="560" font-size="26" fill="#6B6555">${label}</text>
    <text x="${x}" y="614" font-size="42" font-weight="bold">${escapeHtml(value)}</text>`;
}

/** Draws a JPEG of a specimen license or CPR card. */
export function drawCredentialImage(card: CardValues, holderName: string): Promise<Buffer> {
  const [color, title, subtitle] =
    card.type === 'cpr'
      ? ['#A32430', 'Basic Life Support', 'CPR and AED provider']
      : ['#1D5247', 'Certificate of Registration', PROFESSION_NAMES.en[card.profession]];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="760"
      font-family="Liberation Sans, Helvetica, Arial, sans-serif" fill="#23211B">
    <rect width="1200" height="760" fill="#FBF8EE"/>
    <rect width="1200" height="170" fill="${color}"/>
    <text x="70" y="106" font-size="58" font-weight="bold" fill="#FFFFFF">${title}</text>
    <text x="70" y="270" font-size="26" fill="#6B6555">THIS CERTIFIES THAT</text>
    <text x="70" y="350" font-size="66" font-weight="bold">${escapeHtml(holderName)}</text>
    <text x="70" y="415" font-size="40">${subtitle}</text>
    <g fill="none" stroke="${color}" stroke-width="6">
      <circle cx="1020" cy="330" r="96" stroke-dasharray="6 8"/>
      <circle cx="1020" cy="330" r="76"/>
      <path d="M984 332l26 26 48-54" stroke-width="14" stroke-linecap="round"/>
    </g>
    <rect x="70" y="486" width="1060" height="2" fill="#DDD6C1"/>
    ${drawField('NUMBER', card.number, 70)}
    ${drawField('ISSUED IN', card.region, 520)}
    ${drawField('VALID THROUGH', FORMATTERS.en.formatDate(card.expiresOn, 'withYear'), 820)}
    <text x="70" y="710" font-size="22" letter-spacing="6" fill="#6B6555">SPECIMEN</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
