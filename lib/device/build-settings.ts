import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  apiBaseUrl: z.url('API_BASE_URL must be set to the server address when the app is built'),
  mapboxToken: z.string().optional(),
  hasAndroidMapsApiKey: z.boolean(),
});

export type BuildSettings = z.output<typeof buildSettingsSchema>;

/** Reads the `extra` values of app.config.ts. */
export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
