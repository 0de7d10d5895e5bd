// Home needs none of these and they share most of their parts, so the web fetches them later, as one file.
export { MonthlyLimits } from '../screens/budget/MonthlyLimits';
export { CardBills } from '../screens/cards/CardBills';
export { Conversation } from '../screens/chat/Conversation';
export { AccountBalances } from '../screens/home/AccountBalances';
export { Workings } from '../screens/projection/Workings';
export { CategoryRules } from '../screens/transactions/CategoryRules';
export { FigureRows } from '../screens/transactions/FigureRows';
export { History } from '../screens/transactions/History';
export { RowEditor } from '../screens/transactions/RowEditor';
