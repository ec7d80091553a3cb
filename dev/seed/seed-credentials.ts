import type { Context } from '@/server/core/context';
import { addDays } from '@/shared/rules/calendar';
import { DAY_MS, HOUR_MS } from '@/shared/rules/time';
import { insertCredentialWithFile } from '../factories/credentials';
import { ACCOUNT_AGE_MS, listBookableCandidates, type SeededCity } from './seed-accounts';
import { backdateContext } from './seed-time';

async function seedVerifiedCredentials(context: Context, city: SeededCity): Promise<void> {
  const uploadContext = backdateContext(context, ACCOUNT_AGE_MS);
  for (const [index, candidate] of listBookableCandidates(city).entries()) {
    await insertCredentialWithFile(uploadContext, candidate, {
      number: `${city.areaCode}${184 + index * 117}`,
    });
    // The test login has index 0, so its card is within the 30 days of the expiry reminder.
    await insertCredentialWithFile(uploadContext, candidate, {
      type: 'cpr',
      number: `BLS-${city.areaCode}${31 + index}`,
      expiresOn: addDays(city.today, 25 + index * 60),
    });
  }
}

async function seedUnverifiedCredentials(
  context: Context,
  { unverifiedHygienist, areaCode, texts }: SeededCity,
): Promise<void> {
  const firstUploadContext = backdateContext(context, 2 * DAY_MS);
  const number = `${areaCode}972`;
  await insertCredentialWithFile(firstUploadContext, unverifiedHygienist, {
    type: 'cpr',
    number: `BLS-${areaCode}58`,
  });
  await insertCredentialWithFile(firstUploadContext, unverifiedHygienist, {
    number,
    status: 'rejected',
    rejectReason: texts.rejectReason,
  });
  await insertCredentialWithFile(backdateContext(context, 3 * HOUR_MS), unverifiedHygienist, {
    number,
    status: 'pending',
  });
}

export async function seedCredentials(context: Context, city: SeededCity): Promise<void> {
  await seedVerifiedCredentials(context, city);
  await seedUnverifiedCredentials(context, city);
}
