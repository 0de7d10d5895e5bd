import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Locator } from '@playwright/test';
import type { Phone } from './phone.ts';

/** A stop is named for its screen in the navigator, with any state after a colon. */
type Stop = (name: string, landmark: Locator) => Promise<void>;

export type Inspect = (name: string) => Promise<void>;

const APP_SOURCE = join(import.meta.dirname, '../../apps/mobile/src');

/** Every screen that any navigator of the app declares. */
export function declaredScreens(): string[] {
  const names = readdirSync(APP_SOURCE, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !/\.test\.|^testing/.test(path))
    .flatMap((path) => [...readFileSync(join(APP_SOURCE, path), 'utf8').matchAll(/<\w+\.Screen\b[^>]*/g)])
    // One whose name can't be read stays as written, and so is on no walk.
    .map(([tag]) => /\bname="(\w+)"/.exec(tag)?.[1] ?? tag);
  return names.filter((name) => name !== 'Tabs').sort();
}

const stopping =
  (phone: Phone, inspect: Inspect): Stop =>
  async (name, landmark) => {
    await expect(landmark.first()).toBeVisible();
    await expect(phone.text('Carregando…')).toHaveCount(0);
    await inspect(name);
  };

/** Starts the app with no session. */
export async function walkSignedOut(phone: Phone, inviteCode: string, inspect: Inspect) {
  const { button, heading, tap, text } = phone;
  const stop = stopping(phone, inspect);
  await phone.page.goto('/retorno');
  await stop('Welcome: back from a bank', heading('Continue no app'));
  await tap('Abrir a versão web');
  await stop('Welcome', button('Tenho um convite'));
  await tap('Tenho um convite');
  await stop('Invite', heading('Seu convite'));
  await phone.fill({ 'Código do convite': inviteCode });
  await tap('Continuar');
  await tap('Criar conta');
  await stop('SignUp', phone.page.getByRole('alert'));
  await tap('Já tenho uma conta');
  await stop('SignIn', heading('Entre na sua conta'));
  await tap('Esqueci minha senha');
  await stop('PasswordReset', heading('Recuperar senha'));
  await phone.fill({ 'E-mail': 'maria.eduarda.albuquerque.vasconcelos@example.test' });
  await tap('Enviar código');
  await stop('PasswordReset: code', text('Confira seu e-mail'));
}

/** From Home, for a member with a card, a budget and something still to pay. */
export async function walkMoney(phone: Phone, inspect: Inspect) {
  const { page, button, group, heading, tap, text } = phone;
  const stop = stopping(phone, inspect);
  const chart = page.getByRole('img', { name: 'Gráfico do saldo diário' });
  await chart.tap();
  await stop('Home', text(/Saldo (previsto )?no fim do dia/));
  await tap(/\d contas? · /);
  await stop('Balances', text('Soma das contas'));
  await tap('Voltar');

  await tap('Como calculamos');
  await tap('Ver itens');
  await button(/^Ajustar /)
    .first()
    .click();
  await stop('Projection', button('Alterar valor'));
  await tap('Voltar');

  await tap('Cartões');
  await button('Outras faturas', group('Aurora Gold')).click();
  await stop('Cards', button('Ocultar outras faturas'));
  await button(/^Fatura de/)
    .first()
    .click();
  await stop('FigureRows', text('Total da fatura'));
  await tap('Voltar');
  await tap('Voltar');

  await phone.openTab('Transações');
  await stop('Transactions', heading(/, \d+ jun$/));
  await button(/R\$/).first().click();
  await stop('TransactionDetail', text(/as próximas com “/));
  await tap('Voltar');

  await phone.openTab('Orçamento');
  await stop('Budget', group('Restaurantes'));

  await phone.openTab('Chat');
  await stop('Chat: suggestions', group('Perguntas sugeridas'));
  for (const question of [
    'Quanto gastei por categoria?',
    'Quanto vou ter no fim do mês?',
    'Pague a minha fatura',
  ])
    await phone.ask(question);
  await stop('Chat', text('meu acesso é somente leitura'));
}

/** From any tab, for a member with Banco Aurora linked. */
export async function walkSettings(phone: Phone, inspect: Inspect) {
  const { page, button, group, heading, tap, text } = phone;
  const stop = stopping(phone, inspect);
  await phone.openTab('Ajustes');
  await stop('Settings', heading('Seus bancos'));

  await tap(/^Conexões/);
  await stop('Connections', group('Banco Aurora'));
  await button('Revogar', group('Banco Aurora')).click();
  await stop('Connections: revoking', page.getByRole('dialog'));
  await phone.confirm('Cancelar');
  await tap('Conectar banco');
  await stop('Connect', button(/^Banco Aurora/));
  await tap(/^Banco Aurora/);
  await stop('Connect: scopes', heading('O que poderemos ver'));
  await tap('Voltar');
  await tap('Fechar');
  await tap('Voltar');

  await tap(/^Convites/);
  await tap('Gerar convite');
  await stop('Invites', text('Vale até'));
  await tap('Voltar');

  const plainScreens = [
    ['ReadOnly', /^Somente leitura/, heading('O que lemos e quando')],
    ['Rules', /^Regras de categoria/, heading('Regras')],
    ['Profile', /^Perfil/, button('Confirmar e-mail')],
    ['Security', /^Segurança/, button('Criar chave de acesso')],
    ['Privacy', /^Privacidade/, heading('Exportar')],
  ] as const;
  for (const [name, entry, landmark] of plainScreens) {
    await tap(entry);
    await stop(name, landmark);
    await tap('Voltar');
  }

  await tap('Excluir conta');
  await stop('Settings: deleting', page.getByRole('dialog'));
  await phone.confirm('Cancelar');
}
