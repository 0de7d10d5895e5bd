import type { ReadOnlyProof } from '@pfa/core/contracts/consents';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  DetailHeader,
  Icon,
  IconCircle,
  Note,
  QueryView,
  Row,
  Screen,
  SectionHeading,
  StatusBadge,
} from '../../components/common';
import { CONSENT_STATUS_LOOK } from '../../constants/consentLook';
import { useReadOnlyProof } from '../../hooks/useConsents';
import type { ScreenProps } from '../../navigation/routes';
import { dateOf } from '../../utils/dates';
import { ReadOnlyPromise } from '../connect/ReadOnlyPromise';
import { ReadLog } from './ReadLog';

function GrantCard({ institutionName, status, expiresAt, permissions }: ReadOnlyProof['grants'][number]) {
  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <AppText weight="bold" role="heading">
            {institutionName}
          </AppText>
          <AppText variant="caption" color="muted">
            {expiresAt ? `Validade: ${dateOf(expiresAt)}` : 'Sem prazo de validade'}
          </AppText>
        </Column>
        <StatusBadge {...CONSENT_STATUS_LOOK[status]} />
      </Row>
      {permissions.map(({ code, label }) => (
        <Row key={code}>
          <Icon name="eye-outline" color="positive" />
          <Column grow gap="none">
            <AppText variant="label">{label}</AppText>
            <AppText variant="caption" color="muted">
              {/* A zero-width space lets a long code wrap between its words. */}
              {code.replaceAll('_', '_\u200B')}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const BANK_STEPS = [
  'Abra o app do seu banco e procure por “Open Finance”.',
  'Entre em “Meus compartilhamentos” e escolha o deste app. Lá estão os dados autorizados e a validade.',
  'Para revogar, encerre o compartilhamento. Na atualização seguinte, apagamos os dados desse banco.',
];

export function ReadOnlyScreen({ navigation }: ScreenProps<'ReadOnly'>) {
  const proof = useReadOnlyProof();
  const more = proof.hasNextPage
    ? { onPress: () => proof.fetchNextPage(), busy: proof.isFetchingNextPage }
    : undefined;

  return (
    <Screen header={<DetailHeader title="Somente leitura" />} onRefresh={proof.refetch}>
      <Card style={styles.seal}>
        <IconCircle icon="shield-checkmark" tone="positive" size={64} />
        <AppText variant="section" align="center">
          Este app não movimenta seu dinheiro
        </AppText>
        <AppText variant="label" color="muted" align="center">
          Só pedimos permissões de leitura. Se um banco conceder qualquer coisa a mais, recusamos a conexão.
        </AppText>
      </Card>
      <ReadOnlyPromise />
      <SectionHeading title="O que cada banco autorizou" />
      <QueryView query={proof}>
        {({ pages: [latest], pages }) =>
          latest && (
            <>
              {latest.grants.length === 0 && (
                <Note tone="neutral">
                  Nenhum banco conectado. As permissões aparecem aqui depois da primeira conexão.
                </Note>
              )}
              {latest.grants.map((grant) => (
                <GrantCard key={grant.consentId} {...grant} />
              ))}
              <ReadLog reads={pages.flatMap((page) => page.reads)} keptDays={latest.keptDays} more={more} />
            </>
          )
        }
      </QueryView>
      <Card title="Confira no seu banco">
        {BANK_STEPS.map((step, index) => (
          <Row key={step} gap="ms" style={styles.step}>
            <StatusBadge label={String(index + 1)} />
            <AppText variant="label" style={styles.stepText}>
              {step}
            </AppText>
          </Row>
        ))}
        <Button
          label="Gerenciar conexões"
          variant="outline"
          onPress={() => navigation.navigate('Connections')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  seal: { alignItems: 'center' },
  step: { alignItems: 'flex-start' },
  stepText: { flex: 1 },
});
