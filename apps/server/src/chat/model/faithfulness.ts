import { monthOf, type Period } from '@pfa/core/calendar';
import type { Subject } from '@pfa/core/contracts/selection';
import { foldText } from '@pfa/core/text';
import type { Filter, ToolCall, ToolName } from '../calls.ts';
import { accountGroups, askOf, periodsOf, type Ask } from '../interpreter/ask.ts';
import { readMentions } from '../interpreter/index.ts';
import { tokenise } from '../interpreter/message/tokenise.ts';
import { subjectNames } from '../wording/names.ts';
import { monthSoFar } from '../wording/periods.ts';
import { namesMentioned, type Asked } from './arguments.ts';
import { BadCall } from './forms.ts';
import { checkPurpose } from './purpose.ts';

// A well-formed call can still answer another question. These checks hold it to what the user said.

/** What these tools are asked about ("um jantar no sábado") is no filter. */
const UNFILTERED: ToolName[] = [
  'can-spend',
  'glossary',
  'talk',
  'clarify',
  'not-in-data',
  'refusal',
  'read-only',
];

const sidesOf = (call: ToolCall): Filter[] => {
  if (call.tool === 'compare') return call.sides;
  return [call.tool === 'budget' ? { include: { categories: call.categories } } : (call as Filter)];
};

const namesOf = (subjects: (Subject | undefined)[]) => subjects.flatMap(subjectNames).map(foldText);

/** A story told before the question names things that are not its filters. */
const askingSentence = (question: string) =>
  question.split(/(?<=[.!])\s+/).findLast((sentence) => sentence.includes('?')) ?? question;

function checkPeriods(filters: Filter[], ask: Ask, { question, context }: Asked): void {
  const { today, earlier } = context;
  const keyOf = ({ from, to }: Period) => `${from} ${to < today ? to : today}`;
  const used = filters.map(({ period = monthSoFar(today) }) => keyOf(period));
  const isUsed = (period: Period) => used.includes(keyOf(period));
  const { periods } = readMentions(question, context);
  if (!periodsOf(ask).every(isUsed) || (periods.length > 0 && !periods.some(isUsed))) {
    throw new BadCall('Use the period that the message states, in its own words.');
  }
  const inherited = earlier
    .flatMap(({ calls }) => calls.flatMap(sidesOf))
    .flatMap(({ period }) => period ?? []);
  const allowed = [monthSoFar(today), ...periods, ...inherited].map(keyOf);
  if (used.some((key) => !allowed.includes(key)))
    throw new BadCall('The message does not state that period.');
}

/** The other tools speak of the present, bar a bill of a named month. */
function checkPresent(call: ToolCall, ask: Ask): void {
  const periods = periodsOf(ask);
  const isFaithful =
    call.tool === 'bill' && call.dueMonth
      ? periods.some(({ from }) => monthOf(from) === call.dueMonth)
      : periods.every(({ from, to }) => monthOf(from) === monthOf(ask.today) && to >= ask.today);
  if (!isFaithful) throw new BadCall('That call is about another period than the message.');
}

function checkSubjects(filters: Filter[], ask: Ask): void {
  for (const [said, used, field] of [
    [ask.subjects, filters.map(({ include }) => include), 'about'],
    [ask.excluded, filters.map(({ exclude }) => exclude), 'except'],
  ] as const) {
    if (namesOf(said).some((name) => !namesOf(used).includes(name))) {
      throw new BadCall(`"${field}" lacks something that the message names. Copy its words.`);
    }
  }
}

/** A word that stands where a filter would must be used. One, if it is no name, may be read as a kind or category. */
function checkUnknownWords(filters: Filter[], ask: Ask, asked: Asked): void {
  const [unusable] = ask.unusable;
  if (unusable) throw new BadCall(`No tool can filter by "${unusable.typed}".`);
  const subjects = filters.flatMap(({ include, exclude }) => [include, exclude]);
  const mentioned = namesMentioned(asked).map(foldText);
  const guesses = new Set(
    namesOf(subjects.map((subject) => ({ ...subject, merchants: [] }))).filter(
      (name) => !mentioned.includes(name),
    ),
  );
  const [unplaced, ...others] = ask.strangers;
  const mayBeSlang = unplaced && !/^\p{Lu}\p{Ll}/u.test(unplaced.typed);
  if (guesses.size > (mayBeSlang ? 1 : 0))
    throw new BadCall('"about" holds something that the message does not name.');
  if (unplaced && (guesses.size === 0 || others.length > 0)) {
    throw new BadCall(`"${unplaced.typed}" was left out of "about".`);
  }
  // Subjects add up, and "no mercado com cerveja" asks for a part of one.
  const addsToMerchant = filters.some(
    ({ include }) => include?.merchants && subjectNames(include).length > 1,
  );
  const addsUp = addsToMerchant || ask.subjects.length + guesses.size > 1;
  if (addsUp && !ask.has('and', 'or', 'compare', 'than')) {
    throw new BadCall('No tool can filter by one subject within another.');
  }
}

function checkAccounts(filters: Filter[], ask: Ask): void {
  const used = filters.flatMap(({ accountIds = [] }) => accountIds);
  const groups = accountGroups(ask);
  const named = groups.flat();
  const isFaithful =
    groups.every((ids) => ids.some((id) => used.includes(id))) && used.every((id) => named.includes(id));
  if (groups.length > 0 && !isFaithful) {
    throw new BadCall('"accounts" must hold the accounts that the message names. Copy its words.');
  }
}

export function checkFaithful(calls: ToolCall[], asked: Asked): void {
  const filtered = calls.filter(({ tool }) => !UNFILTERED.includes(tool));
  const filters = filtered.flatMap(sidesOf);
  // The names that the model copied count as known, so that "Bar do Zeca" is one name and not a kind and a stranger.
  const context = { ...asked.context, merchants: filters.flatMap(({ include }) => include?.merchants ?? []) };
  const ask = askOf(tokenise(askingSentence(asked.question), context), context);
  checkPurpose(calls, ask);
  if (filters.length === 0) return;

  const dated = filtered.filter((call) => 'measure' in call).flatMap(sidesOf);
  if (dated.length > 0) checkPeriods(dated, ask, asked);
  else for (const call of filtered) checkPresent(call, ask);
  checkSubjects(filters, ask);
  checkUnknownWords(filters, ask, asked);
  checkAccounts(filters, ask);
}
