import type { Day } from '@pfa/core/calendar';
import type { CardState } from '@pfa/core/ledger';
import { sumCents } from '@pfa/core/money';
import { accountName, inAccount } from '../wording/names.ts';
import { oneDay } from '../wording/periods.ts';
import { bullets, lines, say, type Said } from '../wording/say.ts';
import { NoData, type Answer } from './tool.ts';

const WORDS = {
  limit: { label: 'Limite disponível', opening: 'Você tem', closing: 'de limite disponível' },
  'limit-used': { label: 'Limite usado', opening: 'Você está usando', closing: 'de limite' },
  'limit-total': { label: 'Limite total', opening: 'Você tem', closing: 'de limite total' },
};

type About = keyof typeof WORDS;

function limitsOf({ account, usedPercent }: CardState) {
  const { creditLimitCents: total, availableLimitCents: available } = account;
  if (total === null || available === null) return [];
  return { account, usedPercent, limit: available, 'limit-used': total - available, 'limit-total': total };
}

export function cardLimits(cards: CardState[], about: About, today: Day, caveats: string[]): Answer {
  const known = cards.flatMap(limitsOf);
  const unknown = cards
    .filter((card) => !known.some(({ account }) => account === card.account))
    .map(({ account }) => `${accountName(account)}: o banco não informou um limite.`);
  if (known.length === 0) throw new NoData(lines(...unknown));

  const period = oneDay(today);
  const { label, opening, closing } = WORDS[about];
  const described = known.map((card): Said => {
    const figure = (which: About) => ({
      label: `${WORDS[which].label}, ${accountName(card.account)}`,
      cents: card[which],
      period,
    });
    const rest =
      about === 'limit-total'
        ? say`com ${figure('limit')} disponíveis`
        : say`de ${figure('limit-total')} no total`;
    const used = card.usedPercent !== null && ` (${card.usedPercent}% usado)`;
    return say`${opening} ${figure(about)} ${closing} ${inAccount(card.account)}, ${rest}${used}.`;
  });
  const sum = { label, cents: sumCents(known, (card) => card[about]), period };
  return {
    said:
      known.length === 1
        ? lines(...described)
        : lines(say`${opening} ${sum} ${closing} nos cartões.`, bullets(described)),
    caveats: [...unknown, ...caveats],
    followUps: ['Quanto está a fatura?', 'Quanto falta pagar das parcelas?'],
  };
}
