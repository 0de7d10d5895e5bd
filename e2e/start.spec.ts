import { SOL } from './support/banks.ts';
import { expect, test } from './support/fixtures.ts';
import { Phone } from './support/phone.ts';

const BALANCE = 'R$ 1.000,00';
const TOP_OF_HOME = /^(Olá, |Saldo de hoje|Receitas do mês|1 conta · |Gastos do mês)/;

/** Notes each state that the page passes through: where the texts at the top of Home are, and in what colour. */
const RECORD_STATES = `window.states = [];
new MutationObserver(() => {
  const top = [...document.querySelectorAll('#root *')]
    .filter((node) => !node.firstElementChild && ${TOP_OF_HOME}.test(node.textContent))
    .map((node) => [node.textContent, node.getBoundingClientRect().y, getComputedStyle(node).color]);
  states.push({ top, hasTabs: !!document.querySelector('[role=tab]') });
}).observe(document, { childList: true, subtree: true })`;

const HOLD_FIRST_FRAME = 'window.setTimeout = () => 0';

test.beforeEach(async ({ phone, memberWith }) => {
  await phone.open(await memberWith(SOL));
  await phone.hasStored('balanceCents');
  await phone.page.addInitScript(RECORD_STATES);
});

const statesWithHome = async ({ page }) => {
  const states = await page.evaluate('states');
  const first = states.findIndex(({ top }) => top.length > 0);
  return first < 0 ? [] : states.slice(first);
};

test('the balance is drawn before the rest of the app, in the chosen theme, and never leaves', async ({
  phone,
}) => {
  await phone.page.evaluate("localStorage.theme = 'dark'");
  await phone.page.route('**/api/**', () => {});
  await phone.page.reload();
  await expect(phone.button(/1 conta · /)).toContainText(BALANCE);

  const states = await statesWithHome(phone);
  expect([states[0].hasTabs, states.at(-1).hasTabs]).toEqual([false, true]);
  expect(states[0].top).toHaveLength(5);
  for (const { top } of states) expect(top).toEqual(states.at(-1).top);
});

for (const width of [320, 390]) {
  test(`at ${width} points, Home takes over without moving the first frame's card`, async ({ phone }) => {
    const { page } = phone;
    const boxes = async () => {
      await phone.sees(BALANCE);
      await page.evaluate('document.fonts.ready');
      return Promise.all(
        [BALANCE, 'Somente leitura', 'Gastos do mês'].map((text) => phone.text(text).first().boundingBox()),
      );
    };
    await page.setViewportSize({ width, height: 844 });
    await phone.button('Como calculamos').waitFor();
    const onHome = await boxes();

    await page.addInitScript(HOLD_FIRST_FRAME);
    await page.reload();
    expect(await boxes()).toEqual(onHome);
    await expect(page.getByRole('button')).toHaveCount(0);
  });
}

test('a background tab, which gets no frames, still starts and follows a sign-out', async ({ phone }) => {
  const background = new Phone(await phone.page.context().newPage());
  await background.page.addInitScript('window.requestAnimationFrame = () => 0');
  await background.page.goto('/');
  await background.sees('Como calculamos');
  await phone.signOut();
  await background.sees('Tenho um convite');
  await expect(background.page.getByText(BALANCE)).toHaveCount(0);
});

test("in a later month, the first frame does not pass the saved figures off as today's", async ({
  phone,
  devices,
}) => {
  await phone.page.goto('/metadata.json');
  await devices.setNow('2026-07-02T09:00:00-03:00');
  await phone.page.addInitScript(HOLD_FIRST_FRAME);
  await phone.page.goto('/');
  for (const text of ['2 de julho', 'Saldo em 18 jun', 'Atualizado 18 jun', 'Gastos de junho'])
    await phone.sees(text);
});

test("a revoked bank's figures leave the first frame without waiting for a new Home", async ({ phone }) => {
  await phone.page.goto('/conexoes');
  await phone.page.route('**/api/home', () => {});
  await phone.tap('Revogar');
  await phone.confirm('Revogar');
  await expect.poll(phone.stored).not.toContain('bank-data\\",\\"home');
  await phone.page.goto('/');
  await phone.sees('Carregando…');
  const texts = (await statesWithHome(phone)).flatMap(({ top }) => top.map(([text]) => text));
  expect(new Set(texts)).toEqual(new Set(['Olá, Ana']));
});

test('another address, or a visit after signing out, never shows Home', async ({ phone }) => {
  await phone.page.goto('/chat');
  await expect(phone.field('Sua pergunta')).toBeVisible();
  expect(await statesWithHome(phone)).toEqual([]);

  await phone.page.goto('/retorno');
  await phone.sees('Continue no app');
  expect(await statesWithHome(phone)).toEqual([]);

  await phone.page.evaluate('delete localStorage.session');
  await phone.page.goto('/');
  await phone.sees('Tenho um convite');
  expect(await statesWithHome(phone)).toEqual([]);
});

test('a screen whose code fails to arrive can be tried again', async ({ phone }) => {
  await phone.page.route('**/laterScreens-*.js', (route) => route.abort());
  await phone.page.reload();
  await phone.openTab('Chat');
  await phone.sees('Não foi possível carregar');
  await phone.page.unrouteAll();
  await phone.tap('Tentar novamente');
  await expect(phone.field('Sua pergunta')).toBeVisible();
});

test('after a start on another tab, Home and its chart open with the connection gone', async ({ phone }) => {
  const { page } = phone;
  await page.goto('/metadata.json');
  const chart = page.waitForResponse('**/BalanceCurve-*.js');
  await page.goto('/ajustes');
  await (await chart).finished();
  await page.route('**', (route) => route.abort());
  await phone.openTab('Início');
  await expect(page.getByRole('img', { name: 'Gráfico do saldo diário' })).toBeVisible();
});
