import { describe, expect, it } from 'vitest';
import {
  findCredentialGaps,
  findPrimaryGap,
  getPresetExpiryDate,
  isDueForRenewal,
} from '@/shared/rules/credentials';

const license = {
  type: 'license',
  profession: 'hygienist',
  region: 'ON',
  expiresOn: '2027-06-30',
  status: 'verified',
};
const cpr = { ...license, type: 'cpr', expiresOn: '2028-01-01' };
const requirement = { profession: 'hygienist', region: 'ON', date: '2027-06-30' };

function describeGaps(credentials, changes = {}) {
  const gaps = findCredentialGaps(credentials, { ...requirement, ...changes });
  return gaps.map(({ type, reason }) => `${type} ${reason}`);
}

describe('findCredentialGaps', () => {
  it('reports both types as missing without credentials', () => {
    expect(describeGaps([])).toEqual(['license missing', 'cpr missing']);
  });

  it('accepts a credential on its expiry date', () => {
    expect(describeGaps([license, cpr])).toEqual([]);
  });

  it('reports a verified credential as expired on the next day', () => {
    expect(describeGaps([license, cpr], { date: '2027-07-01' })).toEqual(['license expired']);
  });

  it.each(['pending', 'rejected', 'expired'])('reports a %s credential', (status) => {
    expect(describeGaps([license, { ...cpr, status }])).toEqual([`cpr ${status}`]);
  });

  it('reports a pending renewal ahead of the credential that it renews', () => {
    const renewal = { ...license, status: 'pending', expiresOn: '2028-06-30' };

    const gaps = describeGaps([license, renewal, cpr], { date: '2027-07-01' });

    expect(gaps).toEqual(['license pending']);
  });

  it.each(['hygienist', 'associate_dentist', 'efda'])(
    'requires a license from the region of the office for %s',
    (profession) => {
      const gaps = describeGaps([{ ...license, profession }, cpr], { profession, region: 'QC' });

      expect(gaps).toEqual(['license missing']);
    },
  );

  it.each(['assistant', 'front_office'])('accepts any region for %s', (profession) => {
    const gaps = describeGaps([{ ...license, profession }, cpr], { profession, region: 'QC' });

    expect(gaps).toEqual([]);
  });

  it('ignores a license that was verified for another profession', () => {
    expect(describeGaps([license, cpr], { profession: 'assistant' })).toEqual(['license missing']);
  });
});

describe('findPrimaryGap', () => {
  it.each([
    [['expired', 'missing'], 'missing'],
    [['pending', 'rejected'], 'rejected'],
    [['pending'], 'pending'],
    [[], undefined],
  ])('among %j returns %s', (reasons, expectedReason) => {
    expect(findPrimaryGap(reasons.map((reason) => ({ reason })))?.reason).toBe(expectedReason);
  });
});

describe('isDueForRenewal', () => {
  const { profession } = license;

  it.each([
    ['2027-05-30', false],
    ['2027-05-31', true],
  ])('on %s returns %s for an expiry on June 30', (today, expected) => {
    expect(isDueForRenewal(license, [license], { profession, today })).toBe(expected);
  });

  it.each([
    ['ON', false],
    ['QC', true],
  ])('with a later verified license from %s returns %s', (region, expected) => {
    const laterLicense = { ...license, region, expiresOn: '2028-06-30' };

    expect(
      isDueForRenewal(license, [license, laterLicense], { profession, today: '2027-06-15' }),
    ).toBe(expected);
  });

  it('returns false for the license of a previous profession', () => {
    const today = '2027-06-15';

    expect(isDueForRenewal(license, [license], { profession: 'assistant', today })).toBe(false);
  });
});

describe('getPresetExpiryDate', () => {
  it.each([
    ['license', 'front_office', '2028-03-15'],
    ['license', 'hygienist', undefined],
    ['cpr', 'front_office', undefined],
  ])('for a %s of %s returns %s', (type, profession, expected) => {
    expect(getPresetExpiryDate({ type, profession }, '2027-03-15')).toBe(expected);
  });
});
