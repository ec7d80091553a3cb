import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver';

const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 320, height: 568 };
const TRANSITION_DURATION_MS = 400;

async function saveScreenshot({ page }: AppDriver, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' });
}

async function expectAccessible({ page }: AppDriver, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

/** Saves screenshots/NAME.png, and fails on a serious or critical axe finding. */
export async function captureState(app: AppDriver, name: string) {
  await saveScreenshot(app, name);
  await expectAccessible(app, name);
}

/** Captures the visible screen in light, in dark, in French and on a small phone. */
export async function captureContent(app: AppDriver, name: string) {
  const { page } = app;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureState(app, name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await captureState(app, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.waitForTimeout(TRANSITION_DURATION_MS);

  await app.updateDevice({ language: 'fr' });
  await saveScreenshot(app, `${name}.french`);
  await app.updateDevice({ language: 'en' });

  await page.setViewportSize(SMALL_PHONE_SIZE);
  await saveScreenshot(app, `${name}.small`);
  await page.setViewportSize(PHONE_SIZE);
}

/**
 * Captures the visible screen offline, then while `apiPath` is loading, and after it fails.
 * The app restarts without its cache. `reopenScreen` returns to a screen that has no link.
 */
export async function captureRequestStates(
  app: AppDriver,
  name: string,
  apiPath: string,
  reopenScreen?: () => Promise<unknown>,
) {
  const { page } = app;
  await app.updateDevice({ isOnline: false });
  await captureState(app, `${name}-offline`);
  await app.updateDevice({ isOnline: true });

  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(
    (url) => url.origin === app.server.url && url.pathname === apiPath,
    (route) => failure.then(() => route.abort()),
  );
  await page.addInitScript(() => sessionStorage.removeItem('query-cache'));
  await page.reload();
  await reopenScreen?.();
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar').first().waitFor();
  await saveScreenshot(app, `${name}-loading`);

  failRequests();
  await app.getButton('Retry').first().waitFor();
  await captureState(app, `${name}-error`);
}
