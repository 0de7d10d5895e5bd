import { onDemand } from './onDemand';

const chunk = () => import('./laterScreens');

export const accountScreens = {
  Connect: onDemand(async () => (await chunk()).ConnectScreen),
  Connections: onDemand(async () => (await chunk()).ConnectionsScreen),
  ReadOnly: onDemand(async () => (await chunk()).ReadOnlyScreen),
  Settings: onDemand(async () => (await chunk()).SettingsScreen),
  Profile: onDemand(async () => (await chunk()).ProfileScreen),
  Security: onDemand(async () => (await chunk()).SecurityScreen),
  Invites: onDemand(async () => (await chunk()).InvitesScreen),
  Privacy: onDemand(async () => (await chunk()).PrivacyScreen),
};
