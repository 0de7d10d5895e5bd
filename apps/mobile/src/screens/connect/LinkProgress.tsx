import type { Consent } from '@pfa/core/contracts/consents';
import { useEffect, useEffectEvent } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  EmptyView,
  Icon,
  Note,
  ProgressBar,
  Row,
} from '../../components/common';
import { useTheme } from '../../contexts/ThemeContext';
import type { BankLink, LinkStep } from '../../hooks/useBankLink';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenTab } from '../../navigation/routes';
import { messageOf } from '../../services/api';

const STEPS: { step: LinkStep; label: string; text?: string }[] = [
  { step: 'choosing', label: 'Escolher os dados' },
  { step: 'redirecting', label: 'Abrir o banco', text: 'Estamos preparando o seu pedido de autorização.' },
  {
    step: 'awaiting',
    label: 'Autorizar no banco',
    text: 'Conclua na página do banco. Esta tela avança sozinha.',
  },
  {
    step: 'syncing',
    label: 'Buscar seus dados',
    text: 'Pode levar alguns minutos. Se você sair desta tela, a busca continua.',
  },
];

export function LinkSteps({ step, institutionName }: { step: LinkStep; institutionName: string }) {
  const { colors } = useTheme();
  const current = STEPS.findIndex((entry) => entry.step === step);

  return (
    <Card title={institutionName}>
      <ProgressBar label="Progresso da conexão" percent={((current + 0.5) / STEPS.length) * 100} />
      <Column gap="md" role="status" style={{ paddingTop: 4 }}>
        {STEPS.map(({ label, text }, index) => (
          <Row key={label} gap="ms" style={{ alignItems: 'flex-start' }}>
            {index === current ? (
              <ActivityIndicator aria-hidden color={colors.brand.ink} style={{ width: 22, height: 22 }} />
            ) : (
              <Icon
                size={22}
                {...(index < current
                  ? { name: 'checkmark-circle', color: 'positive' }
                  : { name: 'ellipse-outline' })}
              />
            )}
            <Column grow gap="xs">
              <AppText
                weight={index === current ? 'bold' : 'regular'}
                color={index > current ? 'muted' : 'text'}
              >
                {label}
              </AppText>
              {index === current && (
                <AppText variant="label" color="muted">
                  {text}
                </AppText>
              )}
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const DONE_PAUSE_MS = 1_200;

function Linked({ institutionName }: { institutionName: string }) {
  const openTab = useOpenTab();
  const goHome = useEffectEvent(() => openTab({ screen: 'Home' }));
  useEffect(() => {
    const timer = setTimeout(() => goHome(), DONE_PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <EmptyView
      icon="checkmark"
      tone="positive"
      title="Banco conectado"
      text={`${institutionName} já está no app.`}
    />
  );
}

interface Props {
  link: BankLink;
  consent: Consent;
  onChooseAnother: () => void;
}

export function LinkProgress({ link, consent, onChooseAnother }: Props) {
  const isOnline = useIsOnline();
  const { step, error } = link;
  if (step === 'done') return <Linked institutionName={consent.institutionName} />;

  return (
    <>
      {!isOnline && <Note tone="caution">Sem conexão. Continuamos assim que ela voltar.</Note>}
      {error && <Note tone="negative">{messageOf(error)}</Note>}
      {step === 'failed' ? (
        <EmptyView
          icon="alert-circle"
          tone="negative"
          title="Não foi possível conectar"
          text={consent.endReason ?? 'O banco não concluiu a autorização.'}
          action={{ label: 'Tentar novamente', onPress: () => link.renew(consent), disabled: !isOnline }}
        >
          <Button label="Voltar à lista de bancos" variant="text" onPress={onChooseAnother} />
        </EmptyView>
      ) : (
        <LinkSteps step={step} institutionName={consent.institutionName} />
      )}
      {step === 'awaiting' && !link.isDelivering && (
        <>
          <Button
            label="Abrir o banco de novo"
            icon="open-outline"
            variant="outline"
            disabled={!isOnline}
            onPress={() => link.renew(consent, true)}
          />
          <Button label="Cancelar" variant="text" tone="neutral" onPress={link.cancel} />
        </>
      )}
    </>
  );
}
