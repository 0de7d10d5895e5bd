import { monthOf, type Period } from '@pfa/core/calendar';
import { foldText } from '@pfa/core/text';
import type { Filter, ToolCall } from '../calls.ts';
import { readMentions } from '../interpreter/index.ts';
import { subjectNames } from '../wording/names.ts';
import { monthSoFar } from '../wording/periods.ts';
import type { Asked } from './arguments.ts';
import { BadCall } from './forms.ts';

// A well-formed call can still answer another question. These checks hold it to what the user said.

const filtersOf = (call: ToolCall): Filter[] =>
  call.tool === 'compare' ? call.sides : 'measure' in call ? [call] : [];

/** A story told before the question names things that are not its filters. */
const askingSentence = (question: string) =>
  question.split(/(?<=[.!])\s+/).findLast((sentence) => sentence.includes('?')) ?? question;

function checkPeriods(filters: Filter[], { question, context }: Asked): void {
  const { today, earlier } = context;
  const keyOf = ({ from, to }: Period) => `${from} ${to < today ? to : today}`;
  const used = filters.map(({ period = monthSoFar(today) }) => keyOf(period));
  const { periods, unknownWords } = readMentions(question, context);
  const asked = readMentions(askingSentence(question), context).periods;

  const dropped = asked.some((period) => !used.includes(keyOf(period)));
  if (dropped || (periods.length > 0 && !periods.some((period) => used.includes(keyOf(period))))) {
    throw new BadCall('Use the period that the message states, in its own words.');
  }
  const inherited = earlier
    .flatMap(({ calls }) => calls.flatMap(filtersOf))
    .flatMap(({ period }) => period ?? []);
  const allowed = [monthSoFar(today), ...periods, ...inherited].map(keyOf);
  const mayNameOne = periods.length === 0 && unknownWords.length > 0;
  if (!mayNameOne && used.some((key) => !allowed.includes(key))) {
    throw new BadCall('The message does not state that period.');
  }
}

function checkSubjects(filters: Filter[], { question, context }: Asked): void {
  const sentence = askingSentence(question);
  const mentions = readMentions(sentence, context);
  for (const [side, field] of [
    ['include', 'about'],
    ['exclude', 'except'],
  ] as const) {
    const used = filters.flatMap((filter) => subjectNames(filter[side])).map(foldText);
    if (subjectNames(mentions[side]).some((name) => !used.includes(foldText(name)))) {
      throw new BadCall(`"${field}" lacks something that the message names. Copy its words.`);
    }
  }
  const hasSubject = filters.some(({ include, exclude }) => include ?? exclude);
  const words = foldText(sentence).split(/[^a-z\d]+/);
  const unplaced = mentions.unknownWords.find((word) =>
    /^(com|c|em|n[oa]s?|d[eoa]s?|pr[oa]|para|sem|fora)$/.test(words[words.indexOf(foldText(word)) - 1] ?? ''),
  );
  const { from: monthStart } = monthSoFar(context.today);
  const placedAsPeriod =
    mentions.periods.length === 0 && filters.some(({ period }) => period && period.from !== monthStart);
  if (unplaced && !hasSubject && !placedAsPeriod) throw new BadCall(`"${unplaced}" was left out of "about".`);
}

function checkAccounts(calls: ToolCall[], { question, context }: Asked): void {
  const choices = calls
    .flatMap((call) => (call.tool === 'compare' ? call.sides : 'accountIds' in call ? [call] : []))
    .map(({ accountIds = [] }) => accountIds);
  const used = choices.flat();
  const named = readMentions(askingSentence(question), context).accountIds;
  const faithful = used.length > 0 && used.every((id) => named.includes(id));
  if (choices.length > 0 && named.length > 0 && named.length < context.accounts.length && !faithful) {
    throw new BadCall('"accounts" must hold the codes of the accounts that the message names.');
  }
}

function checkBillMonth(calls: ToolCall[], { question, context }: Asked): void {
  const months = readMentions(question, context).periods.map(({ from }) => monthOf(from));
  for (const call of calls) {
    if (call.tool === 'bill' && call.dueMonth && !months.includes(call.dueMonth)) {
      throw new BadCall('The message does not state that period.');
    }
  }
}

export function checkFaithful(calls: ToolCall[], asked: Asked): void {
  const filters = calls.flatMap(filtersOf);
  if (filters.length > 0) {
    checkPeriods(filters, asked);
    checkSubjects(filters, asked);
  }
  checkAccounts(calls, asked);
  checkBillMonth(calls, asked);
}
