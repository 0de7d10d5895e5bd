import { formatDate, saoPauloDay } from '@pfa/core/calendar';
import type { Consent, Resource } from '../consents.ts';
import { wholeGroupsIn } from '../permissions.ts';

const ACCOUNT_NAMES: Record<string, string> = {
  CONTA_DEPOSITO_A_VISTA: 'Conta corrente',
  CONTA_POUPANCA: 'Poupança',
  CONTA_PAGAMENTO_PRE_PAGA: 'Conta de pagamento',
};

const STYLE = `
:root { color-scheme: light dark; --ink: #1b2430; --soft: #525e6c; --line: #d5dae1;
  --paper: #fff; --ground: #f3f5f7; --brand: #0b6158; --on-brand: #fff; }
@media (prefers-color-scheme: dark) { :root { --ink: #eef1f4; --soft: #aab4c0; --line: #39424e;
  --paper: #1c222a; --ground: #12161b; --brand: #6fd6c8; --on-brand: #06302b; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--ground); color: var(--ink); font: 16px/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
.demo { margin: 0; padding: 8px 16px; background: #ffe9a8; color: #4a3700; font-size: 14px; text-align: center; }
header { padding: 14px 20px; background: #0b4f48; color: #fff; font-size: 18px; font-weight: 700; text-align: center; }
main { max-width: 440px; margin: 0 auto; padding: 20px 20px 32px; }
h1 { margin: 0 0 6px; font-size: 22px; line-height: 1.25; }
h2, legend { margin: 18px 0 6px; padding: 0; font-size: 15px; font-weight: 700; }
p { margin: 0; color: var(--soft); }
fieldset { margin: 18px 0 0; padding: 0; border: 0; }
.box { margin: 0; padding: 4px 14px; border: 1px solid var(--line); border-radius: 10px; background: var(--paper); }
ul.box { padding: 10px 14px 10px 32px; }
label { display: flex; gap: 12px; align-items: center; min-height: 46px; }
label + label { border-top: 1px solid var(--line); }
input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: var(--brand); }
.note { margin: 14px 0 6px; font-size: 14px; }
button { width: 100%; min-height: 48px; margin-top: 10px; border: 1px solid var(--brand); border-radius: 10px;
  background: none; color: var(--brand); font: inherit; font-weight: 700; cursor: pointer; }
button[value=approve] { background: var(--brand); color: var(--on-brand); }
button:active { opacity: .75; }
[role=alert] { margin-top: 8px; color: var(--ink); font-weight: 700; }`;

const escape = (text: unknown) => String(text).replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);

const page = (title: string, content: string) => `<!doctype html>
<html lang="pt-BR"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title><link rel="icon" href="data:,"><style>${STYLE}</style></head>
<body><header>${escape(title)}</header>
<p class="demo" role="note">Demonstração: instituição e dados fictícios.</p>
<main>${content}</main></body></html>`;

function checkbox({ id, type, item }: Resource): string {
  const name =
    type === 'ACCOUNT'
      ? `${ACCOUNT_NAMES[String(item.type)] ?? 'Conta'} final ${String(item.number).slice(-4)}`
      : `Cartão ${String(item.name)}`;
  return `<label><input type="checkbox" name="resource" value="${escape(id)}" checked>${escape(name)}</label>`;
}

export function consentPage(name: string, consent: Consent, resources: Resource[], problem?: string): string {
  const asked = wholeGroupsIn(consent.permissions).map(({ label }) => `<li>${label}</li>`);
  const term = consent.expiresAt
    ? `Vale até ${formatDate(saoPauloDay(new Date(consent.expiresAt)))}`
    : 'Vale por prazo indeterminado';
  const choices =
    resources.map(checkbox).join('') || '<p class="note">Nenhuma conta ou cartão encontrado.</p>';
  return page(
    name,
    `<h1>Compartilhar seus dados</h1>
<p>O aplicativo Finanças Pessoais pede para ler seus dados pelo Open Finance.</p>
<h2>O que ele poderá ver</h2><ul class="box">${asked.join('')}</ul>
<form method="post"><fieldset><legend>De quais contas e cartões</legend><div class="box">${choices}</div></fieldset>
${problem ? `<p role="alert">${problem}</p>` : ''}
<p class="note">Somente leitura: nada aqui permite movimentar dinheiro. ${term}, e você pode cancelar quando quiser.</p>
<button name="decision" value="approve">Autorizar</button>
<button name="decision" value="decline">Recusar</button></form>`,
  );
}

export const expiredPage = (code: string): string =>
  page(
    'Open Finance',
    `<h1>Este pedido não vale mais</h1><p>Volte ao aplicativo e tente conectar de novo.</p>
<p class="note">Código: ${escape(code)}</p>`,
  );

export const logo = (name: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
<circle cx="32" cy="32" r="32" fill="#0b4f48"/>
<text x="32" y="43" fill="#fff" font-size="32" font-family="sans-serif" text-anchor="middle">${escape(name.charAt(0))}</text></svg>`;
