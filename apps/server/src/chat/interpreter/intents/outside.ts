import { minBy } from '@pfa/core/collections';
import type { TopicId } from '../../glossary/topics.ts';
import { hasAccount, hasPeriod, hasSubject, namesBank, type Ask, type Intent } from '../ask.ts';
import { ABOUT_MONEY, INTERROGATIVES } from '../cueGroups.ts';
import { entriesOf, wordsOfPhrase } from '../lexicon.ts';
import { PhraseBook, phrasesOf } from '../text/phrases.ts';
import { textsOf } from '../text/words.ts';
import {
  followsPreposition,
  holds,
  is,
  isAccount,
  isAccountName,
  type Token,
  type Tokens,
} from '../token.ts';
import { EXPLAINED_WORDS, TOPIC_WORDS } from '../vocabulary/topics.ts';

function topicFinder(table: Partial<Record<TopicId, string>>) {
  const book = new PhraseBook<TopicId>();
  for (const [topic, phrases] of entriesOf(table))
    for (const phrase of phrasesOf(phrases)) book.add(wordsOfPhrase(phrase), topic);
  const inOrder = Object.keys(table);
  return ({ tokens }: Ask): TopicId | undefined => {
    const words = textsOf(tokens).join(' ').split(' ');
    const named = words.flatMap((_, index) => book.longestAt(words, index)?.values ?? []);
    return minBy(named, (topic) => inOrder.indexOf(topic));
  };
}
const plainTopic = topicFinder(TOPIC_WORDS);
const explainedTopic = topicFinder(EXPLAINED_WORDS);

const asksOwnSum = (ask: Ask) => ask.has('howMuch') && ask.has('iSpent');

function wantsExplanation(ask: Ask): boolean {
  if (ask.has('define')) return !ask.has('spend') && !(ask.has('bill') && ask.has('mine'));
  const isPersonal = ask.has('mine', 'iSpent') || hasPeriod(ask) || namesBank(ask);
  return ask.has('how', 'compare') && !isPersonal && !ask.has('be', 'save');
}

export const glossary: Intent = (ask) => {
  const isInPassing = ask.strangers.length > 2 && !ask.has(...INTERROGATIVES, 'tell');
  if (asksOwnSum(ask) || ask.has('forecast') || isInPassing) return undefined;
  const topic = plainTopic(ask) ?? (wantsExplanation(ask) ? explainedTopic(ask) : undefined);
  return topic && { tool: 'glossary', topic };
};

export const offTopic: Intent = (ask) => {
  const isOwnMoney =
    asksOwnSum(ask) ||
    ask.has('bill', 'budget', 'byCategory', 'instalment') ||
    (ask.has('can') && ask.price.cents);
  return ask.has('offTopic') && !isOwnMoney && !ask.has('notShared', 'market')
    ? { tool: 'refusal' }
    : undefined;
};

/** "O saldo do meu pai", "o cartão dela". */
function ownsMoney(token: Token, index: number, tokens: Tokens): boolean {
  if (/^del[ea]s?$/.test(token.text))
    return (isAccount(tokens[index - 1]) || holds(tokens, 'person')) && !tokens.some(isAccountName);
  const owned = tokens.slice(Math.max(0, index - 3), index);
  return (
    is(token, 'person') &&
    (holds(owned, 'of') || is(owned.at(-1), 'balance', 'bill', 'expense', 'limit')) &&
    (owned.some(isAccount) || holds(owned, 'balance', 'bill', 'expense', 'limit', 'list'))
  );
}

/** "A minha esposa gastou", "ela recebeu", "o Pedro ganha". "Ele tem" may be said of a card. */
function actsOnMoney(token: Token, index: number, tokens: Tokens): boolean {
  const verb = tokens[index + 1];
  if (!is(verb, 'theyDid') || followsPreposition(tokens, index)) return false;
  if (/^el[ea]$/.test(token.text)) return !is(verb, 'have') || holds(tokens, 'person');
  const isPayee =
    token.subject?.merchants !== undefined && !token.within && (verb?.text === 'gastou' || is(verb, 'have'));
  return isPayee || is(token, 'person') || (is(token, 'unknown') && is(tokens[index - 1], 'determiner'));
}

export const notInData: Intent = (ask) => {
  if (ask.tokens.some(ownsMoney) || ask.tokens.some(actsOnMoney))
    return { tool: 'not-in-data', about: 'other-person' };
  if (ask.has('can', 'save')) return undefined;
  const asksWhatWasBought = ask.has('what') && ask.has('iGot') && hasSubject(ask) && !ask.has('largest');
  const asksForItems = ask.has('itemised') && (!ask.has('howMuch') || hasSubject(ask));
  const asksWhereTo =
    ask.has('where') && !ask.has(...ABOUT_MONEY) && ask.subjects.some(({ merchants }) => merchants);
  if (asksForItems || asksWhatWasBought || asksWhereTo) return { tool: 'not-in-data', about: 'items' };
  if (ask.has('score') && !ask.has('spend')) return { tool: 'not-in-data', about: 'credit-score' };
  const investsInSubject = ask.subjects.some(({ categories, kinds }) => categories ?? kinds);
  if (ask.has('investments') && !investsInSubject && !(ask.has('have') && hasAccount(ask)))
    return { tool: 'not-in-data', about: 'investments' };
  if (ask.has('market')) return { tool: 'not-in-data', about: 'market' };
  return ask.has('notShared') ? { tool: 'not-in-data', about: 'other' } : undefined;
};

export const smallTalk: Intent = (ask) => {
  if (ask.has('privacy')) return { tool: 'talk', about: 'privacy' };
  const unknown = ask.tokens.filter((token) => is(token, 'unknown'));
  if (
    ask.has(...ABOUT_MONEY, 'howMuch', 'offTopic') ||
    hasSubject(ask) ||
    hasAccount(ask) ||
    unknown.length > 1
  )
    return undefined;
  if (ask.has('help') && ask.strangers.length === 0) return { tool: 'talk', about: 'help' };
  if (hasPeriod(ask) || ask.strangers.length > 0 || ask.has('which', 'what', 'where', 'when'))
    return undefined;
  if (ask.has('greeting')) return { tool: 'talk', about: 'greeting' };
  return ask.has('thanks') ? { tool: 'talk', about: 'thanks' } : undefined;
};
