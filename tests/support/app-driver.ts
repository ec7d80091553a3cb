import type { Page } from '@playwright/test';
import type { DeviceState } from '@/dev/preview/device-state';
import type { TestHarness } from './test-harness';

/** Operates the app in one tab, by the roles and labels that a screen reader uses. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly server: TestHarness,
  ) {}

  async launch(token: string | null, path: string) {
    await this.page.addInitScript(
      ({ dateOffsetMs, ...state }) => {
        // The query cache reads Date.now(), so the page's own date starts at the server's.
        const getRealTime = Date.now;
        Date.now = () => getRealTime() + dateOffsetMs;
        sessionStorage['device-state'] ??= JSON.stringify(state);
      },
      {
        token,
        apiBaseUrl: this.server.url,
        dateOffsetMs: this.server.clock.now().getTime() - Date.now(),
      },
    );
    await this.page.goto(process.env.PREVIEW_URL + path);
  }

  /** Closes and reopens the app. Its storage is kept. */
  async restart() {
    // The query cache is written to storage at most every 250 ms.
    await this.page.waitForTimeout(600);
    await this.page.reload();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A string must equal the whole label. Cards and rows need a RegExp. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  /** Taps a tab or a segment whose label starts with `name`. */
  tapTab(name: string) {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  }

  fillField(label: string, text: string) {
    return this.getField(label).fill(text);
  }

  /** Sets a date ("2027-01-15") or time ("08:00") field. */
  async pickValue(label: string, value: string) {
    await this.tapButton(new RegExp(`^${label},`));
    const picker = this.page.locator('input[type=date], input[type=time]');
    await picker.fill(value);
    await picker.press('Enter');
  }

  async selectOption(label: string, option: string) {
    await this.tapButton(new RegExp(`^${label},`));
    await this.tapButton(option);
  }

  updateDevice(changes: Partial<DeviceState>) {
    return this.page.evaluate((values) => {
      sessionStorage['device-state'] = JSON.stringify({
        ...JSON.parse(sessionStorage['device-state']),
        ...values,
      });
      window.dispatchEvent(new Event('device-state-change'));
    }, changes);
  }

  /** Sets the clocks of the server and of this tab. */
  async setTime(instant: Date | string) {
    this.server.clock.set(instant);
    const pageTimeMs = await this.page.evaluate(() => Date.now());
    await this.updateDevice({ clockOffsetMs: this.server.clock.now().getTime() - pageTimeMs });
  }
}
