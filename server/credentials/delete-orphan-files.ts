import { and, isNull, lte, or } from 'drizzle-orm';
import { credentialFiles } from '@/drizzle/schema/credentials';
import type { Context } from '@/server/core/context';

/**
 * Deletes the files of removed credentials, replaced uploads and interrupted uploads. It never
 * deletes a file that has no row, so a restored or wrong database cannot empty the directory.
 */
export async function deleteOrphanFiles({ db, clock, fileStore }: Context): Promise<void> {
  const { credentialId, reservedUntil } = credentialFiles;
  await db.transaction(async (tx) => {
    const orphans = await tx
      .delete(credentialFiles)
      .where(and(isNull(credentialId), or(isNull(reservedUntil), lte(reservedUntil, clock.now()))))
      .returning();
    // A failed removal rolls the rows back, and the next run retries.
    for (const { key } of orphans) await fileStore.remove(key);
  });
}
