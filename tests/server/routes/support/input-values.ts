const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;
const TIME_PATTERN = /^\d\d:\d\d$/;

/** If `validValue` is a date or a timestamp, its copies with each of `dates`. */
function replaceDate(validValue: unknown, dates: string[]) {
  if (typeof validValue !== 'string' || !DATE_PATTERN.test(validValue)) return [];
  return dates.map((date) => validValue.replace(DATE_PATTERN, date));
}

/** Values that no field accepts. Path parameters are sent without further encoding. */
export function listInvalidValues(validValue: unknown, part: string) {
  if (part === 'params') return ['null', '-1', '1e30', `${validValue}%00`, '%E0%A4%A'];

  const textValues = [
    `${validValue}\0`,
    '9'.repeat(6000),
    ...replaceDate(validValue, ['2027-02-30', '2027-13-01', '0000-01-01', '9999-12-31']),
    ...(TIME_PATTERN.test(String(validValue)) ? ['24:00', '08:60'] : []),
  ];
  // In a query or a form, an array repeats the parameter.
  if (part !== 'body') return [...textValues, [validValue, validValue]];
  return [...textValues, `${validValue}\ud800`, { nested: {} }, [[]], 1e308, -1e308];
}

/** Values that only some fields accept. */
export function listBoundaryValues(validValue: unknown, part: string) {
  if (part === 'params') return [UNKNOWN_ID];

  const values = [
    ...[undefined, '', ' ', '%_\\😀', UNKNOWN_ID, 0, -1, 0.5, 2 ** 31],
    ...replaceDate(validValue, ['2000-01-01', '2099-12-31']),
  ];
  return part === 'body' ? [...values, null, false, []] : values;
}

export const INVALID_CURSORS = [
  'x',
  '\0',
  'x'.repeat(300),
  ['x', 'x'],
  ...[
    `2027-02-30T00:00:00.000Z ${UNKNOWN_ID}`,
    `0000-01-01T00:00:00.000Z ${UNKNOWN_ID}`,
    '2027-01-11T00:00:00.000Z 1',
  ].map((sortKey) => Buffer.from(sortKey).toString('base64url')),
];

export const MALFORMED_BODIES = ['{"id":', '\0', 'null', '"text"'];
