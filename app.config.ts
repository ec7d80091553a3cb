import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0A2F45';
const APPLICATION_ID = 'com.cuspday.app';
/** Each upload to a store needs a higher number. */
const BUILD_NUMBER = 1;

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Cuspday uses the camera to photograph your license or CPR card.',
    NSPhotoLibraryUsageDescription:
      'Cuspday uploads only the photo of a license or CPR card that you choose.',
    NSLocationWhenInUseUsageDescription:
      'Cuspday checks your location when you clock in or out, or when you set your office’s pin.',
    NSCalendarsUsageDescription: 'Cuspday adds a booked shift to your calendar when you ask it to.',
  },
  fr: {
    NSCameraUsageDescription:
      'Cuspday utilise l’appareil photo pour photographier votre permis ou votre carte de RCR.',
    NSPhotoLibraryUsageDescription:
      'Cuspday téléverse seulement la photo de permis ou de carte de RCR que vous choisissez.',
    NSLocationWhenInUseUsageDescription:
      'Cuspday vérifie votre position quand vous pointez ou placez le repère de votre clinique.',
    NSCalendarsUsageDescription:
      'Cuspday ajoute un quart réservé à votre calendrier à votre demande.',
  },
};

const config: ExpoConfig = {
  name: 'Cuspday',
  slug: 'cuspday',
  scheme: 'cuspday',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/images/icon.png',
  locales: { fr: { ios: PERMISSION_TEXTS.fr } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    infoPlist: PERMISSION_TEXTS.en,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The cached profile and the clock queue belong to one phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries and Expo's template declare these, and the app uses none of them.
    blockedPermissions: [
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-calendar',
      {
        calendarPermission: PERMISSION_TEXTS.en.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: BRAND_COLOR,
        defaultChannel: 'default',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
  ],
  extra: {
    apiBaseUrl: process.env.API_BASE_URL,
    mapboxToken: process.env.MAPBOX_TOKEN,
    hasAndroidMapsApiKey: Boolean(process.env.ANDROID_MAPS_API_KEY),
  },
};

export default config;
