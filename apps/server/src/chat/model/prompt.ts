import { CATEGORY_IDS, categoryName } from '@pfa/core/categories';
import { MERCHANT_KINDS } from '@pfa/core/merchants';
import type { Turn } from '../calls.ts';
import { EXAMPLES } from './examples.ts';

const KIND_NAMES = Object.values(MERCHANT_KINDS).map(({ name }) => name);

/** The same for every user and question, so that a local server reads it once and keeps it in its cache. */
export const INSTRUCTIONS = `Route a Brazilian user's message about their own money to one tool. Never answer in text.
Copy "about" (what was bought, or the shop), "except", "accounts" (bank, account or card) and "period" from the message, in its own words. Leave out any that it does not state.
A short follow-up keeps the rest of the earlier question.
Only slang for one of these is replaced by its name: ${[...CATEGORY_IDS.map(categoryName), ...KIND_NAMES].join(', ')}.

Examples:
${EXAMPLES.map(([message, name, input]) => `${message}\n${JSON.stringify({ name, arguments: input })}`).join('\n')}`;

const CPF = /(?<!\d)\d{3}[.\s]?\d{3}[.\s]?\d{3}[-.\s/]?\d{2}(?!\d)/g;

/** Only what the user typed: an earlier call can hold a merchant's name as the bank wrote it. */
export function describeQuestion(question: string, earlier: Turn[]): string {
  const lines = earlier.map((turn) => `Earlier question: ${turn.question}`);
  return [...lines, lines.length > 0 ? `Message: ${question}` : question].join('\n').replace(CPF, '[CPF]');
}
