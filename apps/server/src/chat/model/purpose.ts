import type { ToolCall, ToolName } from '../calls.ts';
import type { Ask } from '../interpreter/ask.ts';
import { CARD_MATTERS, INTERROGATIVES } from '../interpreter/cueGroups.ts';
import type { Cue } from '../interpreter/lexicon.ts';
import { BadCall } from './forms.ts';

// A small model's commonest fault is the right filters on the wrong tool: a sum for a count, a bill for a limit.

type Fits = (call: ToolCall) => boolean;

const uses =
  (...tools: ToolName[]): Fits =>
  ({ tool }) =>
    tools.includes(tool);
const finds =
  (order: string): Fits =>
  (call) =>
    call.tool === 'find' && call.order === order;
const billTells =
  (about: string): Fits =>
  (call) =>
    call.tool === 'bill' && call.about === about;
const measures =
  (measure: string): Fits =>
  (call) =>
    'measure' in call && call.measure === measure;

const givesNoAnswer = uses('clarify', 'not-in-data', 'refusal', 'read-only');
const advises = uses('glossary', 'can-spend', 'where-to-save');

/** A word that says what is asked for, and the calls that can answer it. */
const DEMANDS: [cue: Cue, asked: string, ...fitting: Fits[]][] = [
  ['howMany', 'a count', uses('count', 'instalments', 'recurring')],
  ['average', 'a monthly average', uses('average', 'bill-vs-usual')],
  ['largest', 'the largest', finds('largest'), uses('breakdown', 'compare', 'bill-vs-usual')],
  ['smallest', 'the smallest', finds('smallest'), uses('compare')],
  ['latest', 'the latest', finds('latest'), uses('instalments')],
  ['compare', 'a comparison', uses('compare', 'bill-vs-usual')],
  ['byCategory', 'categories', uses('breakdown', 'budget')],
  ['income', 'income', measures('income'), measures('net'), uses('projection')],
  ['net', 'the net result', measures('net')],
  ['bill', 'a card bill', uses('bill', 'bill-vs-usual', 'projection')],
  ['limit', 'the available limit', billTells('limit'), uses('budget')],
  ['due', 'a due date', billTells('due-date'), uses('recurring')],
  ['closing', 'a closing date', billTells('closing-date'), uses('projection')],
  ['budget', 'the budget', uses('budget', 'propose-budget')],
  ['instalment', 'instalments', uses('instalments')],
  ['forecast', 'the projection', uses('projection')],
];

/** Calls that a model falls back on when it is lost, and the words of which the message must have one. */
const GROUNDS: [Fits, Cue[]][] = [
  [uses('talk'), ['greeting', 'thanks', 'help']],
  [uses('total'), ['howMuch', 'total', 'expense', 'iSpent', 'income', 'net', 'leftOver']],
  [uses('find'), ['largest', 'smallest', 'latest', 'list', 'more', 'less', 'when']],
  [uses('bill'), [...CARD_MATTERS, 'howMuch', 'when', 'owe']],
  [uses('budget'), ['howMuch', 'how', 'remaining', 'overrun', 'still']],
  [(call) => call.tool === 'can-spend' && !call.cents, ['can']],
  [uses('count'), ['howMany', 'times']],
  [uses('average'), ['average', 'perMonth', 'usual']],
];

export function checkPurpose(calls: ToolCall[], ask: Ask): void {
  if (calls.every(givesNoAnswer)) return;
  const unmet = DEMANDS.find(
    ([cue, , ...fitting]) => ask.has(cue) && ![advises, ...fitting].some((fits) => calls.some(fits)),
  );
  if (unmet) throw new BadCall(`The message asks for ${unmet[1]}.`);
  // "Uber em maio" asks with names alone.
  const isTerse = !ask.has('unknown', 'story', 'can', ...INTERROGATIVES);
  if (!isTerse && GROUNDS.some(([fits, cues]) => calls.some(fits) && !ask.has(...cues))) {
    throw new BadCall('The message does not ask for that.');
  }
}
