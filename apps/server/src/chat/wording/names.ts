import { categoryName } from '@pfa/core/categories';
import type { Subject } from '@pfa/core/contracts/selection';
import { BRANDS, MERCHANT_KINDS } from '@pfa/core/merchants';
import { titleCase } from '@pfa/core/projection';
import { foldText, joinList } from '@pfa/core/text';
import type { AccountChoice } from '../calls.ts';

const LONGEST_NAME = 40;
const GENERIC_WORD = /^(banco|d[aeo]s?|e)$/;
const BRAND_NAMES = new Map(BRANDS.map(({ name }) => [foldText(name), name]));

/** "BAR DO ZECA" gives "Bar do Zeca", and "IFOOD" gives "iFood". */
export function merchantName(text: string): string {
  const name = BRAND_NAMES.get(foldText(text)) ?? titleCase(text);
  const letters = [...name];
  return letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME).join('')}…` : name;
}

export function subjectNames({ categories = [], kinds = [], merchants = [] }: Subject = {}): string[] {
  return [
    ...categories.map(categoryName),
    // A double name counts as two, so that a list has one "e": "Tarifas bancárias, Juros e encargos".
    ...kinds.flatMap((kind) => MERCHANT_KINDS[kind].name.split(' e ')),
    ...merchants.map(merchantName),
  ];
}

export const withSubject = (include: Subject | undefined): string =>
  include ? ` com ${joinList(subjectNames(include))}` : '';

export const isCard = ({ type }: AccountChoice): boolean => type === 'credit';

/** The account's name, with its bank's unless it already says it: "Aurora Gold", "Poupança (Banco Ipê)". */
export function accountName({ name, institutionName }: AccountChoice): string {
  const words = foldText(name).split(' ');
  const namesBank = foldText(institutionName)
    .split(' ')
    .some((word) => !GENERIC_WORD.test(word) && words.includes(word));
  return namesBank ? name : `${name} (${institutionName})`;
}

/** "cartão Aurora Gold" or "conta Corrente (Banco Ipê)", which take "o" and "a". */
function accountWords(account: AccountChoice): string {
  const name = accountName(account);
  if (/^(conta|cartao|poupanca|carteira)\b/.test(foldText(name)))
    return name.charAt(0).toLowerCase() + name.slice(1);
  return `${isCard(account) ? 'cartão' : 'conta'} ${name}`;
}

export const inAccount = (account: AccountChoice): string =>
  `${isCard(account) ? 'no' : 'na'} ${accountWords(account)}`;
export const ofAccount = (account: AccountChoice): string =>
  `${isCard(account) ? 'do' : 'da'} ${accountWords(account)}`;

/** Where the chosen accounts are, as briefly as is true: "nos cartões", "no Banco Ipê", "no cartão Aurora Gold". */
export function inAccounts(chosen: readonly AccountChoice[], all: readonly AccountChoice[]): string {
  const areExactly = (test: (account: AccountChoice) => boolean) =>
    chosen.length > 1 && chosen.every(test) && all.filter(test).length === chosen.length;
  const bank = chosen[0]?.institutionName;
  if (areExactly(isCard)) return 'nos cartões';
  if (areExactly((account) => !isCard(account))) return 'nas contas';
  if (areExactly((account) => account.institutionName === bank)) return `no ${bank}`;
  return joinList(chosen.map(inAccount));
}

export const isBrand = (text: string): boolean => BRAND_NAMES.has(foldText(text));
