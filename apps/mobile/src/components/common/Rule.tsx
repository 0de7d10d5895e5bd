import { View } from 'react-native';
import { themedStyles } from '../../contexts/ThemeContext';

export const Rule = () => <View style={useStyles().rule} />;

const useStyles = themedStyles((colors) => ({ rule: { height: 1, backgroundColor: colors.border } }));
