import { findTerms } from './findTerms.ts';
import { CHANNEL_LINKS, CHANNEL_WORDS, PROCESSORS } from './vocabulary/channels.ts';
import { plainText, splitWords } from './words.ts';

/** A description taken apart: "COMPRA CARTAO 12/05 MP*PADARIA SOL" is the channel, a processor and the merchant. */
export interface StatementLine {
  /** The bank's wording before the merchant. */
  channel: string[];
  /** The card processor's prefix, without spaces. */
  processor: string | undefined;
  merchant: string[];
  /** What a platform adds after its own name: the "ABC" of "IFOOD*ABC". */
  detail: string[];
}

const MAX_LENGTH = 300;
const MAX_UNKNOWN_PROCESSOR = 3;

// A counterparty's document starts the part that names their bank and branch, which is not the merchant.
const ACCOUNT_DETAILS = / - [•*x\d]{2,3}\.[•*\d./-]+ - .*agencia.*| agencia: .*/;
const MASKED_CPF = /[•*x]{3}\.?\d{3}\.?\d{3}-?[•*x]{2}/g;
// The thirteenth salary is not the month's salary, so its number must outlive the other numbers.
const THIRTEENTH = /\b13o? ?(?=sal)/;
const DATES_AND_TIMES =
  /\d{1,2}[/:]\d{1,4}(?:[/:]\d{2,4})?|\b\d{1,2}(?:jan|fev|mar|abr|mai|jun|jul|ago|set|out|nov|dez)\d*\b/g;

const startsWithTerm = (words: string[]) => {
  const [hit] = findTerms(words);
  return hit?.wordIndex === 0 && hit.exact;
};

/** How many of the first words are the bank's wording. */
function channelLength(words: string[]): number {
  let length = 0;
  for (const word of words) {
    const isNumber = /^\d+$/.test(word) && !startsWithTerm(words.slice(length, length + 2));
    if (!isNumber && !CHANNEL_WORDS.has(word) && !(length > 0 && CHANNEL_LINKS.has(word))) break;
    length++;
  }
  return length;
}

function isProcessor(words: string[]): boolean {
  const letters = words.join('');
  return PROCESSORS.has(letters) || (letters.length <= MAX_UNKNOWN_PROCESSOR && !startsWithTerm(words));
}

export function readLine(description: string): StatementLine {
  const text = plainText(description.slice(0, MAX_LENGTH))
    .replace(ACCOUNT_DETAILS, '')
    .replace(MASKED_CPF, ' ')
    .replace(DATES_AND_TIMES, ' ')
    .replace(THIRTEENTH, 'decimo terceiro ');
  const [first = [], ...others] = text.split('*').map(splitWords);
  const length = channelLength(first);
  const parts = [first.slice(length), ...others].filter((words) => words.length > 0);

  let processor: string | undefined;
  while (parts.length > 1 && isProcessor(parts[0] ?? [])) processor = parts.shift()?.join('');
  const [merchant = [], ...detail] = parts;
  return { channel: first.slice(0, length), processor, merchant, detail: detail.flat() };
}
