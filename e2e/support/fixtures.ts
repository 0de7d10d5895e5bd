import type { InstitutionSetup } from '@pfa/stand-in-bank';
import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { Member } from '../../apps/server/src/testing/member.ts';
import { startWorld, type World } from '../../apps/server/src/testing/world.ts';
import { Phone } from './phone.ts';
import { startScriptedModel, type ScriptedModel } from './scriptedModel.ts';
import { Watch } from './watch.ts';

const NOW = '2026-06-18T15:00:00-03:00';

interface WorkerFixtures {
  model: ScriptedModel;
  world: World;
  /** Ours, and those of the consent pages that banks have announced. */
  allowedOrigins: Set<string>;
}

interface Fixtures {
  watch: Watch;
  /** Every device of the test, on the server's clock. */
  devices: { add(): Promise<Phone>; setNow(instant: string): Promise<void> };
  phone: Phone;
  /** Makes the member a customer of a bank, without linking it. */
  serve(member: Member, bank: InstitutionSetup): Promise<void>;
  /** A new member with these banks linked and synced. */
  memberWith(...banks: InstitutionSetup[]): Promise<Member>;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  model: [
    async ({}, use) => {
      const model = await startScriptedModel();
      await use(model);
      model.close();
    },
    { scope: 'worker' },
  ],

  world: [
    async ({ model }, use) => {
      const settings = { webDir: process.env.E2E_WEB_DIR, model: model.settings };
      const world = await startWorld({ now: NOW, settings });
      await use(world);
      await world.close();
    },
    { scope: 'worker' },
  ],

  allowedOrigins: [
    async ({ world }, use) => {
      const origins = new Set([world.url]);
      world.bank.observe(({ responseBody }) => {
        const page = (responseBody as { authorization_endpoint?: string } | undefined)
          ?.authorization_endpoint;
        if (page) origins.add(new URL(page).origin);
      });
      await use(origins);
    },
    { scope: 'worker', auto: true },
  ],

  watch: async ({ allowedOrigins, world }, use) => {
    const watch = new Watch(allowedOrigins);
    await use(watch);
    expect(watch.problems).toEqual([]);
    expect(world.bank.takeTripwireHits()).toEqual([]);
  },

  devices: async ({ browser, world, watch }, use) => {
    const contexts: BrowserContext[] = [];
    await use({
      async add() {
        const context = await browser.newContext({ baseURL: world.url });
        contexts.push(context);
        await watch.follow(context);
        // It runs on from there: animations would never end on a clock that stands still.
        await context.clock.setSystemTime(world.services.now());
        return new Phone(await context.newPage());
      },
      async setNow(instant) {
        world.setNow(instant);
        for (const { clock } of contexts) await clock.setSystemTime(instant);
      },
    });
    world.setNow(NOW);
    for (const context of contexts) await context.close();
  },

  phone: async ({ devices }, use) => use(await devices.add()),

  serve: ({ world }, use) =>
    use(async (member, bank) => {
      world.bank.serve(member.cpf, bank);
      await world.services.receiver.directory.reload();
    }),

  memberWith: ({ world, serve }, use) =>
    use(async (...banks) => {
      const member = await world.signUp();
      for (const bank of banks) {
        await serve(member, bank);
        expect(await member.link(bank.id)).toMatchObject({ status: 'active', lastSyncError: null });
      }
      return member;
    }),
});

export { expect };
