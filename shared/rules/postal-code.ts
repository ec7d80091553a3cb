import type { Country } from '@/shared/enums';

export const POSTAL_CODE_EXAMPLES: Record<Country, string> = { CA: 'M5V 2T6', US: '78701' };

const CANADIAN_PATTERN = /^[ABCEGHJ-NPRSTVXY]\d[A-Z]\d[A-Z]\d$/;
const US_PATTERN = /^\d{5}(\d{4})?$/;

/** The first letters of each region's postal codes. Nunavut shares X and is matched first. */
const CANADIAN_REGION_PATTERNS = {
  NU: /^X0[ABC]/,
  NT: /^X/,
  NL: /^A/,
  NS: /^B/,
  PE: /^C/,
  NB: /^E/,
  QC: /^[GHJ]/,
  ON: /^[KLMNP]/,
  MB: /^R/,
  SK: /^S/,
  AB: /^T/,
  BC: /^V/,
  YT: /^Y/,
};

/** "M5V 2T6" or "02134", or null if `text` is not a well-formed code of `country`. */
export function normalizePostalCode(country: Country, text: string): string | null {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  if (country === 'US') return US_PATTERN.test(code) ? code.slice(0, 5) : null;
  return CANADIAN_PATTERN.test(code) ? `${code.slice(0, 3)} ${code.slice(3)}` : null;
}

/** A Canadian code whose second character is 0 covers an area too large to geocode. */
export function isRuralPostalCode(normalizedCode: string): boolean {
  return /^[A-Z]0/.test(normalizedCode);
}

/** Undefined for a US code. */
export function findCanadianRegion(normalizedCode: string): string | undefined {
  return Object.entries(CANADIAN_REGION_PATTERNS).find(([, pattern]) =>
    pattern.test(normalizedCode),
  )?.[0];
}
