import type { MetroConfig } from 'expo/metro-config.js';

// Expo lays this over its defaults. A module runs when it is first used, not when it is imported, so a start
// pays only for what it draws.
export default {
  transformer: {
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
} satisfies { transformer: Partial<MetroConfig['transformer']> };
