import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';

export const Rule = () => <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
