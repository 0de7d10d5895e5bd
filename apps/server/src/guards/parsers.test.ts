import { isDay } from '@pfa/core/calendar';
import { parseDecimal, parseTypedMoney } from '@pfa/core/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { interpret, readAmounts, readPeriod } from '../chat/interpreter/index.ts';
import { PERSON } from '../chat/interpreter/questions/person.ts';
import { anyQuestion, anyText } from './generated.ts';

// The parsers of banks' replies have such a test beside them.

const numRuns = 20 * Number(process.env.GENERATED_RUNS ?? 25);
const anyAmount = fc.oneof(anyText, fc.stringMatching(/^(R\$ ?)?-?[\d.,]{0,30}$/));

test('an amount is whole cents or nothing', () => {
  const property = fc.property(anyAmount, anyQuestion, (amount, question) => {
    for (const cents of [parseDecimal(amount), parseTypedMoney(amount), ...readAmounts(question)]) {
      expect(cents === null || Number.isSafeInteger(cents)).toBe(true);
    }
  });
  fc.assert(property, { numRuns });
});

test('a period is two real days in order, or nothing', () => {
  const property = fc.property(anyQuestion, (text) => {
    const period = readPeriod(text, PERSON.today);
    if (period)
      expect([isDay(period.from), isDay(period.to), period.from <= period.to]).toEqual([true, true, true]);
  });
  fc.assert(property, { numRuns });
});

test('any question, after any other, is read as some call', () => {
  const property = fc.property(anyQuestion, anyQuestion, (question, next) => {
    const earlier = [{ question, calls: interpret(question, PERSON).calls }];
    expect(interpret(next, { ...PERSON, earlier }).calls).not.toEqual([]);
  });
  fc.assert(property, { numRuns });
});

test.each(['1 ', 'e ', 'de 1 a ', 'mil ', '9', 'a', 'quanto gastei? ', 'sem uber '])(
  'the longest question, all of %j, is read',
  (piece) => expect(interpret(piece.repeat(1000 / piece.length), PERSON).calls).not.toEqual([]),
);
