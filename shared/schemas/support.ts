import { z } from 'zod';
import {
  REPORT_SUBJECT_TYPES,
  type ReportSubjectType,
  type SupportTicketStatus,
  type SupportTicketType,
} from '@/shared/enums';
import { createRequiredTextSchema, idSchema } from './common';
import type { Shift } from './shifts';
import type { UserSummary } from './users';

const MAX_MESSAGE_LENGTH = 2000;

/** The id of a conversation is its booking's. */
const reportSubjectSchema = z.object({ type: z.enum(REPORT_SUBJECT_TYPES), id: idSchema });

/** A ticket with a `subject` is a report. */
export const createTicketSchema = z.object({
  id: idSchema,
  message: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
  subject: reportSubjectSchema.optional(),
});

export const answerTicketSchema = z.object({
  answer: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
});

export type ReportSubject = z.output<typeof reportSubjectSchema>;
export type CreateTicketInput = z.output<typeof createTicketSchema>;
export type AnswerTicketInput = z.output<typeof answerTicketSchema>;

/** A ticket as its author sees it. */
export interface SupportTicket {
  id: string;
  type: SupportTicketType;
  status: SupportTicketStatus;
  message: string;
  subjectType: ReportSubjectType | null;
  answer: string | null;
  createdAt: string;
  closedAt: string | null;
}

export interface CoordinatorTicket extends SupportTicket {
  author: UserSummary;
  reportedUser: UserSummary | null;
  /** The shift of a late cancellation, of a reported conversation, or the reported shift. */
  shift: Shift | null;
}

export interface ReportedMessage {
  id: string;
  senderUserId: string;
  text: string;
  createdAt: string;
}

export interface CoordinatorTicketDetail extends CoordinatorTicket {
  reportedJob: { title: string; description: string } | null;
  /** The latest messages of a reported conversation, oldest first. */
  reportedMessages: ReportedMessage[];
}
