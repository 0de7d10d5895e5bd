import axe from 'axe-core';
import { AURORA, IPE, OVERSIZED } from './support/banks.ts';
import { expect, test } from './support/fixtures.ts';
import { setJuneLimits } from './support/member.ts';
import { walkMoney, walkSettings, walkSignedOut } from './support/walk.ts';

// A finding counts once it has outlasted any fade or slide.
const settled = expect.configure({ soft: true, timeout: 15_000 });

async function seriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

const withAxe = (page) => (stop) => settled.poll(() => seriousViolations(page), stop).toEqual([]);

/** Runs in the page: words and controls that leave their card or the screen, and amounts that are cut or split. */
function misfits() {
  const hasGround = (element) => getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
  function leavesItsGround(element) {
    let ground = element.parentElement;
    while (ground.parentElement && !hasGround(ground)) ground = ground.parentElement;
    const [box, room] = [element.getBoundingClientRect(), ground.getBoundingClientRect()];
    return box.left < Math.max(room.left, 0) - 1 || box.right > Math.min(room.right, innerWidth) + 1;
  }
  const isCut = (element) =>
    element.scrollWidth > element.clientWidth + 1 &&
    (getComputedStyle(element).textOverflow !== 'ellipsis' || element.textContent.includes('R$'));
  const splitsAmount = ({ childNodes }) =>
    [...childNodes].some((node) =>
      [...(node.nodeValue ?? '').matchAll(/(-\u2060?R\$\s)?[\d.]+,\d\d/g)].some(({ 0: amount, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + amount.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    );
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const report = (fault, elements) =>
    elements.map((element) => `${fault}: ${element.ariaLabel ?? element.textContent}`);
  return [
    ...(document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : []),
    ...report('sticks out', shown('[dir=auto], button, input, select').filter(leavesItsGround)),
    // A browser draws text outside a Text, even a space; a phone refuses it.
    ...report(
      'holds bare text',
      shown('#root div:not([dir]), #root button').filter(({ childNodes }) =>
        [...childNodes].some((node) => node instanceof Text),
      ),
    ),
    ...report('is cut', shown('div[dir=auto], h1').filter(isCut)),
    ...report('splits an amount', shown('div[dir=auto], span').filter(splitsAmount)),
  ];
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious violation on any screen, ${colorScheme}`, async ({
    phone,
    world,
    memberWith,
  }) => {
    const ana = await memberWith(AURORA, IPE);
    await setJuneLimits(ana, { restaurantes: 30_000, alimentacao: 90_000 });
    await phone.page.emulateMedia({ colorScheme });
    await walkSignedOut(phone, await world.invite(), withAxe(phone.page));
    await phone.open(ana);
    await walkMoney(phone, withAxe(phone.page));
    await walkSettings(phone, withAxe(phone.page));

    // Seen only if the page really is in this scheme.
    const faint = colorScheme === 'dark' ? '#333' : '#eee';
    await phone.heading('Tema').evaluate((heading, color) => (heading.style.color = color), faint);
    expect((await seriousViolations(phone.page)).join(), 'a planted fault is noticed').toContain(
      'color-contrast',
    );
  });
}

test('every screen fits 320 points, with long names and seven digits below zero', async ({
  phone,
  world,
  memberWith,
}) => {
  const ana = await memberWith(AURORA, OVERSIZED);
  const user = await ana.patch('/account', {
    displayName: 'Maximiliana-Eduarda de Albuquerque Vasconcelos Figueiredo',
  });
  await setJuneLimits(ana, { restaurantes: 100_000_000, moradia: 100_000_000 });
  await ana.post('/category-rules', {
    matchText: 'CONSTRUTORAEINCORPORADORAVALEDOPARANAPANEMA',
    categoryId: 'restaurantes',
  });
  await phone.page.setViewportSize({ width: 320, height: 568 });
  const inspect = (stop) => settled.poll(() => phone.page.evaluate(misfits), stop).toEqual([]);

  await walkSignedOut(phone, await world.invite(), inspect);
  await phone.open({ ...ana, user });
  await phone.sees('-R$ 7.649.821,09');
  await walkMoney(phone, inspect);
  await walkSettings(phone, inspect);

  await phone.heading('Tema').evaluate((heading) => (heading.style.minWidth = '400px'));
  expect(await phone.page.evaluate(misfits), 'a planted overflow is noticed').toContain('sticks out: Tema');
});

test('the keyboard never enters a tab that is out of sight', async ({ phone, memberWith }) => {
  await phone.open(await memberWith(IPE));
  await expect(phone.button('Como calculamos')).toBeVisible();
  await phone.openTab('Orçamento');
  await expect(phone.heading('Crie seu orçamento')).toBeVisible();
  for (let presses = 0; presses < 12; presses += 1) {
    await phone.page.keyboard.press('Shift+Tab');
    expect(await phone.page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
});
