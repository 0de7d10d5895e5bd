import { yupResolver } from '@hookform/resolvers/yup';
import type { ChoiceEdit, ChoiceKind, ProjectionLine } from '@pfa/core/contracts/projection';
import { formatAmount, parseTypedMoney } from '@pfa/core/money';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';
import { Button, Column, Note, Row } from '../../components/common';
import { FormField } from '../../components/forms';
import { MONEY_FIELD, UNREADABLE_AMOUNT } from '../../components/forms/moneyField';
import { space } from '../../constants/theme';
import { useProjectionAdjustment } from '../../hooks/useProjectionAdjustment';
import { messageOf } from '../../services/api';

function labelOf(action: ChoiceKind, { kind, source }: ProjectionLine): string {
  return {
    paid: kind === 'income' ? 'Já recebi' : 'Já paguei',
    stop: source === 'scheduled' ? 'Foi cancelado' : 'Não se repete mais',
    amount: 'Alterar valor',
    include: 'Incluir na estimativa',
  }[action];
}

const resolver = yupResolver(
  object({
    amount: string()
      .defined()
      .test('amount', UNREADABLE_AMOUNT, (text) => parseTypedMoney(text) !== null),
  }),
);

function AmountForm({
  cents,
  busy,
  onSave,
}: {
  cents: number;
  busy: boolean;
  onSave: (cents: number) => void;
}) {
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { amount: formatAmount(Math.abs(cents)) },
  });
  const save = handleSubmit(({ amount }) => onSave(parseTypedMoney(amount) ?? 0));
  return (
    <>
      <FormField
        control={control}
        name="amount"
        label="Novo valor"
        {...MONEY_FIELD}
        autoFocus
        onSubmitEditing={() => void save()}
      />
      <Button label="Salvar valor" small busy={busy} onPress={save} />
    </>
  );
}

export function LineActions({ line, onDone }: { line: ProjectionLine; onDone: () => void }) {
  const { mutate, isPending, variables, error } = useProjectionAdjustment();
  const [isTyping, setTyping] = useState(false);
  const choose = (edit: ChoiceEdit) => mutate({ key: line.key, choose: edit }, { onSuccess: onDone });

  return (
    <Column style={styles.panel}>
      {isTyping ? (
        <AmountForm
          cents={line.cents}
          busy={isPending}
          onSave={(cents) => choose({ kind: 'amount', cents })}
        />
      ) : (
        <Row wrap>
          {line.actions.map((kind) => (
            <Button
              key={kind}
              label={labelOf(kind, line)}
              variant="tinted"
              small
              disabled={isPending}
              busy={isPending && 'choose' in variables && variables.choose.kind === kind}
              onPress={() => (kind === 'amount' ? setTyping(true) : choose({ kind }))}
              style={styles.action}
            />
          ))}
        </Row>
      )}
      {error && <Note tone="negative">{messageOf(error)}</Note>}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: space.ms },
  action: { flexGrow: 1, maxWidth: '100%' },
});
