import type { TransactionDetail, TransactionEdit } from '@pfa/core/contracts/transactions';
import { countOf } from '@pfa/core/text';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  Button,
  Card,
  Column,
  DetailHeader,
  Note,
  Row,
  RuledRows,
  Screen,
  SwitchRow,
} from '../../components/common';
import { SelectField } from '../../components/forms';
import { useSaveEdit } from '../../contexts/EditQueueContext';
import { useEditedRow } from '../../hooks/useEditedRow';
import type { ScreenProps } from '../../navigation/routes';
import { accountsQuery, rowDetailQuery } from '../../services/transactions';
import { CATEGORY_OPTIONS } from '../../utils/options';
import { RowFacts } from './RowFacts';

function describeRule(similar?: TransactionDetail['similar']): string {
  if (!similar) return 'Vale para as anteriores e para as próximas.';
  const others =
    similar.count > 0 ? `${countOf(similar.count, 'outra transação', 'outras transações')} e para ` : '';
  return `Vale para ${others}as próximas com “${similar.matchText}”.`;
}

export function RowEditor({ route, navigation }: ScreenProps<'TransactionDetail'>) {
  const detail = useQuery(rowDetailQuery(route.params.row.id)).data;
  const row = detail ?? route.params.row;
  const account = useQuery(accountsQuery).data?.find(({ id }) => id === row.accountId);
  const isEditable = detail?.editable ?? account?.active ?? true;
  const saved = useEditedRow(row);
  const saveEdit = useSaveEdit();
  const [draft, setDraft] = useState<TransactionEdit>({});
  const [isSaving, setSaving] = useState(false);
  const { categoryId = saved.categoryId, ownTransfer = saved.ownTransfer, applyToSimilar = false } = draft;

  async function save() {
    // Only what changed, so that the rest goes on being classified automatically.
    const change: TransactionEdit = {
      ...((applyToSimilar || categoryId !== saved.categoryId) && { categoryId, applyToSimilar }),
      ...(ownTransfer !== saved.ownTransfer && { ownTransfer }),
    };
    setSaving(true);
    const isDone =
      Object.keys(change).length === 0 ||
      (await saveEdit({ kind: 'transaction', id: row.id, change }, 'Transação salva'));
    if (isDone) navigation.goBack();
    else setSaving(false);
  }

  const buttons = (
    <Row>
      <Button label="Cancelar" variant="outline" onPress={() => navigation.goBack()} />
      <Column grow>
        <Button label="Salvar" busy={isSaving} onPress={save} />
      </Column>
    </Row>
  );

  return (
    <Screen header={<DetailHeader title="Detalhes" />} footer={isEditable && buttons}>
      <RowFacts row={row} categoryId={categoryId} account={account} isWaiting={saved.isWaiting} />
      {!isEditable && (
        <Note
          tone="caution"
          action={{ label: 'Ver conexões', onPress: () => navigation.navigate('Connections') }}
        >
          A conexão com este banco expirou. Renove para editar esta transação.
        </Note>
      )}
      <Card style={{ gap: 4, paddingBottom: 4 }}>
        <SelectField
          label="Categoria"
          options={CATEGORY_OPTIONS}
          value={categoryId}
          disabled={!isEditable}
          onChange={(picked) => setDraft({ ...draft, categoryId: picked })}
        />
        <RuledRows>
          <SwitchRow
            title="Aplicar a transações parecidas"
            subtitle={describeRule(detail?.similar)}
            value={applyToSimilar}
            disabled={!isEditable}
            onChange={(isOn) => setDraft({ ...draft, applyToSimilar: isOn })}
          />
          <SwitchRow
            title="Transferência entre minhas contas"
            subtitle="Não conta como gasto nem como receita."
            value={ownTransfer}
            disabled={!isEditable}
            onChange={(isOn) => setDraft({ ...draft, ownTransfer: isOn })}
          />
        </RuledRows>
      </Card>
    </Screen>
  );
}
