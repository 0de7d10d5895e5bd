import type { Day } from '@pfa/core/calendar';
import { SPENDING } from '../cueGroups.ts';
import { holds, is, isPeriod, isSubject, type Token, type Tokens } from '../token.ts';
import { isSingularPronoun, type Story } from './pointing.ts';

/** The words before a token since the last "e": "vou casar em" in "tenho pressa e vou casar em novembro". */
function leadUpTo(clause: Tokens, index: number): Tokens {
  const before = clause.slice(0, index);
  return before.slice(before.findLastIndex((token) => is(token, 'and')) + 1);
}

const TELLS_WHO_OR_WHERE =
  /\b(sou|moro (do lado|perto|em cima|em frente)|trabalho( de \S+)? (n[oa]s?|numa?|em)|estou (aqui|dentro|n[oa]|numa?))( \S+){0,3}$/;

/** "Sou caixa de supermercado" and "tô dentro do Uber" tell who and where the speaker is. */
const isScenery = (lead: Tokens) =>
  TELLS_WHO_OR_WHERE.test(lead.map(({ text }) => text).join(' ')) && !holds(lead, ...SPENDING, 'than');

/** "Compro tudo pela internet" is about no internet bill. */
const isChannel = ({ text }: Token, lead: Tokens) =>
  /^(internet|telefone|celular)$/.test(text) &&
  /^(pel[oa]|por|n[oa]|meu)$/.test(lead.at(-1)?.text ?? '') &&
  !holds(lead, ...SPENDING);

/** "Um plano de 99" is a price, and a day "no shopping" is spent on more than shopping. */
const isLookalike = ({ text }: Token, lead: Tokens) =>
  /^\d+$/.test(text)
    ? lead.at(-1)?.text === 'de' && !holds(lead, ...SPENDING, 'iWent', 'item')
    : text === 'shopping';

/** "Vou casar em novembro" and "semana que vem tem festa" date a plan, and nothing that was spent. */
const isPlanned = ({ when }: Token, lead: Tokens, today: Day) =>
  (when?.period?.from ?? today) > today ||
  lead.some(({ text }) => /^(vou|vamos|pretendo)$/.test(text)) ||
  (is(lead.at(-1), 'to') && when?.ahead?.from !== when?.period?.from);

const FEMININE_LEAD = /(^| )(a|na|da|pela|uma|numa|minha|essa|nessa)$/;
const MASCULINE_LEAD = /(^| )(o|ao|no|do|pelo|um|num|meu|esse|nesse)$/;

/** "Nela" can't be "o iFood". */
const disagrees = (pronoun: Token, lead: Tokens) =>
  (pronoun.text.endsWith('a') ? MASCULINE_LEAD : FEMININE_LEAD).test(lead.at(-1)?.text ?? '');

/** The story without the names and dates that only set its scene, or that the question can't mean. */
export function withoutSetting(story: Story, own: Tokens, today: Day): Story {
  const pronoun = own.find(isSingularPronoun);
  const isSetting = (token: Token, lead: Tokens) =>
    isPeriod(token)
      ? holds(own, 'past', 'spend') && isPlanned(token, lead, today)
      : isSubject(token) &&
        (isScenery(lead) ||
          isLookalike(token, lead) ||
          isChannel(token, lead) ||
          (pronoun !== undefined && disagrees(pronoun, lead)));
  return story.map((clause) => clause.filter((token, index) => !isSetting(token, leadUpTo(clause, index))));
}
