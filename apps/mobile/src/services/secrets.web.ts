// Browsers have no keychain. The page's content policy, which allows no foreign script, guards this storage.
export { default as secrets } from '@react-native-async-storage/async-storage';
