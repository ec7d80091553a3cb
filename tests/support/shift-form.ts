import type { AppDriver } from './app-driver';

/** Taps a day ("Wednesday, Jan 13") of a week strip or a calendar. */
export function tapDate(app: AppDriver, name: string) {
  return app.page.getByRole('checkbox', { name, exact: true }).click();
}
