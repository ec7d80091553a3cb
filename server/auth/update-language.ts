import { eq } from 'drizzle-orm';
import { users, type UserRow } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import type { Language } from '@/shared/enums';

export function updateLanguage(
  { db }: Context,
  userId: string,
  language: Language,
): Promise<UserRow> {
  return db
    .update(users)
    .set({ language })
    .where(eq(users.id, userId))
    .returning()
    .then(getSingleRow);
}
