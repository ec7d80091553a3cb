import { expect, it } from 'vitest';
import { formatPhoneNumber } from '@/shared/rules/phone';
import { getFieldErrors } from '@/shared/schemas/field-errors';
import { nullablePhoneSchema, phoneSchema } from '@/shared/schemas/phone';

it.each(['4165550142', '(416) 555-0142', '416.555.0142', '1 416 555 0142', '+14165550142'])(
  'converts %s to E.164',
  (text) => {
    expect(phoneSchema.parse(text)).toBe('+14165550142');
  },
);

it.each([
  ['416-555-0142 x12', 'phone_has_extension'],
  ['416-555-0142 ext. 12', 'phone_has_extension'],
  ['514 555-0142 poste 12', 'phone_has_extension'],
  ['555-0142', 'invalid_phone'],
  ['+44 20 7946 0958', 'invalid_phone'],
  ['front desk', 'invalid_phone'],
])('rejects %s with %s', (text, expectedCode) => {
  const { error } = phoneSchema.safeParse(text);

  expect(getFieldErrors(error).body.code).toBe(expectedCode);
});

it('converts an empty optional number to null', () => {
  expect(nullablePhoneSchema.parse(' ')).toBeNull();
});

it('formats an E.164 number in the national style', () => {
  expect(formatPhoneNumber('+14165550142')).toBe('(416) 555-0142');
});
