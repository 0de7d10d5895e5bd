// Home needs none of these, so the web fetches them later. They are one file because the bundler would put
// whatever two such files share into the first load.
export { MonthlyLimits } from '../screens/budget/MonthlyLimits';
export { CardBills } from '../screens/cards/CardBills';
export { Conversation } from '../screens/chat/Conversation';
export { ConnectScreen } from '../screens/connect/ConnectScreen';
export { ConnectionsScreen } from '../screens/connections/ConnectionsScreen';
export { ReadOnlyScreen } from '../screens/connections/ReadOnlyScreen';
export { AccountBalances } from '../screens/home/AccountBalances';
export { Workings } from '../screens/projection/Workings';
export { InvitesScreen } from '../screens/settings/InvitesScreen';
export { PrivacyScreen } from '../screens/settings/PrivacyScreen';
export { ProfileScreen } from '../screens/settings/ProfileScreen';
export { SecurityScreen } from '../screens/settings/SecurityScreen';
export { SettingsScreen } from '../screens/settings/SettingsScreen';
export { CategoryRules } from '../screens/transactions/CategoryRules';
export { FigureRows } from '../screens/transactions/FigureRows';
export { History } from '../screens/transactions/History';
export { RowEditor } from '../screens/transactions/RowEditor';
