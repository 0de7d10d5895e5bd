import { CATEGORY_IDS, categoryName } from '@pfa/core/categories';
import { MERCHANT_KINDS } from '@pfa/core/merchants';
import type { QuestionContext } from '../calls.ts';

const KIND_NAMES = Object.values(MERCHANT_KINDS).map(({ name }) => name);

/** The same for every user, so that a local server can keep it in its prompt cache. */
export const INSTRUCTIONS = `You route a Brazilian user's message about their own money to a tool. Always call a tool; never answer in text.
Fill only the arguments that the message states. Keep every filter and period that it states.
Copy periods and shop names from the message. A short follow-up keeps the rest of the earlier question.
Categories: ${CATEGORY_IDS.map(categoryName).join(', ')}. "Comida" is Alimentação and Restaurantes.
Kinds: ${KIND_NAMES.join('; ')}.`;

export const accountCode = (index: number): string => `a${index + 1}`;

const CPF = /\b\d{3}\.?\d{3}\.?\d{3}[-.]?\d{2}\b/g;

/** Earlier calls go by tool name alone, since their arguments can hold a merchant's name as the bank wrote it. */
export function describeQuestion(question: string, { accounts, earlier }: QuestionContext): string {
  return [
    'Accounts:',
    ...accounts.map(({ type, name, institutionName }, index) => {
      return `${accountCode(index)}: ${type === 'credit' ? 'credit card' : type}, ${name}, ${institutionName}`;
    }),
    ...earlier.map(
      (turn) => `Earlier question (${turn.calls.map(({ tool }) => tool).join()}): ${turn.question}`,
    ),
    `Message: ${question}`,
  ]
    .join('\n')
    .replace(CPF, '[CPF]');
}
