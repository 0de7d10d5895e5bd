import { addDays, daysBetween, isDay, weekdayOf } from '@pfa/core/calendar';
import { formatMoney } from '@pfa/core/money';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readAmounts, readPeriod } from './index.ts';

const SEEDED = { seed: 20260618, numRuns: 200 };
const THURSDAY = '2026-06-18';
const MONTHS =
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro'.split(' ');
const WEEKDAYS = 'segunda terça quarta quinta sexta sábado domingo'.split(' ');

const UNITS =
  `_ um dois três quatro cinco seis sete oito nove dez onze doze treze catorze quinze dezesseis dezessete dezoito
  dezenove`.split(/\s+/);
const TENS = '_ _ vinte trinta quarenta cinquenta sessenta setenta oitenta noventa'.split(' ');
const HUNDREDS =
  '_ cento duzentos trezentos quatrocentos quinhentos seiscentos setecentos oitocentos novecentos'.split(' ');

function dictate(number) {
  const and = (head, rest) => (rest ? `${head} e ${dictate(rest)}` : head);
  if (number >= 1000)
    return and(number < 2000 ? 'mil' : `${dictate(Math.floor(number / 1000))} mil`, number % 1000);
  if (number >= 100) return number === 100 ? 'cem' : and(HUNDREDS[Math.floor(number / 100)], number % 100);
  return number >= 20 ? and(TENS[Math.floor(number / 10)], number % 10) : UNITS[number];
}

const anyDay = fc.integer({ min: 0, max: 3650 }).map((offset) => addDays('2024-01-01', offset));
const holdsFor = (...parts) => fc.assert(fc.property(...parts), SEEDED);

describe('periods', () => {
  test.each([
    ['semana retrasada', '2026-06-01', '2026-06-07'],
    ['fim de semana passado', '2026-06-13', '2026-06-14'],
    ['terça da semana passada', '2026-06-09', '2026-06-09'],
    ['quinta passada', '2026-06-11', '2026-06-11'],
    ['quinzena passada', '2026-06-01', '2026-06-15'],
    ['última semana de fevereiro', '2026-02-22', '2026-02-28'],
    ['trimestre passado', '2026-01-01', '2026-03-31'],
    ['segundo semestre', '2025-07-01', '2025-12-31'],
    ['de novembro a fevereiro', '2025-11-01', '2026-02-28'],
    ['de 25 de maio até o dia 5', '2026-05-25', '2026-06-05'],
    ['antes do dia 10', '2026-06-01', '2026-06-09'],
    ['depois do dia 10', '2026-06-11', '2026-06-18'],
    ['dia 25', '2026-05-25', '2026-05-25'],
    ['05/2025', '2025-05-01', '2025-05-31'],
    ['carnaval de 2025', '2025-03-01', '2025-03-05'],
    ['páscoa', '2026-04-05', '2026-04-05'],
    ['black friday', '2025-11-28', '2025-11-28'],
  ])('%s', (text, from, to) => {
    expect(readPeriod(text, THURSDAY)).toEqual({ from, to });
  });

  test.each(['31 de abril', '30/02', '10/13/2026', 'dia 0', 'R$ 2.026', 'bom dia'])(
    '%s is no period',
    (text) => {
      expect(readPeriod(text, THURSDAY)).toBeNull();
    },
  );

  test('a date is the same typed, written out or dictated', () => {
    holdsFor(anyDay, anyDay, (day, today) => {
      const [year, month, date] = day.split('-').map(Number);
      const spellings = [
        day,
        `${date}/${month}/${year}`,
        `${day.slice(8)}/${day.slice(5, 7)}/${day.slice(2, 4)}`,
        `${date} de ${MONTHS[month - 1]} de ${year}`,
        `dia ${dictate(date)} de ${MONTHS[month - 1]} de ${dictate(year)}`,
      ];
      for (const text of spellings) expect(readPeriod(text, today), text).toEqual({ from: day, to: day });
    });
  });

  test('the last N days include today', () => {
    holdsFor(anyDay, fc.integer({ min: 2, max: 400 }), (today, count) => {
      expect(readPeriod(`últimos ${dictate(count)} dias`, today)).toEqual({
        from: addDays(today, 1 - count),
        to: today,
      });
    });
  });

  test('a month or a weekday is its latest occurrence, and weeks start on Monday', () => {
    holdsFor(anyDay, fc.nat(11), fc.nat(6), (today, month, weekday) => {
      const { from, to } = readPeriod(MONTHS[month], today);
      expect(Number(from.slice(5, 7))).toBe(month + 1);
      expect([
        daysBetween(from, today) >= 0,
        daysBetween(from, today) < 366,
        addDays(to, 1).slice(8),
      ]).toEqual([true, true, '01']);
      const day = readPeriod(WEEKDAYS[weekday], today).from;
      expect([weekdayOf(day), day <= today, daysBetween(day, today) < 7]).toEqual([weekday + 1, true, true]);
      expect(readPeriod('semana passada', today).to).toBe(addDays(today, -weekdayOf(today)));
    });
  });

  test('any mix of time words gives real days in order, or nothing', () => {
    const words =
      `de do a até e entre desde dia dias mês meses ano semana quinzena trimestre passado retrasada último últimos
      primeira quarto fim começo 0 1 15 31 99 999 2025 29/02 maio fevereiro sexta ontem natal há atrás depois antes`.split(
        /\s+/,
      );
    const phrase = fc.array(fc.constantFrom(...words), { maxLength: 7 });
    fc.assert(
      fc.property(anyDay, phrase, (today, picked) => {
        const period = readPeriod(picked.join(' '), today);
        return !period || (isDay(period.from) && isDay(period.to) && period.from <= period.to);
      }),
      { ...SEEDED, numRuns: 3000 },
    );
  });
});

describe('amounts', () => {
  test.each([
    ['600 conto', [60_000]],
    ['2k', [200_000]],
    ['1,5 mil', [150_000]],
    ['dois mil e meio', [250_000]],
    ['mil duzentos e cinquenta', [125_000]],
    ['dez reais e cinquenta centavos', [1_050]],
    ['R$ 1.500 em 10x', [150_000, 1_000]],
    ['entre dez e vinte', [1_000, 2_000]],
    ['um tênis', []],
  ])('%s', (text, cents) => {
    expect(readAmounts(text)).toEqual(cents);
  });

  test('an amount is the same formatted or dictated', () => {
    holdsFor(fc.integer({ min: 2, max: 999_999 }), fc.integer({ min: 2, max: 99 }), (reais, centavos) => {
      const cents = reais * 100 + centavos;
      expect(readAmounts(`posso gastar ${formatMoney(cents)}?`)).toEqual([cents]);
      expect(readAmounts(`${dictate(reais)} reais e ${dictate(centavos)} centavos`)).toEqual([cents]);
    });
  });
});
