export interface QueueSummary {
  count: number;
  /** When the oldest item entered the queue. Null for an empty queue. */
  waitingSince: string | null;
}

export type QueueName = 'credentials' | 'disputes' | 'supportTickets' | 'deletions';
export type QueueOverview = Record<QueueName, QueueSummary>;
