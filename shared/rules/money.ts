const CURRENCY_SYMBOL_PATTERN = /(?:CA|C|US)?\$|CAD|USD/gi;
// Whole units, optionally in groups of three, then at most two decimals after "." or ",".
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:[.,](\d{0,2}))?$/;

/**
 * Parses a typed amount ("52,50", "$52.50", "85,000", "85 000 $") into cents.
 * Returns null when `text` is malformed or ambiguous ("52.505").
 */
export function parseTypedAmount(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.replace(CURRENCY_SYMBOL_PATTERN, '').trim());
  if (!match) return null;
  const [, units = '', decimals = ''] = match;
  return Number(units.replace(/\D/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
}

/** Converts the API's decimal string ("58.00") to cents. */
export function convertToCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

/** Converts cents to the API's decimal string ("58.00"). */
export function convertToDecimal(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** Pay for whole minutes, rounded half up. Totals add these rounded amounts. */
export function calculatePayCents(minutes: number, hourlyRateCents: number): number {
  return Math.floor((minutes * hourlyRateCents + 30) / 60);
}
