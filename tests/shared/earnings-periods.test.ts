import { expect, it } from 'vitest';
import { getChartEndOffset, getPeriod } from '@/shared/rules/earnings-periods';

it.each([
  ['week', '2027-01-03', 0, '2026-12-28', '2027-01-03'],
  ['week', '2027-01-11', -1, '2027-01-04', '2027-01-10'],
  ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
  ['year', '2027-06-15', -1, '2026-01-01', '2026-12-31'],
] as const)('the %s of %s at offset %i is %s to %s', (unit, date, offset, startDate, endDate) => {
  expect(getPeriod(unit, date, offset)).toEqual({ startDate, endDate });
});

it.each([
  [-5, 0],
  [-6, -6],
  [-11, -6],
])('shows offset %i on the chart page that ends at %i', (offset, expectedEndOffset) => {
  expect(getChartEndOffset(offset)).toBe(expectedEndOffset);
});
