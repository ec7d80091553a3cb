import type { Language, Profession, Role } from '@/shared/enums';
import { createTextSchema, pageQuerySchema } from './common';
import type { Credential } from './credentials';

export const userSearchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(254).default(''),
});

/** A user as a coordinator sees them in a list. */
export interface UserSummary {
  id: string;
  role: Role;
  /** The full name or the practice name. The e-mail address for a user without a profile. */
  name: string;
  email: string;
  profession: Profession | null;
  region: string | null;
  suspendedAt: string | null;
  deletionDueAt: string | null;
}

export interface UserDetail extends UserSummary {
  phone: string | null;
  /** An office's address. Of a candidate's home, a coordinator sees only the region. */
  address: string | null;
  language: Language;
  createdAt: string;
  suspensionReason: string | null;
  /** The bookings and postings that a suspension would release or cancel. */
  upcomingShiftCount: number;
  reportCount: number;
  credentials: Credential[];
}
