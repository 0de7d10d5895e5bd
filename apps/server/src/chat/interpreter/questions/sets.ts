import { readFileSync, readdirSync } from 'node:fs';
import type { Turn } from '../../calls.ts';
import { interpret } from '../index.ts';
import { notationOf } from './notation.ts';
import { PERSON } from './person.ts';

export interface Outcome {
  question: string;
  expected: string;
  got: string;
  verdict: 'right' | 'declined' | 'wrong';
}

const FOLDER = new URL('./', import.meta.url);
const GIVES_NO_ANSWER = /^(\?|refusal|not-in-data|read-only)/;

export const SET_NAMES = readdirSync(FOLDER).filter((name) => name.endsWith('.txt'));

function verdictOf(expected: string, got: string): Outcome['verdict'] {
  const declines = GIVES_NO_ANSWER.test(got);
  const accepts = (choice: string) => (choice === 'no' ? declines && got !== 'read-only' : choice === got);
  if (expected.split(' | ').some(accepts)) return 'right';
  return declines ? 'declined' : 'wrong';
}

/**
 * Asks every question of a set. A line is `question => reading`, with "|" between readings that are all right and
 * "no" for any reply that gives no figure. A question that starts with ">" follows up the one before it.
 */
export function play(setName: string, { inOneThread = false } = {}): Outcome[] {
  const lines = readFileSync(new URL(setName, FOLDER), 'utf8').split('\n');
  let earlier: Turn[] = [];
  return lines
    .filter((line) => line.includes(' => ') && !line.startsWith('#'))
    .map((line) => {
      const [asked = '', expected = ''] = line.split(' => ');
      const question = asked.replace(/^> /, '');
      if (question === asked && !inOneThread) earlier = [];
      const reading = interpret(question, { ...PERSON, earlier });
      earlier = [...earlier, { question, calls: reading.calls }];
      const got = notationOf(reading, PERSON.today);
      return { question, expected, got, verdict: verdictOf(expected, got) };
    });
}
