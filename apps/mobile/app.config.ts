import type { ExpoConfig } from 'expo/config';

const BRAND = '#2563EB';
const appId = process.env.APP_ID ?? 'app.personalfinanceai';

// App links and passkeys are tied to the server's host, and phones verify only https hosts.
const linkHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_API_URL ?? '')?.[1];

const config: ExpoConfig = {
  name: 'Finanças Pessoais',
  slug: 'personal-finance-ai',
  scheme: 'personalfinanceai',
  version: '0.2.0',
  orientation: 'portrait',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    userInterfaceStyle: 'automatic',
    associatedDomains: linkHost ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`] : [],
    infoPlist: { CFBundleDevelopmentRegion: 'pt-BR' },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, path: '/retorno' }],
          },
        ]
      : [],
  },
  web: { lang: 'pt-BR', output: 'single', themeColor: BRAND, favicon: './assets/icon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
  ],
};

export default config;
