import type { Coordinates } from '@/shared/rules/distance';
import type { AppDriver } from './app-driver';

export function setPosition(app: AppDriver, { lat, lng }: Coordinates) {
  return app.updateDevice({ location: { status: 'found', coordinates: { lat, lng } } });
}

/** Opens the candidate's loaded My shifts tab, with the phone at the office. */
export async function openMyShifts(openApp, { candidate, office }): Promise<AppDriver> {
  const app = await openApp(candidate, '/bookings');
  await app.getText(office.name).first().waitFor();
  await setPosition(app, office);
  return app;
}
