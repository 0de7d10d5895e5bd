import type { ToolCall } from '../calls.ts';
import { INTERROGATIVES } from './cueGroups.ts';
import { holds, is, isNumber, isSlot, type Token, type Tokens } from './token.ts';

/** A wrong "sim" is a wrong answer, so a negation, an alternative or an amount gets none. */
const isYesOrNo = (tokens: Tokens) =>
  !holds(tokens, ...INTERROGATIVES, 'not', 'or', 'tell', 'without') && !tokens.some(isNumber);

const saysAny = (tokens: Tokens, words: RegExp) => tokens.some(({ text }) => words.test(text));

/** "Já paguei o condomínio?", but not "já gastei muito?". */
function asksWhetherAny(tokens: Tokens): boolean {
  const isPlain = (token: Token) =>
    isSlot(token) ||
    is(token, 'iSpent', 'any', 'preposition', 'determiner', 'pause') ||
    /^(ja|eu)$/.test(token.text);
  return (
    tokens.every(isPlain) && holds(tokens, 'iSpent') && (holds(tokens, 'any') || saysAny(tokens, /^ja$/))
  );
}

/** Notes on a call how its question was put, for the reply to answer in kind. */
export function framed(call: ToolCall, tokens: Tokens): ToolCall {
  if (call.tool === 'total' && call.measure === 'net')
    return saysAny(tokens, /\b(guard|poup|junt|economiz)(ei|ar)$/)
      ? { ...call, framing: 'as-savings' }
      : call;
  if (!isYesOrNo(tokens)) return call;
  if (call.tool === 'total' && asksWhetherAny(tokens)) return { ...call, framing: 'whether-any' };
  if (call.tool === 'budget' && saysAny(tokens, /^(estour|ultrapass|extrapol)(ei|ou)$/))
    return { ...call, framing: 'whether-over' };
  if (
    call.tool !== 'projection' ||
    holds(tokens, 'save') ||
    saysAny(tokens, /^(sair|saio|escap|evit|fug|long)/)
  )
    return call;
  if (saysAny(tokens, /^(azul|positiv[oa])$/)) return { ...call, framing: 'whether-positive' };
  return saysAny(tokens, /^(vermelho|negativ[oa])$/) ? { ...call, framing: 'whether-negative' } : call;
}
