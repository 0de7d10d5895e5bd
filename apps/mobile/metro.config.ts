import { getDefaultConfig, type MetroConfig } from 'expo/metro-config.js';

const defaults: MetroConfig = getDefaultConfig(process.cwd());

// A module runs when it is first used, not when it is imported, so a start pays only for what it draws.
const getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

export default { ...defaults, transformer: { ...defaults.transformer, getTransformOptions } };
