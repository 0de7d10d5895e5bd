// These screens share most of their parts, so the web fetches them as one file.
export { ConnectScreen } from '../screens/connect/ConnectScreen';
export { ConnectionsScreen } from '../screens/connections/ConnectionsScreen';
export { ReadOnlyScreen } from '../screens/connections/ReadOnlyScreen';
export { InvitesScreen } from '../screens/settings/InvitesScreen';
export { PrivacyScreen } from '../screens/settings/PrivacyScreen';
export { ProfileScreen } from '../screens/settings/ProfileScreen';
export { SecurityScreen } from '../screens/settings/SecurityScreen';
export { SettingsScreen } from '../screens/settings/SettingsScreen';
