import type { Behaviour, Exchange, InstitutionSetup } from '@pfa/stand-in-bank';
import type { PgTable } from 'drizzle-orm/pg-core';
import { afterAll, afterEach, expect } from 'vitest';
import type { Job } from '../jobs/queue.ts';
import type { Member } from './member.ts';
import { startWorld } from './world.ts';

export const START = '2026-06-18T15:00:00-03:00';

/** One world for a file of tests about a bank's consents. Each test starts at `START`, with the bank behaving. */
export async function startScene(usual: InstitutionSetup) {
  const world = await startWorld({ now: START, demo: true });
  const undo: (() => void)[] = [];
  afterAll(() => world.close());
  afterEach(() => {
    undo.splice(0).forEach((stop) => stop());
    world.setNow(START);
    expect(world.bank.takeTripwireHits()).toEqual([]);
  });

  /** The ids of the consents that were deleted at the bank since the last customer came. */
  const revokedAtBank: string[] = [];
  world.bank.observe(({ method, url, status }) => {
    if (method === 'DELETE' && status === 204) revokedAtBank.push(url.pathname.split('/').at(-1) ?? '');
  });

  return {
    world,
    revokedAtBank,
    /** A new user with holdings at the bank, not yet linked. */
    async customer(setup = usual) {
      revokedAtBank.length = 0;
      const member = await world.signUp();
      world.bank.serve(member.cpf, setup);
      // The server does not look for new banks soon after a test has asked for an unknown one.
      await world.services.receiver.directory.reload();
      return member;
    },
    start: (member: Member, fields = {}) =>
      member.post('/consents', {
        institutionId: usual.id,
        scopes: ['accounts', 'cards', 'transactions'],
        cpf: member.cpf,
        ...fields,
      }),
    giveBack: (member: Member, id: string, fragment: string) =>
      member.call('POST', `/consents/${id}/callback`, { fragment }),
    statusesOf: async (member: Member) => (await member.consents()).map(({ status }) => status),
    rowsOf: (member: Member, table: PgTable) =>
      world.services.read(member.user.id, ({ tx }) => tx.select().from(table)),
    run: (job: Job) => job.run(world.services, {}),
    misbehave: (behaviour: Behaviour) => void undo.push(world.bank.misbehave(usual.id, behaviour)),
    record() {
      const exchanges: Exchange[] = [];
      undo.push(world.bank.observe((exchange) => exchanges.push(exchange)));
      return exchanges;
    },
  };
}
