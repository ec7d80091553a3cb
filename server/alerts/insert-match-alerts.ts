import { sql } from 'drizzle-orm';
import { dailyAlertCounts } from '@/drizzle/schema/alerts';
import { notifications } from '@/drizzle/schema/notifications';
import type { Transaction } from '@/server/core/database';
import type { NotificationContent } from '@/server/notifications/notify-user';

const DAILY_ALERT_LIMIT = 10;

export interface AlertRecipient {
  candidateId: string;
  /** Today's date in the candidate's home zone. */
  localDate: string;
}

/**
 * Counts and writes one alert for each recipient who is under the daily limit, in one statement.
 * Returns the number written.
 */
export async function insertMatchAlerts(
  tx: Transaction,
  recipients: AlertRecipient[],
  { type, text, link, deduplicationKey }: NotificationContent,
  now: Date,
): Promise<number> {
  const candidateIds = sql.param(recipients.map((recipient) => recipient.candidateId));
  const localDates = sql.param(recipients.map((recipient) => recipient.localDate));
  // ORDER BY gives concurrent fan-outs one lock order. Without it they deadlock (40P01).
  const { rowCount } = await tx.execute(sql`
    WITH counted AS (
      INSERT INTO ${dailyAlertCounts} AS stored (candidate_id, local_date, alert_count)
      SELECT candidate_id, local_date, 1
      FROM unnest(${candidateIds}::uuid[], ${localDates}::date[]) AS recipient (candidate_id, local_date)
      ORDER BY candidate_id
      ON CONFLICT (candidate_id) DO UPDATE SET
        local_date = greatest(stored.local_date, excluded.local_date),
        alert_count = CASE WHEN stored.local_date < excluded.local_date THEN 1 ELSE stored.alert_count + 1 END
      WHERE stored.local_date < excluded.local_date OR stored.alert_count < ${DAILY_ALERT_LIMIT}
      RETURNING candidate_id
    )
    INSERT INTO ${notifications} (user_id, type, text, link, deduplication_key, created_at)
    SELECT candidate_id, ${type}, ${JSON.stringify(text)}, ${link}, ${deduplicationKey}, ${now}
    FROM counted
  `);
  return rowCount ?? 0;
}
