import { expect, it } from 'vitest';
import {
  findCanadianRegion,
  isRuralPostalCode,
  normalizePostalCode,
} from '@/shared/rules/postal-code';

it.each([
  ['CA', 'm5v2t6', 'M5V 2T6'],
  ['CA', 'M5V 2T6', 'M5V 2T6'],
  ['CA', 'm5v-2t6', 'M5V 2T6'],
  ['US', '02134', '02134'],
  ['US', '02134-1234', '02134'],
] as const)('normalizes the %s code %s to %s', (country, text, expectedCode) => {
  expect(normalizePostalCode(country, text)).toBe(expectedCode);
});

it.each([
  ['CA', 'M5V'],
  ['CA', 'Z5V 2T6'],
  ['CA', '02134'],
  ['US', '2134'],
  ['US', 'M5V 2T6'],
] as const)('rejects the malformed %s code %s', (country, text) => {
  expect(normalizePostalCode(country, text)).toBeNull();
});

it.each([
  ['N0H 2T0', true],
  ['M5V 2T6', false],
  ['10001', false],
])('reports whether %s is rural: %s', (code, isRural) => {
  expect(isRuralPostalCode(code)).toBe(isRural);
});

it.each([
  ['X0A 0H0', 'NU'],
  ['X1A 2P7', 'NT'],
  ['L9E 1A1', 'ON'],
])('derives the region of %s as %s', (code, expectedRegion) => {
  expect(findCanadianRegion(code)).toBe(expectedRegion);
});
