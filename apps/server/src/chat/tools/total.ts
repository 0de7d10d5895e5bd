import { countOf } from '@pfa/core/text';
import type { CallOf } from '../calls.ts';
import type { Facts } from '../facts/index.ts';
import { findRows, totalOf } from '../facts/rows.ts';
import { caveatsOf, describe, heldPeriod, nothingIn, sliceOf, sumFigure } from '../facts/slice.ts';
import { followUpsOn } from '../wording/followUps.ts';
import { MEASURE_WORDS } from '../wording/measures.ts';
import { onDay } from '../wording/periods.ts';
import { capitalised, say, sentences, yesOrNo, type Said } from '../wording/say.ts';
import { rowFigure } from './find.ts';
import type { Answer, Tool } from './tool.ts';

async function netResult(call: CallOf<'total'>, facts: Facts): Promise<Answer> {
  const [net, income, spending] = [
    sliceOf(facts, 'net', call),
    sliceOf(facts, 'income', call),
    sliceOf(facts, 'spending', call),
  ];
  const [received, spent] = [
    await totalOf(facts, income.selection),
    await totalOf(facts, spending.selection),
  ];
  const result = sumFigure(net, received.cents - spent.cents);
  const outcome = result.cents < 0 ? 'no vermelho' : result.cents > 0 ? 'no azul' : 'no zero a zero';
  return {
    said: sentences(
      say`O resultado ${describe(net)} ${net.period.to === facts.today ? 'está' : 'ficou'} ${outcome}: ${result}.`,
      say`Entraram ${{ ...sumFigure(income, received.cents), bar: true }}`,
      say`e saíram ${{ ...sumFigure(spending, spent.cents), bar: true }}.`,
      call.framing === 'as-savings' &&
        'Isso é o que entrou menos o que você gastou, e não o que foi para a poupança ou para investimentos.',
    ),
    caveats: await caveatsOf(facts, net, received.count + spent.count === 0),
    followUps: ['Onde posso economizar?', 'Quanto vou ter no fim do mês?'],
  };
}

/** "Quanto o Bruno me mandou?" named no period, so this month's zero alone would mislead. */
async function latestBefore(call: CallOf<'total'>, facts: Facts): Promise<Said | null> {
  if (call.period || !call.include) return null;
  const ever = sliceOf(facts, call.measure, { ...call, period: heldPeriod(facts, call.accountIds) });
  const [row] = await findRows(facts, ever.selection, 'latest', 1);
  return row ? say`O último foi de ${rowFigure(row, ever)}, ${onDay(row.postedAt, facts.today)}.` : null;
}

export const total: Tool<'total'> = async (call, facts) => {
  if (call.measure === 'net') return netResult(call, facts);
  const slice = sliceOf(facts, call.measure, call);
  const { cents, count } = await totalOf(facts, slice.selection);
  const { verb } = MEASURE_WORDS[call.measure];
  const figure = sumFigure(slice, cents);
  return {
    said: sentences(
      call.framing === 'whether-any' && yesOrNo(count > 0),
      count === 0
        ? sentences(nothingIn(slice), await latestBefore(call, facts))
        : capitalised(
            say`${verb} ${figure} ${describe(slice)}, em ${countOf(count, 'transação', 'transações')}.`,
          ),
    ),
    caveats: await caveatsOf(facts, slice, count === 0),
    followUps: followUpsOn(slice, facts.today),
  };
};
