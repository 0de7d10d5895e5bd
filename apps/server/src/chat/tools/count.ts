import { countOf } from '@pfa/core/text';
import { totalOf } from '../facts/rows.ts';
import { caveatsOf, describe, nothingIn, sliceOf, sumFigure } from '../facts/slice.ts';
import { followUpsOn } from '../wording/followUps.ts';
import { MEASURE_WORDS } from '../wording/measures.ts';
import { say } from '../wording/say.ts';
import type { Tool } from './tool.ts';

export const count: Tool<'count'> = async (call, facts) => {
  const slice = sliceOf(facts, call.measure, call);
  const found = await totalOf(facts, slice.selection);
  const rows = `${found.count === 1 ? 'Foi' : 'Foram'} ${countOf(found.count, MEASURE_WORDS[call.measure].noun)}`;
  return {
    said:
      found.count === 0
        ? nothingIn(slice)
        : say`${rows} ${describe(slice)}, no total de ${sumFigure(slice, found.cents)}.`,
    caveats: await caveatsOf(facts, slice, found.count === 0),
    followUps: followUpsOn(slice, facts.today),
  };
};
