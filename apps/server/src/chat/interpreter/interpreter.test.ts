import { foldText } from '@pfa/core/text';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toolCall } from '../calls.ts';
import { interpret, readMentions } from './index.ts';
import { notationOf } from './questions/notation.ts';
import { PERSON } from './questions/person.ts';
import { play, SET_NAMES } from './questions/sets.ts';

const SEEDED = { seed: 20260618, numRuns: 200 };
const read = (question: string, context = {}) =>
  notationOf(interpret(question, { ...PERSON, ...context }), PERSON.today);

const questions = SET_NAMES.flatMap((name) => play(name).map(({ question }) => question));
const words = [...new Set(questions.flatMap((question) => question.split(' ')))];

describe('question sets', () => {
  test.each(SET_NAMES)('%s is read as labelled', (name) => {
    expect(play(name).filter(({ verdict }) => verdict !== 'right')).toEqual([]);
  });

  test('a whole question takes nothing from the one before it', () => {
    const outcomes = play('00-development.txt', { inOneThread: true });
    expect(outcomes.filter(({ verdict }) => verdict !== 'right')).toEqual([]);
  });
});

describe('a word that might be a filter is never ignored', () => {
  const UNKNOWN_PURCHASES =
    `cerveja vinho chope cigarro doce salgado bolo pizza carne fralda presente flores festa reforma sofá celular
    carro moto pneu multa praia mesada trabalho negócio loja filho mãe gata besteira dívida contas tempo aplicativo sistema beleza
    caixa sal cera som peça diversos Vera Marcos Júlio`.split(/\s+/);

  test('nor corrected into another word', () => {
    expect(UNKNOWN_PURCHASES.filter((word) => read(`quanto gastei com ${word} em maio?`) !== '?')).toEqual(
      [],
    );
  });

  test('whatever an unknown name is, and wherever it stands', () => {
    const name = fc.stringMatching(/^zq[bcdfg][aeiou][bcdfg]{2}a$/);
    const frame = fc.constantFrom(
      'quanto gastei no # em maio',
      'quanto gastei com uber e #',
      'gastos # maio',
      'quanto foi o # ontem',
      'quanto gastei sem #',
      'quantas vezes fui na #',
      'qual o saldo do #',
      'fatura do cartão #',
      'qual foi o último # da amazon',
      'orçamento de #',
    );
    fc.assert(
      fc.property(
        name,
        frame,
        (word, question) => !interpret(question.replace('#', word), PERSON).understood,
      ),
      SEEDED,
    );
  });

  test("the user's own merchants are found only once their names are given", () => {
    expect(read('quanto deixei no bar do zeca?', { merchants: [] })).toBe('?');
    expect(read('quanto deixei no bar do zeca?')).toBe('total Bar_do_Zeca');
  });

  test('a bank or a card may bear an everyday name', () => {
    const accounts = [
      { id: 'nu', type: 'credit', name: 'Ultravioleta', institutionName: 'Nubank' },
      { id: 'bb', type: 'checking', name: 'Conta corrente', institutionName: 'Banco do Brasil' },
      { id: 'loja', type: 'credit', name: 'Cartão Carrefour', institutionName: 'Banco CSF' },
    ];
    expect(read('fatura do roxinho', { accounts })).toBe('bill @nu');
    expect(read('quanto tenho no BB?', { accounts })).toBe('balance @bb');
    expect(read('quanto gastei no cartão Carrefour?', { accounts })).toBe('total @loja');
    expect(read('quanto gastei no Carrefour?', { accounts })).toBe('total Carrefour');
    expect(read('quanto tenho no Itaú?', { accounts })).toBe('?');
  });

  test('mentions list what a text names, for checking a model', () => {
    expect(readMentions('Uber no Gold em maio, sem aluguel, com bugiganga', PERSON)).toEqual({
      periods: [{ from: '2026-05-01', to: '2026-05-31' }],
      include: { merchants: ['Uber'] },
      exclude: { kinds: ['rent'] },
      accountIds: ['gold'],
      unknownWords: ['bugiganga'],
    });
  });
});

describe('any text', () => {
  const salad = fc.array(fc.constantFrom(...words), { maxLength: 30 }).map((picked) => picked.join(' '));
  const anyText = fc.oneof(
    salad,
    salad,
    fc.string({ unit: 'binary', maxLength: 1000 }),
    fc.string({ maxLength: 1000 }),
  );

  test('gives valid calls, alone or after any question', () => {
    const person = {
      ...PERSON,
      accounts: PERSON.accounts.map((account) => ({ ...account, id: crypto.randomUUID() })),
    };
    fc.assert(
      fc.property(anyText, fc.constantFrom(...questions), (text, question) => {
        const earlier = [{ question, calls: interpret(question, person).calls }];
        for (const { calls } of [interpret(text, person), interpret(text, { ...person, earlier })]) {
          expect(calls.length).toBeGreaterThan(0);
          for (const call of calls) expect(toolCall.parse(call)).toEqual(call);
        }
      }),
      SEEDED,
    );
  });

  test('reads the same whatever its case, accents and spacing', () => {
    fc.assert(
      fc.property(fc.constantFrom(...questions.filter((text) => !/[ºª]/.test(text))), (question) => {
        const variants = [
          question.toUpperCase(),
          foldText(question),
          question.normalize('NFD'),
          `  ${question.replaceAll(' ', ' \n\t')} `,
        ];
        expect(variants.map((variant) => read(variant))).toEqual(variants.map(() => read(question)));
      }),
      SEEDED,
    );
  });
});

test('a long word is never cut in the middle of a character', () => {
  for (const lead of ['', 'x'])
    for (const question of ['quanto gastei com #', 'quanto gastei # em maio?', 'qual a fatura do #?']) {
      const { calls } = interpret(question.replace('#', lead + '𠀀'.repeat(70)), PERSON);
      expect(JSON.stringify(calls)).not.toMatch(/\\ud/);
    }
});
