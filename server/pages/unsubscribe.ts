import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { candidateProfiles } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import { HttpError } from '@/server/core/errors';
import { readUnsubscribeToken } from '@/server/notifications/unsubscribe-token';
import type { Language } from '@/shared/enums';
import { html } from './html';
import { createPageUrl, renderPage } from './render-page';
import { PAGE_TEXTS } from './texts';

export const unsubscribeQuerySchema = z.object({ token: z.string() });

/** Returns the token's user id. */
export async function verifyUnsubscribeToken(context: Context, token: string): Promise<string> {
  const userId = await readUnsubscribeToken(context, token);
  if (!userId)
    throw new HttpError(400, 'invalid_input', 'token is malformed or has an invalid signature');
  return userId;
}

export async function unsubscribeFromAlerts(context: Context, token: string): Promise<void> {
  const userId = await verifyUnsubscribeToken(context, token);
  await context.db
    .update(candidateProfiles)
    .set({ alertsOn: false })
    .where(eq(candidateProfiles.userId, userId));
}

export function renderUnsubscribeForm(language: Language, token: string): string {
  const { title, body, button } = PAGE_TEXTS[language].unsubscribe;
  return renderPage(
    language,
    { title, body, url: { path: '/unsubscribe', params: { token } } },
    html`<form method="post" action="${createPageUrl('/unsubscribe', { token, language })}">
      <button class="button">${button}</button>
    </form>`,
  );
}
