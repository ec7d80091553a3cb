import { createSignInEmail } from '@/server/auth/sign-in-email';
import { createNotificationEmail } from '@/server/notifications/notification-email';
import { createDeletionCompletedEmail } from '@/server/privacy/notifications';
import { AppDriver } from '@/tests/support/app-driver';
import { expect, test } from '@/tests/support/browser-test';
import { captureState } from '@/tests/support/capture';
import { postShift } from '@/tests/support/requests';

test.use({ isMobile: true });

test('e-mails', async ({ server, page }) => {
  const candidate = await server.createCandidate();
  const office = await server.createOffice();
  const { email, language } = candidate.user;
  await postShift(office);
  await expect.poll(() => server.listNotifications(candidate)).toHaveLength(1);
  const [alert] = await server.listNotifications(candidate);
  const emails = {
    'sign-in': createSignInEmail(email, '042917', 'en'),
    'sign-in.french': createSignInEmail(email, '042917', 'fr'),
    'match-alert': await createNotificationEmail(server.context, { ...alert, email, language }),
    'deletion-completed': createDeletionCompletedEmail(candidate.user),
  };

  for (const [name, { html }] of Object.entries(emails)) {
    await page.setContent(html);
    await captureState(new AppDriver(page, server), `emails/${name}`);
  }
});
