import type { Exchange } from '@pfa/stand-in-bank';
import { startWorld, type World } from '../../apps/server/src/testing/world.ts';
import { readOperations } from './openapi.ts';
import { report } from './report.ts';

const INSTITUTIONS = ['aurora', 'ipe', 'litoral'];

/** Links each demonstration institution, syncs on the next day, renews and revokes. */
async function playJourney(world: World): Promise<void> {
  const member = await world.signUp();
  for (const institutionId of INSTITUTIONS) await member.link(institutionId);
  world.setNow('2026-06-19T07:00:00-03:00');
  await world.sync(member);
  for (const { id } of await member.consents()) {
    const renewed = await member.renew(id);
    if (renewed.status !== 'active' || renewed.lastSyncError) throw new Error(`Consent ${id} did not sync`);
    await member.delete(`/consents/${renewed.id}`);
  }
}

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run conformance -- DIR (the folder with the official OpenAPI files)');
  process.exit(2);
}

const operations = readOperations(folder);
const exchanges: Exchange[] = [];
const world = await startWorld({ demo: true, now: '2026-06-18T15:00:00-03:00' });
world.bank.observe((exchange) => exchanges.push(exchange));
await playJourney(world).finally(() => world.close());

const { lines, passed } = report(operations, exchanges);
console.log(lines.join('\n'));
process.exitCode = passed ? 0 : 1;
