import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0A2F45';
const APPLICATION_ID = 'com.cuspday.app';

const config: ExpoConfig = {
  name: 'Cuspday',
  slug: 'cuspday',
  scheme: 'cuspday',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  extra: {
    apiBaseUrl: process.env.API_BASE_URL,
    mapboxToken: process.env.MAPBOX_TOKEN,
    hasAndroidMapsApiKey: Boolean(process.env.ANDROID_MAPS_API_KEY),
  },
};

export default config;
