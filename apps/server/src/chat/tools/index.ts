import type { Reply } from '@pfa/core/contracts/chat';
import type { CallOf, ToolCall, ToolName } from '../calls.ts';
import type { Facts } from '../facts/index.ts';
import { paragraphs, say, sentences } from '../wording/say.ts';
import { average } from './average.ts';
import { balance } from './balance.ts';
import { bill } from './bill.ts';
import { billVsUsual } from './billVsUsual.ts';
import { breakdown } from './breakdown.ts';
import { budget } from './budget.ts';
import { canSpend } from './canSpend.ts';
import { compare } from './compare.ts';
import { clarify, notInData, readOnly, refusal, talk } from './conversation.ts';
import { count } from './count.ts';
import { find } from './find.ts';
import { glossaryUsing } from './glossary.ts';
import { instalments } from './instalments.ts';
import { projection } from './projection.ts';
import { proposeBudget } from './proposeBudget.ts';
import { recurring } from './recurring.ts';
import { NoData, type Answer, type Tool } from './tool.ts';
import { total } from './total.ts';
import { whereToSave } from './whereToSave.ts';

const TOOLS: { [Name in ToolName]: Tool<Name> } = {
  total,
  count,
  find,
  breakdown,
  average,
  compare,
  balance,
  projection,
  bill,
  'bill-vs-usual': billVsUsual,
  budget,
  recurring,
  instalments,
  'can-spend': canSpend,
  'where-to-save': whereToSave,
  'propose-budget': proposeBudget,
  glossary: glossaryUsing(runCall),
  talk,
  clarify,
  'not-in-data': notInData,
  refusal,
  'read-only': readOnly,
};

const WITHOUT_DATA: ToolName[] = ['talk', 'not-in-data', 'refusal', 'read-only'];
const MOST_FOLLOW_UPS = 3;

const runTool = <Name extends ToolName>(name: Name, call: CallOf<Name>, facts: Facts) =>
  TOOLS[name](call, facts);

async function runCall(call: ToolCall, facts: Facts): Promise<Answer> {
  if (facts.accounts.length === 0 && call.tool !== 'glossary' && !WITHOUT_DATA.includes(call.tool)) {
    return { kind: 'no-data', said: say`Conecte uma conta para eu responder com os seus números.` };
  }
  try {
    return await runTool(call.tool, call, facts);
  } catch (error) {
    if (!(error instanceof NoData)) throw error;
    return { kind: 'no-data', said: say`${error.said}`, followUps: error.followUps };
  }
}

export async function replyTo(calls: ToolCall[], facts: Facts): Promise<Reply> {
  const answers: Answer[] = [];
  for (const call of calls) answers.push(await runCall(call, facts));

  const kinds = answers.map(({ kind = 'answer' }) => kind);
  const caveats = new Set(answers.flatMap((answer) => answer.caveats ?? []));
  const { text, figures } = paragraphs(...answers.map(({ said }) => said), sentences(...caveats));
  return {
    kind:
      kinds.find((kind) => kind === 'read-only') ??
      kinds.find((kind) => kind === 'answer') ??
      kinds[0] ??
      'clarify',
    text,
    figures,
    verdict: answers.find(({ verdict }) => verdict)?.verdict,
    proposedBudget: answers.find(({ proposedBudget }) => proposedBudget)?.proposedBudget,
    followUps: answers.at(-1)?.followUps?.slice(0, MOST_FOLLOW_UPS) ?? [],
  };
}

/** The accounts whose revocation must take a reply with it. */
export function accountsBehind(calls: ToolCall[], { accounts }: Facts): string[] {
  const draws = (call: ToolCall, id: string) => {
    if (WITHOUT_DATA.includes(call.tool)) return false;
    return call.tool === 'can-spend' || !('accountIds' in call) || (call.accountIds?.includes(id) ?? true);
  };
  return accounts.map(({ id }) => id).filter((id) => calls.some((call) => draws(call, id)));
}
