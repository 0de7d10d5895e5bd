import { hasAccount, hasPeriod, hasSubject, type Ask } from '../ask.ts';
import { ASKS_FIGURE, COURTESIES, INTERROGATIVES, SHAPES } from '../cueGroups.ts';
import { isElliptical, pointsBack } from '../story/pointing.ts';
import { is } from '../token.ts';

const asksByItself = (ask: Ask) => ask.has(...INTERROGATIVES, ...SHAPES, 'tell');

/** "E em maio?", "certo, e o Uber?", "agora sem o aluguel". A whole new question after "e" starts afresh. */
function continues(ask: Ask): boolean {
  const opener = ask.tokens.find(
    (token) => token.text === 'agora' || !is(token, ...COURTESIES, 'pause', 'not'),
  );
  const opensWithAnd = is(opener, 'and') || (opener?.text === 'agora' && !ask.has('story', 'present'));
  return opensWithAnd && !(hasSubject(ask) && hasPeriod(ask) && asksByItself(ask));
}

/** "Quando vence?", "e nele?", "naquele mês", "no outro". */
function pointsAtEarlier(ask: Ask): boolean {
  const isFiltered = hasSubject(ask) || hasAccount(ask);
  if (!isFiltered && (pointsBack(ask.tokens) || ask.has('due', 'closing'))) return true;
  if (hasPeriod(ask)) return false;
  return (
    ask.has('thatTime', 'ofThat') ||
    (ask.has('other') && !hasSubject(ask)) ||
    (ask.has('leftOver') && ask.has('past') && !isFiltered)
  );
}

/** A question without a verb of spending may still be whole: "qual foi meu último Uber?", "uber abril". */
function standsAlone(ask: Ask): boolean {
  const named = [hasSubject(ask), hasPeriod(ask), hasAccount(ask)].filter(Boolean).length;
  if (ask.has('byCategory', 'share', 'offTopic', 'future') || ask.periods.length > 1) return true;
  if (
    ask.has('compare', 'change') &&
    (ask.subjects.length > 1 || ask.periods[0]?.endsUnit || ask.has('mine'))
  )
    return true;
  if (ask.strangers.length + ask.strays.length > 0 || (ask.has('average') && (named > 0 || ask.has('mine'))))
    return true;
  if (ask.has('thisMonth') && ask.has('than', 'compare') && is(ask.tokens[0], 'thisMonth')) return true;
  if (ask.price.cents && ask.has(...ASKS_FIGURE)) return true;
  if (ask.has('compare')) return false;
  if (named > 0)
    return named > 1 || ask.has('item') || (asksByItself(ask) && (hasSubject(ask) || hasAccount(ask)));
  const changesSomething =
    ask.price.cents !== undefined ||
    ask.excluded.length > 0 ||
    ask.has('all', 'both', 'comparative', 'high', 'usual', 'before', 'after');
  return !asksByItself(ask) && !changesSomething;
}

/** Whether a question only makes sense after the one before it. */
export const leansOnEarlier = (ask: Ask): boolean =>
  continues(ask) || pointsAtEarlier(ask) || (isElliptical(ask.tokens) && !standsAlone(ask));
