import { expect, onTestFinished, test } from 'vitest';
import { clientOf, eventually } from '../../apps/server/src/testing/client.ts';
import { signUpMember } from '../support/members.ts';
import { openSite } from '../support/site.ts';

test('demos run side by side, print their mail, and keep users, links and data across a restart', async () => {
  const site = await openSite();
  onTestFinished(() => site.close());
  async function startDemo(dataDir) {
    const demo = site.run(['demo', '--port', '0', '--data-dir', dataDir, '--web-dir', 'web']);
    const port = await demo.printed(/(?<=http:\/\/localhost:)\d+/);
    return { ...demo, origin: `http://127.0.0.1:${port}` };
  }
  const inviteOf = (demo) => demo.printed(/(?<=Convite: )\w+/);

  const [first, other] = await Promise.all([startDemo('first'), startDemo('other')]);
  const member = await signUpMember(first.origin, await inviteOf(first), site.bank);
  const linked = await member.link('aurora');
  expect(linked.status).toBe('active');
  await first.printed(/Confirme seu e-mail/);
  const [row] = await member.transactions();
  expect((await clientOf(other.origin, member.token).call('GET', '/account')).status).toBe(401);
  expect(await Promise.all([first.end('SIGINT'), other.end('SIGINT')])).toEqual([0, 0]);

  const again = await startDemo('first');
  const returning = clientOf(again.origin, member.token);
  expect(await returning.get(`/transactions/${row.id}`)).toMatchObject({ amountCents: row.amountCents });
  expect(await returning.post('/sync')).toMatchObject({ status: 'started' });
  const synced = await eventually('the sync', async () =>
    (await returning.get('/consents')).consents.find(
      ({ lastSyncAt, lastSyncError, status }) =>
        lastSyncAt > linked.lastSyncAt || lastSyncError || status !== 'active',
    ),
  );
  expect(synced, again.output()).toMatchObject({ id: linked.id, status: 'active', lastSyncError: null });
  expect(again.output()).not.toContain('Convite:');
});
