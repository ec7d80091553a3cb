import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculatePayCents,
  convertToCents,
  convertToDecimal,
  parseTypedAmount,
} from '@/shared/rules/money';

fc.configureGlobal({ seed: 1 });

describe('calculatePayCents', () => {
  it.each([
    [450, 3205, 24038],
    [455, 6000, 45500],
    [0, 6000, 0],
  ])('pays %i min at %i cents an hour as %i cents', (minutes, rateCents, expectedCents) => {
    expect(calculatePayCents(minutes, rateCents)).toBe(expectedCents);
  });

  it('rounds each entry, so ten entries of 450 min at 33.33 total 2499.80', () => {
    expect(convertToDecimal(10 * calculatePayCents(450, 3333))).toBe('2499.80');
  });

  it('is within half a cent of the exact amount', () => {
    fc.assert(
      fc.property(fc.nat(1440), fc.nat(100_000), (minutes, rateCents) => {
        const errorInSixtieths = calculatePayCents(minutes, rateCents) * 60 - minutes * rateCents;
        expect(Math.abs(errorInSixtieths)).toBeLessThanOrEqual(30);
      }),
    );
  });
});

describe('parseTypedAmount', () => {
  it.each([
    ['52,50', 5250],
    ['$52.50', 5250],
    ['52.5', 5250],
    ['52', 5200],
    ['85,000', 8_500_000],
    ['85 000 $', 8_500_000],
    ['CA$ 1,250.75', 125_075],
  ])('reads "%s" as %i cents', (text, expectedCents) => {
    expect(parseTypedAmount(text)).toBe(expectedCents);
  });

  it.each(['', 'abc', '-5', '52.505', '1e3', '5.2.5'])('returns null for "%s"', (text) => {
    expect(parseTypedAmount(text)).toBeNull();
  });
});

it('converts cents to a decimal string and back without loss', () => {
  fc.assert(fc.property(fc.nat(), (cents) => convertToCents(convertToDecimal(cents)) === cents));
});
