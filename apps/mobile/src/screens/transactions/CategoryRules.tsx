import { categoryName } from '@pfa/core/categories';
import type { CategoryRule } from '@pfa/core/contracts/transactions';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import {
  AppText,
  Card,
  DetailHeader,
  EmptyView,
  IconButton,
  MenuRow,
  QueryView,
  RuledRows,
  Screen,
} from '../../components/common';
import { Dialog } from '../../components/modals/Dialog';
import { CATEGORY_LOOK } from '../../constants/categoryLook';
import { messageOf } from '../../services/api';
import { refreshBankData } from '../../services/queryCache';
import { removeRule, rulesQuery } from '../../services/transactions';
import { notify } from '../../utils/notify';

function RemovalDialog({ rule, onClose }: { rule: CategoryRule; onClose: () => void }) {
  const client = useQueryClient();
  const removal = useMutation({
    mutationFn: () => removeRule(rule.id),
    onSuccess() {
      client.setQueryData(rulesQuery.queryKey, (rules) => rules?.filter(({ id }) => id !== rule.id));
      void refreshBankData(client);
      onClose();
      notify('Regra removida');
    },
  });
  return (
    <Dialog
      visible
      icon="trash"
      title="Remover a regra?"
      text={`As transações com “${rule.matchText}” voltam à categoria automática. As que você editou uma a uma não mudam.`}
      confirm={{ label: 'Remover', busy: removal.isPending, onPress: () => removal.mutate() }}
      error={removal.error ? messageOf(removal.error) : undefined}
      onCancel={onClose}
    />
  );
}

function RuleRows({ rules, onRemove }: { rules: CategoryRule[]; onRemove: (rule: CategoryRule) => void }) {
  if (rules.length === 0) {
    return (
      <EmptyView
        icon="pricetags"
        title="Nenhuma regra"
        text="Para criar uma, abra uma transação, escolha a categoria e ligue “Aplicar a transações parecidas”."
      />
    );
  }
  return (
    <>
      <AppText variant="label" color="muted">
        Quando duas regras servem para a mesma transação, vale a mais recente.
      </AppText>
      <Card style={{ paddingVertical: 0 }}>
        <RuledRows>
          {rules.map((rule) => (
            <MenuRow
              key={rule.id}
              {...CATEGORY_LOOK[rule.categoryId]}
              title={rule.matchText}
              subtitle={categoryName(rule.categoryId)}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={`Remover regra ${rule.matchText}`}
                  onPress={() => onRemove(rule)}
                />
              }
            />
          ))}
        </RuledRows>
      </Card>
    </>
  );
}

export function CategoryRules() {
  const query = useQuery(rulesQuery);
  const [removing, setRemoving] = useState<CategoryRule>();
  return (
    <Screen header={<DetailHeader title="Regras" />} onRefresh={query.refetch}>
      <QueryView query={query}>{(rules) => <RuleRows rules={rules} onRemove={setRemoving} />}</QueryView>
      {removing && <RemovalDialog rule={removing} onClose={() => setRemoving(undefined)} />}
    </Screen>
  );
}
