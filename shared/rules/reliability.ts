export const MIN_RELIABILITY_SHIFT_COUNT = 3;

/** `shiftCount` includes late cancellations and no-shows, so that "New" cannot hide them. */
export function hasTooFewShifts(shiftCount: number): boolean {
  return shiftCount < MIN_RELIABILITY_SHIFT_COUNT;
}
