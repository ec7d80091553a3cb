import { z } from 'zod';
import { LANGUAGES, ROLES, type Language, type Role } from '@/shared/enums';
import type { CandidateProfile, Office } from './profiles';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

export const requestCodeSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('en'),
});

export const signInCodeSchema = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export const verifyCodeSchema = requestCodeSchema.extend({
  code: signInCodeSchema,
  role: z.enum(ROLES),
});

export const languageSchema = z.object({ language: z.enum(LANGUAGES) });

export type RequestCodeInput = z.output<typeof requestCodeSchema>;
export type VerifyCodeInput = z.output<typeof verifyCodeSchema>;

export interface User {
  id: string;
  email: string;
  role: Role;
  language: Language;
  createdAt: string;
  deletionRequestedAt: string | null;
  /** The time of the response, with the offset of the user's home or office zone. */
  localTime: string;
  candidateProfile: CandidateProfile | null;
  office: Office | null;
}

export interface SignInResult {
  token: string;
  user: User;
}
