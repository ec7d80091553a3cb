import { and, eq, inArray, isNull, lte, min, type SQL } from 'drizzle-orm';
import { credentials, type CredentialRow } from '@/drizzle/schema/credentials';
import { candidateProfiles } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import { getDateInZone } from '@/server/core/time-zone';
import { notifyUser } from '@/server/notifications/notify-user';
import { addDays } from '@/shared/rules/calendar';
import { EXPIRY_REMINDER_DAYS, hasRenewal, isForProfession } from '@/shared/rules/credentials';
import { loadCredentials } from './load-credentials';
import { createCredentialNotification } from './notifications';

interface ExpiryStep {
  /** Selects the credentials that the step has not processed. `changes` makes it false. */
  condition: SQL | undefined;
  /** The step is due once `expiresOn` is at most this many days after the candidate's today. */
  dayOffset: number;
  changes: Partial<CredentialRow>;
  event: 'credential_expiring' | 'credential_expired';
}

const BATCH_SIZE = 200;
const isOwner = eq(candidateProfiles.userId, credentials.candidateId);

function getLastDueDate(step: ExpiryStep, now: Date, timezone: string): string {
  return addDays(getDateInZone(now, timezone), step.dayOffset);
}

/** Returns the number of updated credentials. Notifies only about those that need a renewal. */
function processBatch({ db, clock }: Context, step: ExpiryStep, timezone: string): Promise<number> {
  const now = clock.now();
  const lastDueDate = getLastDueDate(step, now, timezone);
  return db.transaction(async (tx) => {
    const rows = await tx
      .select({
        credential: credentials,
        isActive: candidateProfiles.isActive,
        profession: candidateProfiles.profession,
      })
      .from(credentials)
      .innerJoin(candidateProfiles, isOwner)
      .where(
        and(
          step.condition,
          lte(credentials.expiresOn, lastDueDate),
          eq(candidateProfiles.timezone, timezone),
        ),
      )
      .limit(BATCH_SIZE)
      .for('no key update', { of: credentials, skipLocked: true });
    if (rows.length === 0) return 0;

    const ids = rows.map(({ credential }) => credential.id);
    await tx.update(credentials).set(step.changes).where(inArray(credentials.id, ids));

    const candidateIds = rows.map(({ credential }) => credential.candidateId);
    const batchCredentials = await loadCredentials(tx, candidateIds);
    for (const { credential, isActive, profession } of rows) {
      if (!isActive || !isForProfession(credential, profession)) continue;
      const { candidateId } = credential;
      const ownCredentials = batchCredentials.filter((row) => row.candidateId === candidateId);
      if (hasRenewal(credential, ownCredentials, 'verified')) continue;
      await notifyUser(tx, candidateId, createCredentialNotification(step.event, credential), now);
    }
    return rows.length;
  });
}

async function runExpiryStep(context: Context, step: ExpiryStep): Promise<void> {
  const now = context.clock.now();
  // No zone's date is more than one day ahead of UTC.
  const latestDueDate = addDays(getLastDueDate(step, now, 'UTC'), 1);
  const zones = await context.db
    .select({ timezone: candidateProfiles.timezone, earliestExpiry: min(credentials.expiresOn) })
    .from(credentials)
    .innerJoin(candidateProfiles, isOwner)
    .where(and(step.condition, lte(credentials.expiresOn, latestDueDate)))
    .groupBy(candidateProfiles.timezone);

  for (const { timezone, earliestExpiry } of zones) {
    if (!earliestExpiry || earliestExpiry > getLastDueDate(step, now, timezone)) continue;
    let rowCount = BATCH_SIZE;
    while (rowCount === BATCH_SIZE) rowCount = await processBatch(context, step, timezone);
  }
}

export function expireCredentials(context: Context): Promise<void> {
  return runExpiryStep(context, {
    condition: inArray(credentials.status, ['pending', 'verified']),
    dayOffset: -1,
    changes: { status: 'expired' },
    event: 'credential_expired',
  });
}

export function sendExpiryReminders(context: Context): Promise<void> {
  return runExpiryStep(context, {
    condition: and(eq(credentials.status, 'verified'), isNull(credentials.remindedAt)),
    dayOffset: EXPIRY_REMINDER_DAYS,
    changes: { remindedAt: context.clock.now() },
    event: 'credential_expiring',
  });
}
