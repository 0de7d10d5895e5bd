import { addMonths, monthName, type Month } from '@pfa/core/calendar';
import { joinList } from '@pfa/core/text';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  AppText,
  Button,
  Column,
  EmptyView,
  ListHeader,
  QueryView,
  Row,
  Screen,
} from '../../components/common';
import { SelectField } from '../../components/forms';
import { Dialog } from '../../components/modals/Dialog';
import { useAction } from '../../hooks/useAction';
import { useBankSync } from '../../hooks/useBankSync';
import { useCalendar } from '../../hooks/useCalendar';
import { useMonthBudget } from '../../hooks/useMonthBudget';
import type { BudgetRequest } from '../../navigation/moneyRoutes';
import { fetchSuggestion } from '../../services/budgets';
import { notify } from '../../utils/notify';
import { monthOptions } from '../../utils/options';
import { LimitCards } from './LimitCards';
import { useLimitsDraft } from './useLimitsDraft';

/** Next month, this one and the twelve before it. */
const MONTHS_OFFERED = 14;

interface Props {
  month: Month;
  /** Waits here until it has been carried out, or refused so as to keep what was typed. */
  request?: BudgetRequest;
  onRequest: (request?: BudgetRequest) => void;
  onMonthChange: (month: Month) => void;
}

async function suggestionFor(month: Month): Promise<BudgetRequest | undefined> {
  const { months, lines } = await fetchSuggestion(month);
  if (lines.length === 0) {
    notify('Ainda não há um mês completo de gastos para sugerir limites.', 'caution');
    return undefined;
  }
  notify(`Sugestão com a média de ${joinList([...months].sort().map(monthName))}.`, 'brand');
  return { month, lines };
}

export function LimitsEditor({ month, request, onRequest, onMonthChange }: Props) {
  const calendar = useCalendar();
  const { query, waitingCategories } = useMonthBudget(month);
  const draft = useLimitsDraft(query.data);
  const [isCreating, setCreating] = useState(false);
  const suggest = useAction(async () => onRequest(await suggestionFor(month)));
  const suggestButton = (
    <Button
      label="Sugerir"
      icon="sparkles"
      variant="outline"
      busy={suggest.isPending}
      onPress={() => suggest.mutate()}
    />
  );

  const isLoaded = query.data !== undefined;
  const showsForm = isLoaded && (query.data.total !== null || isCreating || draft.isDirty);
  const wouldLoseText = !!request && draft.isDirty && (request.month !== month || !!request.lines);

  const carryOut = useEffectEvent(({ month: asked, lines }: BudgetRequest) => {
    if (asked !== month) return onMonthChange(asked);
    if (lines && !isLoaded) return;
    draft.fill(lines ?? []);
    onRequest(undefined);
  });
  useEffect(() => {
    if (request && !wouldLoseText) carryOut(request);
  }, [request, wouldLoseText, isLoaded]);

  const footer = showsForm && (
    <>
      {draft.isDirty && (
        <AppText variant="caption" color="muted" align="center">
          Há alterações ainda não salvas.
        </AppText>
      )}
      <Row>
        {suggestButton}
        <Column grow>
          <Button label="Salvar" disabled={!draft.isDirty} busy={draft.isSaving} onPress={draft.save} />
        </Column>
      </Row>
    </>
  );

  return (
    <Screen header={<ListHeader title="Orçamento" />} footer={footer} onRefresh={useBankSync()}>
      <SelectField
        label="Mês do orçamento"
        hideLabel
        options={monthOptions(addMonths(calendar.month, 1), MONTHS_OFFERED)}
        value={month}
        onChange={(picked) => onRequest({ month: picked })}
      />
      <QueryView query={query}>
        {(budget) =>
          showsForm ? (
            <LimitCards budget={budget} control={draft.control} waitingCategories={waitingCategories} />
          ) : (
            <EmptyView
              icon="pie-chart"
              title="Crie seu orçamento"
              text="Defina um limite por categoria, ou comece pela média dos seus últimos três meses."
              action={{ label: 'Definir limites', onPress: () => setCreating(true) }}
            >
              {suggestButton}
            </EmptyView>
          )
        }
      </QueryView>
      <Dialog
        visible={wouldLoseText}
        icon="create"
        tone="caution"
        title="Descartar alterações?"
        text={`Há limites de ${monthName(month)} que ainda não foram salvos.`}
        confirm={{ label: 'Descartar', onPress: draft.discard }}
        cancelLabel="Continuar editando"
        onCancel={() => onRequest(undefined)}
      />
    </Screen>
  );
}
