import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LANGUAGES } from '@/shared/enums';
import { FORMATTERS } from '@/shared/format';
import { convertToDecimal, parseTypedAmount } from '@/shared/rules/money';

fc.configureGlobal({ seed: 1 });

function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

it.each([
  ['formatDate', ['2027-01-13T23:30:00-08:00', 'medium'], 'Wed, Jan 13', 'mer. 13 janv.'],
  ['formatTime', ['2027-01-15T08:00:00-07:00'], '8:00 AM', '8 h 00'],
  ['formatTime', ['00:05'], '12:05 AM', '0 h 05'],
  ['formatTime', ['12:00'], '12:00 PM', '12 h 00'],
  ['formatShortTimeRange', ['08:00', '16:30'], '8 AM – 4:30 PM', '8 h – 16 h 30'],
  ['formatDuration', [450], '7 h 30 min', '7 h 30 min'],
  ['formatDuration', [480], '8 h', '8 h'],
  ['formatDuration', [0], '0 min', '0 min'],
  ['formatMoney', ['2499.80'], '$2,499.80', '2 499,80 $'],
  ['formatShortMoney', ['85000.00'], '$85,000', '85 000 $'],
  ['formatDistance', [4200, 'km'], '4.2 km', '4,2 km'],
  ['formatDistance', [40_234, 'mi'], '25 mi', '25 mi'],
])(
  '%s of %j is "%s" in English and "%s" in French',
  (functionName, values, expectedEnglish, expectedFrench) => {
    const texts = LANGUAGES.map((language) => FORMATTERS[language][functionName](...values));

    expect(texts.map(normalizeSpaces)).toEqual([expectedEnglish, expectedFrench]);
  },
);

it.each(LANGUAGES)('formats an amount in %s so that it parses back', (language) => {
  const { formatMoney } = FORMATTERS[language];

  fc.assert(
    fc.property(
      fc.nat(),
      (cents) => parseTypedAmount(formatMoney(convertToDecimal(cents))) === cents,
    ),
  );
});
