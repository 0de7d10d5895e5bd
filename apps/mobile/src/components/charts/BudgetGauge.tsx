import type { BudgetTotal } from '@pfa/core/contracts/budgets';
import { formatMoney } from '@pfa/core/money';
import type { Tone } from '../../constants/theme';
import { AppText, Column, ProgressBar, Row } from '../common';

function standing(percent: number, isOver: boolean): { tone: Tone; word: string } {
  if (isOver) return { tone: 'negative', word: 'Acima do limite' };
  if (percent >= 90) return { tone: 'caution', word: percent >= 100 ? 'No limite' : 'Quase no limite' };
  if (percent >= 70) return { tone: 'info', word: 'Perto do limite' };
  return { tone: 'positive', word: 'Dentro do limite' };
}

/** Spending against a limit, in the same colours and words wherever it appears. */
export function BudgetGauge({ name, limitCents, spentCents, percent }: BudgetTotal & { name: string }) {
  if (spentCents === null) return null;
  const leftCents = limitCents - spentCents;
  const isOver = leftCents < 0;
  const { tone, word } = standing(percent ?? 0, isOver);

  return (
    <Column>
      <ProgressBar percent={percent ?? (isOver ? 100 : 0)} tone={tone} label={`Orçamento usado: ${name}`} />
      <Row spread wrap gap="xs">
        <Row gap="sm">
          {percent !== null && (
            <AppText variant="caption" weight="bold" color={tone}>
              {percent}%
            </AppText>
          )}
          <AppText variant="caption" weight="medium" color={tone}>
            {word}
          </AppText>
        </Row>
        <AppText variant="caption" color="muted">
          {isOver ? `Passou ${formatMoney(-leftCents)}` : `Restam ${formatMoney(leftCents)}`}
        </AppText>
      </Row>
    </Column>
  );
}
