import { expect, test } from './support/fixtures.ts';

test('a planted page error, CSP violation and request to another origin would each fail a test', async ({
  phone,
  watch,
  world,
}) => {
  await phone.page.goto('/');
  await phone.page.evaluate(() => {
    reportError(new Error('planted'));
    document.head.append(Object.assign(document.createElement('script'), { text: 'void 0' }));
  });
  await expect.poll(() => watch.problems).toContain('Page error: planted');
  await expect.poll(() => watch.problems.join()).toContain('CSP violation: script-src');

  // This test's own server, under a name that the app never uses.
  const alias = world.url.replace('localhost', '127.0.0.1');
  await phone.page.goto(`${alias}/metadata.json`);
  await phone.page.close();
  expect(watch.problems.splice(0)).toContain(`Request to ${alias}`);
});
