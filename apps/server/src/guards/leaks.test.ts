import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createLogger } from '../log.ts';
import { eventually } from '../testing/client.ts';
import { bankWithStatement } from '../testing/statement.ts';
import { contentsOf } from '../testing/tables.ts';
import { startWorld } from '../testing/world.ts';
import { after, DAY_MS } from '../time.ts';

const CPF = '52998224725';
const DESCRIPTION = 'ZARABATANA QUIXOTE';
const ROW = ['2026-06-17', DESCRIPTION, -7_654_321];
const MARKERS = [
  /529\D?982\D?247\D?25/,
  /zarabatana/i,
  /(?<![\w.-])(76\.?543[.,]?21|98\.?765[.,]?43|13\.?579[.,]?24)(?![\w-])/,
];

let world, model, ana;
const seen = { log: [], errors: [], model: [] };
const secrets = new Set();

/** A model server that quotes each request back in an error, as some do. */
async function complain(request, response) {
  seen.model.push(await text(request));
  response.writeHead(400).end(JSON.stringify({ error: { message: seen.model.at(-1) } }));
}

function collectSecrets({ requestBody: asked, responseBody: given }) {
  const { access_token, refresh_token, id_token, registration_access_token } = given ?? {};
  const found = [access_token, refresh_token, id_token, registration_access_token, asked?.code_verifier];
  for (const secret of found) if (secret) secrets.add(secret);
}

beforeAll(async () => {
  model = createServer(complain).listen(0, '127.0.0.1');
  await once(model, 'listening');
  const url = `http://127.0.0.1:${model.address().port}/v1`;
  for (const level of ['log', 'warn', 'error']) {
    vi.spyOn(console, level).mockImplementation((...parts) => void seen.log.push(parts.join()));
  }
  world = await startWorld({
    settings: { model: { url, name: 'scripted' }, rateLimits: true },
    log: createLogger('trace', { write: (line) => seen.log.push(line) }),
  });
  world.bank.observe(collectSecrets);
  ana = await world.signUp(CPF);
  secrets.add(ana.token).add(ana.password);
});
afterAll(() => world.close().finally(() => model.close()));

async function failing(status, ...request) {
  const reply = await ana.call(...request);
  expect(reply.status, request[1]).toBe(status);
  seen.errors.push(JSON.stringify([reply.body, [...reply.headers]]));
}

const nextDay = () => world.setNow(after(world.services.now(), DAY_MS));

async function linkThroughFaults() {
  const link = { institutionId: 'sol', scopes: ['accounts'], cpf: CPF };
  world.bank.serve(CPF, bankWithStatement('sol', 9_876_543, [ROW]));
  await failing(400, 'POST', '/consents', { ...link, cpf: `${CPF}0` });
  await failing(400, 'POST', '/consents', { ...link, scopes: [DESCRIPTION] });
  const { consent, redirectUrl } = await ana.post('/consents', link);
  const fragment = await world.bank.decide(redirectUrl, 'approve');
  await failing(400, 'POST', `/consents/${consent.id}/callback`, { fragment: `state=${CPF}` });
  await ana.post(`/consents/${consent.id}/callback`, { fragment: fragment.replace('code=', `code=${CPF}`) });
  await ana.link('sol');
  for (const kind of ['malformed', 'cut-off', 'unreadable-row', 'paging-loop']) {
    const stop = world.bank.misbehave('sol', { kind, path: /transactions/ });
    nextDay();
    await world.sync(ana).finally(stop);
  }
}

async function useAndMisuse() {
  expect(await ana.transactions({ q: DESCRIPTION })).toHaveLength(1);
  await failing(400, 'GET', `/transactions/${DESCRIPTION}`);
  await failing(400, 'GET', `/transactions?selection=${DESCRIPTION}&access_token=${ana.token}`);
  await failing(404, 'GET', `/${CPF}`);
  await failing(401, 'GET', '/home', undefined, { authorization: `Bearer ${ana.token}.` });
  await failing(401, 'POST', '/auth/signin', { email: ana.user.email, password: `${ana.password}.` });
  const headers = { 'content-type': 'application/json' };
  const broken = await fetch(`${world.url}/api/auth/signin`, { method: 'POST', headers, body: `{${CPF}` });
  seen.errors.push(await broken.text());
}

async function chat() {
  for (const question of ['qual foi meu maior gasto?', 'qual o meu saldo?', 'quanto gastei no quixote?']) {
    expect(JSON.stringify(await ana.post('/chat', { text: question }))).toMatch(MARKERS[2]);
  }
  for (const cpf of [CPF, '529.982.247-25', '529 982 247 25', `cpf${CPF}`]) {
    await ana.post('/chat', { text: `quanto gastei com manguaça? ${cpf}` });
  }
  expect(seen.model.length).toBeGreaterThan(0);
}

/** The database's own errors quote the row, and the driver's quote the statement's values. */
async function breakTheDatabase() {
  for (const table of ['budget_lines', 'category_rules', 'transactions']) {
    await world.services.unscoped.execute(sql.raw(`alter table ${table} add check (false) not valid`));
  }
  await failing(500, 'PUT', '/budgets/2026-06', { lines: [{ categoryId: 'lazer', limitCents: 1_357_924 }] });
  await failing(500, 'POST', '/category-rules', { matchText: DESCRIPTION, categoryId: 'lazer' });
  world.bank.serve(CPF, bankWithStatement('sol', 9_876_543, [ROW, ['2026-06-21', DESCRIPTION, -7_654_321]]));
  nextDay();
  await ana.post('/sync');
  await eventually('the sync to fail', async () => seen.log.some((line) => line.includes('job failed')));
}

test('no CPF, token, amount or description reaches a log, a job, an error or the model', async () => {
  await linkThroughFaults();
  await useAndMisuse();
  await chat();
  await breakTheDatabase();
  // The conversation is the user's own text, kept as typed.
  const stored = JSON.stringify({ ...(await contentsOf(world.services.unscoped)), chat_exchanges: [] });
  await ana.delete('/account');
  const jobs = Object.values(await contentsOf(world.services.unscoped, 'pgboss')).flat();

  expect(secrets.size).toBeGreaterThan(8);
  expect(seen.log.join()).toContain('"code":"23514"');
  expect(jobs.join()).toContain('sync-now');
  expect(MARKERS.map((marker) => marker.test(stored))).toEqual([false, true, true]);
  expect([...secrets].filter((secret) => stored.includes(secret))).toEqual([]);

  const leaks = (line) =>
    MARKERS.some((marker) => marker.test(line)) || [...secrets].some((secret) => line.includes(secret));
  for (const [place, lines] of Object.entries({ ...seen, jobs }))
    expect(lines.filter(leaks), place).toEqual([]);
});

test("the job queue's plain copy of an error is logged with its code and place, and not its message", () => {
  const lines = [];
  const { message, stack } = new Error('529.982.247-25');
  createLogger('error', { write: (line) => lines.push(line) }).error(
    { err: { code: '57P01', message, stack } },
    'failed',
  );
  expect(lines.join()).toMatch(/57P01.*leaks\.test/);
  expect(lines.join()).not.toContain(message);
});
