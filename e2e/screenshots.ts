import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_CPF } from '@pfa/stand-in-bank';
import { chromium, type Browser } from '@playwright/test';
import { webBuildFolder } from '../apps/server/src/paths.ts';
import { startWorld, type World } from '../apps/server/src/testing/world.ts';
import { buildWebIfOutdated } from '../scripts/webBuild.ts';
import { launchOptions, PHONE } from './support/chromium.ts';
import { Phone } from './support/phone.ts';

const FOLDER = join(import.meta.dirname, '../docs/images');

async function photograph(browser: Browser, world: World) {
  const member = await world.signUp(DEMO_CPF);
  for (const bank of ['aurora', 'ipe']) await member.link(bank);
  const page = await browser.newPage({ ...PHONE, baseURL: world.url, deviceScaleFactor: 1.5 });
  await page.clock.setSystemTime(world.services.now());
  const phone = new Phone(page);
  async function shoot(name: string) {
    await page.evaluate('document.activeElement.blur(), document.fonts.ready.then(() => {})');
    await page.screenshot({ path: join(FOLDER, `${name}.png`) });
  }

  await phone.open(member);
  await page.getByRole('img', { name: 'Gráfico do saldo diário' }).getByText('hoje').waitFor();
  await page.waitForLoadState('networkidle');
  await shoot('home');

  await phone.tap('Como calculamos');
  await phone.heading('A conta, item por item').evaluate((title) => {
    title.style.scrollMarginTop = '32px';
    title.scrollIntoView();
  });
  await shoot('projection');

  await member.post('/chat', { text: 'Gastei mais com restaurantes do que no mês passado?' });
  await phone.open(member, '/chat');
  await phone.group('Próximas perguntas').waitFor();
  await page.waitForLoadState('networkidle');
  await shoot('chat');
}

const options = launchOptions();
buildWebIfOutdated();
mkdirSync(FOLDER, { recursive: true });
const world = await startWorld({ demo: true, settings: { webDir: webBuildFolder, demo: { cpf: DEMO_CPF } } });
const browser = await chromium.launch(options);
await photograph(browser, world).finally(() => browser.close().then(world.close));
console.log(`Wrote home.png, projection.png and chat.png to ${FOLDER}`);
