import { Image, StyleSheet } from 'react-native';
import mark from '../../../assets/mark.png';
import { radius } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

export function Emblem() {
  return (
    <Image aria-hidden source={mark} style={[styles.emblem, { backgroundColor: useTheme().colors.band }]} />
  );
}

const styles = StyleSheet.create({ emblem: { width: 80, height: 80, borderRadius: radius.full } });
