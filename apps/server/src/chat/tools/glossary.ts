import { addDays } from '@pfa/core/calendar';
import type { MerchantKind } from '@pfa/core/merchants';
import type { ToolCall } from '../calls.ts';
import type { Facts } from '../facts/index.ts';
import { GLOSSARY, type Related } from '../glossary/entries.ts';
import { paragraphs, say } from '../wording/say.ts';
import type { Answer, Tool } from './tool.ts';

const RECENT_DAYS = 90;

function relatedCall(related: Related, { today, accounts }: Facts): ToolCall | undefined {
  const period = { from: addDays(today, 1 - RECENT_DAYS), to: today };
  const spentOn = (kind: MerchantKind): ToolCall => ({
    tool: 'total',
    measure: 'spending',
    period,
    include: { kinds: [kind] },
  });
  const savings = accounts.filter(({ type }) => type === 'savings').map(({ id }) => id);
  const calls: Record<Related, ToolCall | undefined> = {
    interest: spentOn('interest'),
    fees: spentOn('bank-fee'),
    loans: spentOn('loan'),
    bills: { tool: 'bill', about: 'amount' },
    closing: { tool: 'bill', about: 'closing-date' },
    limit: { tool: 'bill', about: 'limit' },
    instalments: { tool: 'instalments' },
    spending: { tool: 'average', measure: 'spending', per: 'month' },
    income: { tool: 'average', measure: 'income', per: 'month' },
    savings: savings.length > 0 ? { tool: 'balance', accountIds: savings } : undefined,
  };
  return calls[related];
}

/** The user's own figure comes from another tool, and is left out when that tool has no data. */
export const glossaryUsing =
  (run: (call: ToolCall, facts: Facts) => Promise<Answer>): Tool<'glossary'> =>
  async ({ topic }, facts) => {
    const { text, related } = GLOSSARY[topic];
    const call = related && relatedCall(related, facts);
    const own = call && (await run(call, facts));
    const hasFigure = own && own.kind !== 'no-data' && own.said.figures.some(({ cents }) => cents !== 0);
    return hasFigure
      ? { said: paragraphs(text, own.said), caveats: own.caveats }
      : { said: say`${text}`, followUps: ['Onde posso economizar?'] };
  };
