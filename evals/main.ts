import { readFileSync } from 'node:fs';

const [kind = '', file] = process.argv.slice(2);
const print = (output: object) => console.log(JSON.stringify(output));

function inputs<Input>(path: string): Input[] {
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.filter((line) => line.trim()).map((line) => JSON.parse(line) as Input);
}

function printEach<Input>(path: string, evaluate: (input: Input) => object): void {
  for (const input of inputs<Input>(path)) print(evaluate(input));
}

const KINDS: Record<string, (path: string) => Promise<void>> = {
  projection: async (path) => printEach(path, (await import('./projection.ts')).projectionEval),
  categories: async (path) => printEach(path, (await import('./categories.ts')).categoriesEval),
  cases: async (path) => (await import('./cases.ts')).playCases(inputs(path), print),
};

const run = KINDS[kind];
if (run && file) {
  await run(file);
} else {
  console.error(`usage: npm run eval -- ${Object.keys(KINDS).join('|')} FILE`);
  process.exitCode = 2;
}
