import { expect, type Locator, type Page } from '@playwright/test';
import type { Member } from '../../apps/server/src/testing/member.ts';

type Words = string | RegExp;
type Tab = 'Início' | 'Transações' | 'Chat' | 'Orçamento' | 'Ajustes';

const API = '**/api/**';

/** The app on one device. Screens that lie under the open one stay in the page, and are never matched. */
export class Phone {
  constructor(readonly page: Page) {}

  button = (name: Words, within: Page | Locator = this.page) =>
    within.getByRole('button', { name, exact: true });
  heading = (name: Words) => this.page.getByRole('heading', { name, exact: true });
  group = (name: Words) => this.page.getByRole('group', { name, exact: true });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  picker = (name: string) => this.page.getByRole('combobox', { name, exact: true });
  text = (words: Words) =>
    this.page.getByText(words).and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  /** The card that has this heading and holds that text. */
  card = (heading: Words, words: Words) =>
    this.page
      .locator('div')
      .filter({ has: this.heading(heading), hasText: words })
      .last();

  tap = (name: Words) => this.button(name).click();
  confirm = (name: string) => this.button(name, this.page.getByRole('dialog')).click();
  openTab = (name: Tab) => this.page.getByRole('tab', { name }).click();
  sees = (words: Words) => expect(this.text(words).first()).toBeVisible();

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  /** Starts the app, with this member's session already on the device. */
  async open({ token, user }: Member, path = '/') {
    // Any file of our origin gives access to its storage without starting the app.
    await this.page.goto('/metadata.json');
    await this.page.evaluate(`localStorage.session = ${JSON.stringify(JSON.stringify({ token, user }))}`);
    await this.page.goto(path);
  }

  /** From Welcome. */
  async signIn(email: string, password: string) {
    await this.tap('Entrar');
    await this.fill({ 'E-mail': email, Senha: password });
    await this.tap('Entrar');
  }

  async signOut() {
    await this.openTab('Ajustes');
    await this.tap('Sair');
    await this.confirm('Sair');
    await expect(this.button('Tenho um convite')).toBeVisible();
  }

  async ask(question: string) {
    await this.fill({ 'Sua pergunta': question });
    await this.tap('Enviar');
  }

  /** Taps the button that opens the bank's window, and answers there. */
  async answerAtBank(opener: string, answer: 'Autorizar' | 'Recusar') {
    const [bank] = await Promise.all([this.page.context().waitForEvent('page'), this.tap(opener)]);
    await this.button(answer, bank).waitFor();
    await this.sees('Conclua na página do banco');
    await Promise.all([bank.waitForEvent('close'), this.button(answer, bank).click({ noWaitAfter: true })]);
  }

  /** The page itself is still served, as an installed app would still start. */
  cutOffServer = () => this.page.route(API, (route) => route.abort());
  restoreServer = () => this.page.unroute(API);

  /** The server carries the call out, but the app never hears of it. */
  async loseNextReply(method: string, url: string) {
    let isLost = false;
    await this.page.route(url, async (route) => {
      if (isLost || route.request().method() !== method) return route.fallback();
      isLost = true;
      await route.fetch();
      await route.abort();
    });
  }

  /** All that the app keeps on the device. */
  stored = () => this.page.evaluate<string>('JSON.stringify(localStorage)');

  async hasStored(...pieces: string[]) {
    for (const piece of pieces) await expect.poll(this.stored).toContain(piece);
  }
}
