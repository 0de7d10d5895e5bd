import type { TopicId } from '../../glossary/topics.ts';
import type { Ask, Intent } from '../ask.ts';
import { ABOUT_MONEY } from '../cueGroups.ts';
import { entriesOf, wordsOfPhrase } from '../lexicon.ts';
import { PhraseBook, phrasesOf } from '../text/phrases.ts';
import { followsPreposition, is, isSlot } from '../tokens.ts';
import { EXPLAINED_WORDS, TOPIC_WORDS } from '../vocabulary/topics.ts';

function topicFinder(table: Partial<Record<TopicId, string>>) {
  const book = new PhraseBook<TopicId>();
  for (const [topic, phrases] of entriesOf(table))
    for (const phrase of phrasesOf(phrases)) book.add(wordsOfPhrase(phrase), topic);
  return ({ tokens }: Ask): TopicId | undefined => {
    const words = tokens.flatMap(({ text }) => text.split(' '));
    const named = words.flatMap((_, index) => book.longestAt(words, index)?.values ?? []);
    return entriesOf(table).find(([topic]) => named.includes(topic))?.[0];
  };
}
const [plainTopic, explainedTopic] = [topicFinder(TOPIC_WORDS), topicFinder(EXPLAINED_WORDS)];

const isPersonal = (ask: Ask) =>
  ask.says(/^(meus?|minhas?|gastei|paguei|tenho|recebi|usei)$/) || ask.periods.length > 0;

export const glossary: Intent = (ask) => {
  if ((ask.says(/^(gastei|paguei|usei)$/) && ask.has('howMuch')) || ask.has('forecast')) return undefined;
  const asksHow =
    ask.has('how', 'compare') &&
    !isPersonal(ask) &&
    !ask.has('be', 'save') &&
    ask.accounts.every(({ ids }) => !ids);
  const explains =
    (ask.has('define') && !ask.has('bill', 'spend')) || asksHow || ask.says(/^(significa|como funciona)$/);
  const topic = plainTopic(ask) ?? (explains ? explainedTopic(ask) : undefined);
  return topic && { tool: 'glossary', topic };
};

/** "Quanto a minha esposa gastou", "o saldo do meu pai". */
function isAboutSomeoneElse({ tokens }: Ask): boolean {
  return tokens.some((token, index) => {
    const isOwner =
      /^del[ea]s?$/.test(token.text) &&
      Boolean(tokens[index - 1]?.accountWord) &&
      !tokens.some((other) => other.accountIds);
    const isPerson =
      is(token, 'person') ||
      /^el[ea]$/.test(token.text) ||
      (token.isUnknown && is(tokens[index - 1], 'determiner'));
    if (!isPerson) return isOwner;
    const owned = tokens.slice(Math.max(0, index - 3), index);
    const owns =
      is(token, 'person') &&
      owned.some(({ text }) => /^d[eoa]s?$/.test(text)) &&
      owned.some(
        (other) => other.accountWord ?? is(other, 'balance', 'bill', 'expense', 'limit', 'list') ?? false,
      );
    return (
      owns ||
      (!followsPreposition(tokens, index) &&
        !(is(token, 'that') && tokens[index + 1]?.text === 'tem') &&
        is(tokens[index + 1], 'theyDid'))
    );
  });
}

export const offTopic: Intent = (ask) => {
  const isOwnMoney = ask.says(/^(gastei|paguei|torrei|recebi|comprei)$/) && ask.has('howMuch');
  const isAdvice = (ask.has('can') && ask.price.cents !== undefined) || ask.has('bill', 'budget');
  return ask.has('offTopic') && !isOwnMoney && !isAdvice && !ask.has('notShared', 'market')
    ? { tool: 'refusal' }
    : undefined;
};

export const notInData: Intent = (ask) => {
  if (isAboutSomeoneElse(ask)) return { tool: 'not-in-data', about: 'other-person' };
  if (ask.has('can', 'save')) return undefined;
  const asksWhatWasBought =
    ask.has('what') && ask.says(/^(comprei|pedi|comi|assisti)$/) && ask.subjects.length > 0;
  const asksForItems = ask.has('itemised') && (!ask.has('howMuch') || ask.subjects.length > 0);
  if (asksForItems || asksWhatWasBought) return { tool: 'not-in-data', about: 'items' };
  if (ask.has('score') && !ask.has('spend')) return { tool: 'not-in-data', about: 'credit-score' };
  if (ask.has('investments') && !ask.subjects.some(({ categories, kinds }) => categories ?? kinds))
    return { tool: 'not-in-data', about: 'investments' };
  if (ask.has('market')) return { tool: 'not-in-data', about: 'market' };
  return ask.has('notShared') ? { tool: 'not-in-data', about: 'other' } : undefined;
};

export const smallTalk: Intent = (ask) => {
  if (ask.has('privacy')) return { tool: 'talk', about: 'privacy' };
  if (ask.has(...ABOUT_MONEY, 'howMuch') || ask.tokens.some((token) => isSlot(token) && !token.when))
    return undefined;
  if (ask.tokens.filter(({ isUnknown }) => isUnknown).length > 1) return undefined;
  if (ask.has('help') || ask.says(/^ajud/)) return { tool: 'talk', about: 'help' };
  if (ask.periods.length > 0 || ask.strangers.length > 0 || ask.has('which', 'what', 'where', 'when'))
    return undefined;
  if (ask.has('greeting')) return { tool: 'talk', about: 'greeting' };
  return ask.has('thanks') || ask.says(/^show/) ? { tool: 'talk', about: 'thanks' } : undefined;
};
