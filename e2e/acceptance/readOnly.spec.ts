import { decodeJwt } from 'jose';
import reviewed from '../../apps/server/src/read-only/reviewed.json' with { type: 'json' };
import { AURORA, IPE } from '../support/banks.ts';
import { expect, test } from '../support/fixtures.ts';
import { setJuneLimits } from '../support/member.ts';
import { declaredScreens, walkMoney, walkSettings, walkSignedOut } from '../support/walk.ts';

const PAYING =
  /^(pagar|pague|transferir|transfira|quitar|parcelar|antecipar|agendar|investir|resgatar|sacar|depositar|pix$|(fazer|enviar|gerar|copiar|confirmar|ler) .*(pix|ted\b|boleto|pagamento|transferência|dinheiro|código de barras|qr))/i;
const BOLETO_LINE = /(\d[. -]?){44,48}/;
const PIX_CODE = /br\.gov\.bcb\.pix|\b000201\d/i;
const ADDRESS = /\b[a-z]+:\/\/\S+|\bwww\.\S+/i;

/** Whatever on the page could start or carry a payment. The app has no reason to show any link. */
async function waysToPay(page) {
  const controls = await page
    .locator('button, input[type=submit], [role=button], [role=tab], [role=switch], [role=menuitem]')
    .evaluateAll((all) =>
      all.flatMap((control) => [control.ariaLabel ?? '', ...control.innerText.split('\n')]),
    );
  const links = await page
    .locator('a[href], [role=link], iframe')
    .evaluateAll((all) => all.map((link) => link.outerHTML));
  const text = await page.locator('body').innerText();
  return [
    ...controls.filter((words) => PAYING.test(words.trim())),
    ...links,
    ...[BOLETO_LINE, PIX_CODE, ADDRESS].flatMap((pattern) => pattern.exec(text)?.[0] ?? []),
  ];
}

function unreviewed(calls, list) {
  const patterns = list.map((entry) => new RegExp(`^${entry.replace(/(?<=\/):\w+|\{id\}/g, '[^/]+')}$`));
  return calls.filter((call) => !patterns.some((pattern) => pattern.test(call)));
}

function scopesIn({ requestBody: body }) {
  const signed = body?.request && decodeJwt(body.request);
  return [body?.scope, signed?.scope].flatMap((scope) => scope?.split(' ') ?? []);
}

test('check 12: no screen offers a payment, and only read access reaches the bank', async ({
  phone,
  world,
  watch,
  serve,
  memberWith,
}) => {
  const exchanges = [];
  const stopObserving = world.bank.observe((exchange) => exchanges.push(exchange));
  const ana = await memberWith(IPE);
  await serve(ana, AURORA);
  await setJuneLimits(ana, { restaurantes: 50_000 });

  const walked = new Set();
  async function inspect(stop) {
    walked.add(stop.split(':')[0]);
    expect.soft(await waysToPay(phone.page), stop).toEqual([]);
  }
  await walkSignedOut(phone, await world.invite(), inspect);
  await phone.open(ana, '/conectar');
  await phone.tap(/^Banco Aurora/);
  await phone.answerAtBank('Continuar para o banco', 'Autorizar');
  await expect(phone.button(/^Aurora Gold/)).toBeVisible();
  await walkMoney(phone, inspect);
  await walkSettings(phone, inspect);
  stopObserving();
  expect([...walked].sort(), 'every screen of the navigator is on the walk').toEqual(declaredScreens());

  const appCalls = watch.requests
    .filter((request) => request.url().startsWith(world.url))
    .map((request) => `${request.method()} ${new URL(request.url()).pathname}`.replace(/^HEAD/, 'GET'))
    .filter((call) => !/^GET (?!\/api\/)/.test(call));
  expect(appCalls).toContain('POST /api/consents');
  expect(unreviewed(appCalls, reviewed.routes)).toEqual([]);

  const bankCalls = exchanges.flatMap(({ method, url }) =>
    (/\/open-banking\/.*/.exec(url.pathname) ?? []).map((path) => `${method} ${path}`),
  );
  expect(unreviewed(bankCalls, reviewed.bankCalls)).toEqual([]);
  const permissions = exchanges.flatMap(({ requestBody }) => requestBody?.data?.permissions ?? []);
  expect(new Set(permissions)).toEqual(new Set(reviewed.permissions));
  expect(permissions.filter((permission) => !permission.endsWith('_READ'))).toEqual([]);
  const scopes = exchanges.filter(({ url }) => url.pathname.startsWith('/banks/')).flatMap(scopesIn);
  expect(scopes).toContain('accounts');
  expect(unreviewed(scopes, reviewed.oauthScopes)).toEqual([]);
});

test('planted ways to pay, routes and scopes are noticed', async ({ phone }) => {
  const planted = [
    '<button>Pagar fatura</button>',
    '<div role="button" aria-label="Copiar código Pix"></div>',
    '<p>23793.38128 60000.000003 00000.000400 1 84340000010000</p>',
    '<p>00020126360014br.gov.bcb.pix0114</p>',
    '<a href="/fatura">Fatura</a>',
  ];
  for (const html of planted) {
    await phone.page.setContent(html);
    expect(await waysToPay(phone.page), html).toHaveLength(1);
  }
  expect(unreviewed(['POST /api/pix', 'POST /api/consents/1/pay'], reviewed.routes)).toHaveLength(2);
  expect(unreviewed(['payments', 'consent:urn:1'], reviewed.oauthScopes)).toEqual(['payments']);
});
