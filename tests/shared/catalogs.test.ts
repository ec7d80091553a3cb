import { expect, it } from 'vitest';
import { en } from '@/lib/i18n/en';
import { fr } from '@/lib/i18n/fr';

/** Maps each text of a catalog to the sorted names of its placeholders. A singular may spell out `count`. */
function getPlaceholders(catalog) {
  if (typeof catalog === 'string')
    return [...new Set(catalog.match(/(?<={{)(?!count)\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(catalog).map(([key, value]) => [key, getPlaceholders(value)]),
  );
}

it('uses the same placeholders in French as in English', () => {
  expect(getPlaceholders(fr)).toEqual(getPlaceholders(en));
});
