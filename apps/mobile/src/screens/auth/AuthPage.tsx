import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, IconButton, Screen } from '../../components/common';
import { space } from '../../constants/theme';
import { Emblem } from './Emblem';

/** The layout of every signed-out form. */
export function AuthPage({ title, text, children }: PropsWithChildren<{ title: string; text: string }>) {
  const navigation = useNavigation();
  return (
    <Screen>
      <Column center style={styles.head}>
        <View style={styles.back}>
          <IconButton icon="arrow-back" label="Voltar" onPress={() => navigation.goBack()} />
        </View>
        <Emblem />
        <AppText variant="amount" align="center" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {text}
        </AppText>
      </Column>
      <Column gap="md" style={styles.form}>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.xl, paddingHorizontal: space.sm },
  back: { position: 'absolute', top: -space.sm, left: -space.sm },
  title: { marginTop: space.sm },
  form: { padding: space.sm },
});
