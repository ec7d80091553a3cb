import { expect, it } from 'vitest';
import { calculatePayCents, convertToCents, convertToDecimal } from '@/shared/rules/money';
import { calculateWorkedMinutes } from '@/shared/rules/time';

it.each([
  [450, '32.05', '240.38'],
  [455, '60.00', '455.00'],
  [450, '33.33', '249.98'],
])('pays %i minutes at %s as %s', (minutes, hourlyRate, expectedPay) => {
  const payCents = calculatePayCents(minutes, convertToCents(hourlyRate));

  expect(convertToDecimal(payCents)).toBe(expectedPay);
});

it('truncates both clock times to the minute before subtracting', () => {
  const minutes = calculateWorkedMinutes('2027-01-15T09:00:59Z', '2027-01-15T17:00:01Z', 30);

  expect(minutes).toBe(450);
});
