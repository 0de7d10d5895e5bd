import { foldText } from '@pfa/core/text';
import type { AccountChoice } from '../../calls.ts';
import { followsPreposition, is, isAccount, isAccountName, isSubject, type Tokens } from '../token.ts';
import type { AccountWord } from '../vocabulary/subjects.ts';

/** "Cartão Aurora Gold", "poupança", "no Ipê". */
export interface Mention {
  word?: AccountWord;
  ids?: string[];
}

export const isAnyAccount = ({ word, ids }: Mention): boolean => word === 'cash' && !ids;

/** "A conta do restaurante", "faz a conta" and "o último débito" name no account. */
function namesNoAccount(tokens: Tokens, index: number): boolean {
  if (tokens[index]?.text === 'debito') return index > 0 && !followsPreposition(tokens, index);
  if (tokens[index]?.text !== 'conta' || tokens.some(isAccountName)) return false;
  const isSum = is(tokens[index - 2], 'without', 'except', 'not') && is(tokens[index - 1], 'at');
  if (isSum || (is(tokens[index + 1], 'of') && isSubject(tokens[index + 2]))) return true;
  return !followsPreposition(tokens, index) && !is(tokens[index - 1], 'mine', 'and');
}

export function mentionsIn(tokens: Tokens): Mention[] {
  const mentions: Mention[] = [];
  let open: Mention | undefined;
  tokens.forEach((token, index) => {
    // "A conta do Aurora, a corrente" names one account.
    const specifies =
      open?.word === 'cash' && is(tokens[index + 1], 'article') && is(tokens[index + 3], 'pause');
    if (is(token, 'and', 'or', 'than', 'more') || (is(token, 'pause') && !specifies)) open = undefined;
    if (!isAccount(token) || namesNoAccount(tokens, index)) return;
    const { accountWord: word, accountIds: ids } = token;
    const shared = open?.ids && ids ? ids.filter((id) => open?.ids?.includes(id)) : ids;
    const isOtherType = word && open?.word && open.word !== 'cash' && open.word !== word;
    if (!open || isOtherType || (open.ids && shared?.length === 0)) mentions.push((open = { word, ids }));
    else Object.assign(open, { word: word ?? open.word, ids: shared ?? open.ids });
  });
  return mentions;
}

export function accountsOfType(
  accounts: readonly AccountChoice[],
  word: AccountWord | undefined,
): AccountChoice[] {
  if (word === 'cash') return accounts.filter(({ type }) => type !== 'credit');
  if (word !== 'current') return accounts.filter(({ type }) => !word || type === word);
  const checking = accountsOfType(accounts, 'checking');
  const proper = checking.filter(({ name }) => foldText(name).includes('corrente'));
  return proper.length > 0 ? proper : checking;
}

/** The accounts of each mention. One that lacks its bank or its type takes it from another: "corrente e poupança do Aurora". */
export function resolveMentions(
  mentions: readonly Mention[],
  accounts: readonly AccountChoice[],
): string[][] {
  if (mentions.length === 0) return [];
  const resolve = ({ word, ids }: Mention) =>
    accountsOfType(
      accounts.filter(({ id }) => !ids || ids.includes(id)),
      word,
    ).map(({ id }) => id);
  const named = mentions.filter(({ ids }) => ids);
  const typed = mentions.filter(({ word }) => word);
  const onlyBank = named.length === 1 && !named[0]?.word && typed.length > 0;
  const onlyType = typed.length === 1 && !typed[0]?.ids && named.length > 0;
  const kept = mentions.filter((mention) => (onlyBank ? mention.word : !onlyType || mention.ids));
  return kept.map((mention) => {
    const filled = resolve({ word: mention.word ?? typed[0]?.word, ids: mention.ids ?? named.at(-1)?.ids });
    return filled.length > 0 || onlyBank ? filled : resolve(mention);
  });
}
