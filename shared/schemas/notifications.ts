import { z } from 'zod';
import { createRequiredTextSchema } from './common';

export const pushTokenSchema = z.object({ token: createRequiredTextSchema(4096) });

/** A row of the inbox, in the user's language. */
export interface InboxNotification {
  id: string;
  type: string;
  title: string;
  body: string;
  /** The cuspday:// link of the notification's subject. */
  link: string;
  createdAt: string;
  isRead: boolean;
}
