import { createUnsubscribeToken } from '@/server/notifications/unsubscribe-token';
import { AppDriver } from '@/tests/support/app-driver';
import { test } from '@/tests/support/browser-test';
import { captureState } from '@/tests/support/capture';

const PAGE_PATHS = {
  privacy: '/privacy',
  'terms.french': '/terms?language=fr',
  open: '/open?link=cuspday://inbox',
  'invalid-link': '/open',
};

test('pages without a form', async ({ server, page }) => {
  for (const [name, path] of Object.entries(PAGE_PATHS)) {
    await page.goto(server.url + path);
    await captureState(new AppDriver(page, server), `pages/${name}`);
  }
});

test('unsubscribe page', async ({ server, page }) => {
  const browser = new AppDriver(page, server);
  const { userId } = await server.createCandidate();
  const token = await createUnsubscribeToken(server.context, userId);
  await page.goto(`${server.url}/unsubscribe?token=${token}`);
  await captureState(browser, 'pages/unsubscribe');

  await browser.tapButton('Stop shift alerts');
  await captureState(browser, 'pages/unsubscribed');
});

test('deletion page', async ({ server, page }) => {
  const browser = new AppDriver(page, server);
  const email = 'maya@example.com';
  await server.createCandidate({ email });
  await page.goto(`${server.url}/delete-account`);
  await captureState(browser, 'pages/delete');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByText('What happens to a candidate’s data').click();
  await captureState(browser, 'pages/delete.dark');

  await browser.fillField('E-mail', email);
  await browser.tapButton('Send code');
  await browser.fillField('6-digit code', '042');
  await browser.tapButton('Delete my account');
  await captureState(browser, 'pages/delete-code-invalid.dark');

  await browser.fillField('6-digit code', server.readSignInCode(email));
  await browser.tapButton('Delete my account');
  await captureState(browser, 'pages/delete-requested.dark');
});
