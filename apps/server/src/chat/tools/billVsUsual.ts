import { compareWithUsual, currentBill, type BillComparison } from '@pfa/core/bills';
import { earlierOf, laterOf } from '@pfa/core/calendar';
import { CATEGORY_IDS, categoryName } from '@pfa/core/categories';
import { ascending } from '@pfa/core/collections';
import type { Bill, CardState } from '@pfa/core/ledger';
import { divideRounded, percentOf, sumCents } from '@pfa/core/money';
import { billFigure, chosenCards } from '../facts/cards.ts';
import type { Facts } from '../facts/index.ts';
import { groupsOf, type Group } from '../facts/rows.ts';
import { accountName, ofAccount } from '../wording/names.ts';
import { bullets, lines, paragraphs, say, sentences, type Said } from '../wording/say.ts';
import { NoData, type Tool } from './tool.ts';

const MOST_CAUSES = 3;
/** From here up, a bill called usual needs the rule beside it. */
const NEAR_THE_LIMIT = 1.1;

interface Compared extends BillComparison {
  card: CardState;
}

const byCategory = async ({ id }: Bill, facts: Facts): Promise<Group[]> =>
  id ? groupsOf(facts, { measure: 'spending', billId: id }, 'category') : [];

/** The categories that grew most over their mean in the earlier bills. */
async function causes({ card, bill, earlier }: Compared, facts: Facts): Promise<Said[]> {
  const current = await byCategory(bill, facts);
  const before: Group[][] = [];
  for (const each of earlier) before.push(await byCategory(each, facts));
  const itemised = before.filter((groups) => groups.length > 0);
  const { period } = billFigure(card, bill, facts.today);
  if (itemised.length === 0) return [];

  return CATEGORY_IDS.map((id) => {
    const centsIn = (groups: Group[]) => groups.find(({ key }) => key === id)?.cents ?? 0;
    const cents = centsIn(current);
    return { id, cents, growth: cents - divideRounded(sumCents(itemised, centsIn), itemised.length) };
  })
    .filter(({ growth }) => growth > 0)
    .sort(ascending(({ growth }) => -growth))
    .slice(0, MOST_CAUSES)
    .map(({ id, cents, growth }) => {
      const label = categoryName(id);
      const selection = {
        measure: 'spending' as const,
        billId: bill.id ?? undefined,
        include: { categories: [id] },
      };
      const extra = { label: `${label}, acima do usual`, cents: growth, period };
      return say`${label}: ${{ label, cents, period, selection }}, ${extra} a mais que de costume`;
    });
}

function relationWords({ bill, usualCents, higher }: Compared): string {
  const gap = bill.totalCents - usualCents;
  const percent = percentOf(Math.abs(gap), usualCents);
  if (gap === 0 || percent === 0) return 'em linha com a';
  return `${gap > 0 && !higher ? 'só ' : ''}${percent ? `${percent}% ` : ''}${gap > 0 ? 'acima' : 'abaixo'} da`;
}

async function describeComparison(compared: Compared, facts: Facts): Promise<Said> {
  const { card, bill, earlier, usualCents, higher } = compared;
  const dueDays = earlier.map(({ dueDate }) => dueDate ?? facts.today);
  const period = { from: dueDays.reduce(earlierOf), to: dueDays.reduce(laterOf) };
  const usual = {
    label: `Média das faturas, ${accountName(card.account)}`,
    cents: usualCents,
    period,
    bar: true,
  };
  const amount = { ...billFigure(card, bill, facts.today), bar: true };
  const reasons = higher ? await causes(compared, facts) : [];
  return lines(
    sentences(
      `A fatura ${ofAccount(card.account)} ${higher ? 'está mais alta que o normal' : 'está dentro do normal'}:`,
      say`${amount}, ${relationWords(compared)} média de ${usual} das ${earlier.length} anteriores.`,
      !higher && bill.totalCents > usualCents * NEAR_THE_LIMIT && 'Considero alta quando passa de 20%.',
      bill.status === 'open' && 'Ela ainda está aberta e pode subir.',
      reasons.length > 0 && 'O que mais cresceu:',
    ),
    bullets(reasons),
  );
}

const whyNot = (card: CardState): string =>
  currentBill(card)
    ? `Ainda não há histórico suficiente para comparar a fatura ${ofAccount(card.account)}: preciso de pelo menos duas faturas fechadas antes dela.`
    : `Não vejo a fatura aberta ${ofAccount(card.account)}, porque as transações não foram compartilhadas.`;

export const billVsUsual: Tool<'bill-vs-usual'> = async ({ accountIds }, facts) => {
  const { cards, caveats } = await chosenCards(facts, accountIds);
  const compared = cards
    .flatMap((card) => {
      const comparison = compareWithUsual(card);
      return comparison ? { ...comparison, card } : [];
    })
    .sort(ascending(({ higher }) => (higher ? 0 : 1)));
  const left = cards.filter((card) => !compared.some((each) => each.card === card)).map(whyNot);
  if (compared.length === 0) throw new NoData(lines(...left), ['Quanto está a fatura?']);

  const described: Said[] = [];
  for (const each of compared) described.push(await describeComparison(each, facts));
  return {
    said: paragraphs(...described),
    verdict: compared.some(({ higher }) => higher) ? 'higher' : 'usual',
    caveats: [...left, ...caveats],
    followUps: ['Quando vence a fatura?', 'Quanto falta pagar das parcelas?'],
  };
};
