import type { ConsentList, ConsentScope, Institution } from '@pfa/core/contracts/consents';
import { cleanCpf, INPUT_RULES } from '@pfa/core/inputs';
import { useState } from 'react';
import { Button, Card, DetailHeader, Note, RuledRows, Screen, SwitchRow } from '../../components/common';
import { FormField, SubmitButton } from '../../components/forms';
import { SCOPE_LOOK } from '../../constants/consentLook';
import { space } from '../../constants/theme';
import type { BankLink } from '../../hooks/useBankLink';
import { useDemo } from '../../hooks/useConsents';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerForm } from '../../hooks/useServerForm';
import { LinkSteps } from './LinkProgress';
import { ReadOnlyPromise } from './ReadOnlyPromise';

interface Props {
  institution: Institution;
  cpf: Pick<ConsentList, 'cpfOnFile' | 'cpfLocked'>;
  link: BankLink;
  onBack: () => void;
}

const offeredBy = ({ offers }: Institution) =>
  (['accounts', 'cards', 'transactions'] as const).filter(
    (scope) => scope === 'transactions' || offers[scope],
  );

export function ScopeForm({ institution, cpf: { cpfOnFile, cpfLocked }, link, onBack }: Props) {
  const demo = useDemo();
  const isOnline = useIsOnline();
  const [scopes, setScopes] = useState<ConsentScope[]>(offeredBy(institution));
  const hasProduct = scopes.some((scope) => scope !== 'transactions');

  const form = useServerForm({
    rules: {
      cpf: { ...INPUT_RULES.cpf, accepts: (text) => (cpfOnFile && !text) || INPUT_RULES.cpf.accepts(text) },
    },
    send: ({ cpf }) =>
      link.create({ institutionId: institution.id, scopes, cpf: cleanCpf(cpf) || undefined }),
  });

  const header = <DetailHeader title={institution.name} onBack={onBack} />;
  if (link.step === 'redirecting') {
    return (
      <Screen header={header}>
        <LinkSteps step="redirecting" institutionName={institution.name} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {!isOnline && (
            <Note tone="caution">Sem conexão. Para conectar um banco, você precisa estar online.</Note>
          )}
          <SubmitButton label="Continuar para o banco" form={form} disabled={!hasProduct || !isOnline} />
        </>
      }
    >
      {!cpfLocked && (
        <Card>
          <FormField
            control={form.control}
            name="cpf"
            label="CPF"
            icon="person-outline"
            inputMode="numeric"
            placeholder="000.000.000-00"
            hint={
              cpfOnFile
                ? 'Já temos o seu CPF. Preencha só se quiser corrigi-lo.'
                : 'O banco exige o CPF do titular. Pedimos uma só vez e o guardamos criptografado.'
            }
          />
          {demo && (
            <Button
              label="Usar o CPF de teste"
              icon="flask"
              variant="tinted"
              tone="info"
              small
              onPress={() => form.setValue('cpf', demo.cpf, { shouldValidate: true })}
            />
          )}
        </Card>
      )}
      <Card title="O que poderemos ver" style={{ gap: space.xs }}>
        <RuledRows>
          {offeredBy(institution).map((scope) => (
            <SwitchRow
              key={scope}
              icon={SCOPE_LOOK[scope].icon}
              title={SCOPE_LOOK[scope].label}
              subtitle={SCOPE_LOOK[scope].shares}
              value={scopes.includes(scope)}
              onChange={(isOn) =>
                setScopes(isOn ? [...scopes, scope] : scopes.filter((other) => other !== scope))
              }
            />
          ))}
        </RuledRows>
        {!hasProduct && (
          <Note tone="caution">
            Escolha contas ou cartões: as transações não podem ser compartilhadas sozinhas.
          </Note>
        )}
        {hasProduct && !scopes.includes('transactions') && (
          <Note tone="caution">
            Sem as transações, não dá para ver seus gastos
            {scopes.includes('cards') && ' nem a fatura aberta do cartão'}.
          </Note>
        )}
      </Card>
      <ReadOnlyPromise />
    </Screen>
  );
}
