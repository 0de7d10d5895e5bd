import { GIVEN_NAMES } from '../merchants/vocabulary/givenNames.ts';
import { wordSet, wordsOf } from '../merchants/words.ts';
import { COMPANY_MARK, type BankRow } from './bankData.ts';

/** Words that say what a row is, and nothing about whom it went to. */
const BANK_WORDS =
  wordSet(`a ao com da de do e em na no o para pela pelo por via ref parc parcela parcial total
  pix ted doc tef transf transferencia enviado enviada envio recebido recebida emitida agendado agendada agendamento
  efetuado realizado pendente processamento compra compras cartao cartoes cart debito deb credito cred aut autom
  automatico automatica pag pagamento pagto pgto pg boleto titulo conta contas corrente cc poupanca poup entre mesma
  titularidade propria banco bco sa s ltda fatura faturas fat minimo antecipado antecipacao final visa master mastercard elo
  amex gold platinum black infinite internacional nacional estorno estornado estornada est devolucao devolvido
  devolvida dev reembolso cancelamento cancelada chargeback app online internet ajuste confianca contestacao
  duplicidade duplicada cobranca indevida lancamento transacao valor`);

/** The words of a text that name someone or something. */
export const nameWords = (text: string): string[] =>
  wordsOf(text).filter((word) => !BANK_WORDS.has(word) && !/^\d/.test(word));

/** Banks cut long names off, so a word may be the start of the other. */
const isSameWord = (a: string, b: string) =>
  a === b || (Math.min(a.length, b.length) >= 4 && (a.startsWith(b) || b.startsWith(a)));

export function isSameName(a: string[], b: string[]): boolean {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  return shorter.length > 0 && shorter.every((word) => longer.some((other) => isSameWord(word, other)));
}

type Party = Pick<BankRow, 'counterparty' | 'description'>;

export function isSameParty(a: Party, b: Party): boolean {
  if (a.counterparty !== null && b.counterparty !== null) return a.counterparty === b.counterparty;
  return a.description === b.description || isSameName(nameWords(a.description), nameWords(b.description));
}

export const namesNobody = (row: Party): boolean =>
  row.counterparty === null && nameWords(row.description).length === 0;

export const namesPerson = (row: Party): boolean => GIVEN_NAMES.has(nameWords(row.description)[0] ?? '');

export const isWithCompany = (row: Party): boolean => row.counterparty?.startsWith(COMPANY_MARK) ?? false;

/** A test of a description. `hint` is a cheap look at the raw text, which spares folding most rows. */
function wording(hint: RegExp, pattern: RegExp): (row: Pick<BankRow, 'description'>) => boolean {
  return ({ description }) => hint.test(description) && pattern.test(wordsOf(description).join(' '));
}

export const saysRefund = wording(
  /est|dev|reemb|cancel|chargeback/i,
  /\b(estorn\w+|devolucao|devolvid[oa]|reembolso|cancelamento|cancelada|chargeback|dev pix|pix dev)\b|^est\b/,
);

export const saysPayment = wording(/pag|pgto/i, /\b(pagamento|pagto|pgto|pag fatura)\b/);

export const saysBillPayment = wording(
  /fat|cart|card/i,
  /\b(fatura|fat cartao|(pagamento|pagto|pgto|pag|deb aut|debito automatico)( de| do| das)? (fat|faturas|cartao|cartoes|[a-z]+card))\b(?! (de )?deb)/,
);

export const saysSeveralBills = wording(/faturas/i, /\bfaturas\b/);

export const saysTransfer = wording(/pix|ted|doc|tef|transf/i, /\b(pix|ted|doc|tef|transf\w*)\b/);

export const saysInvestment = wording(
  /apl|res|caixinha|cofrinho|dinheiro/i,
  /^(aplicacao|aplic|apl|resgate|resg|res aplic)\b|\b(na|da|no|do|para) (caixinha|cofrinho)\b|^dinheiro (guardado|reservado|resgatado)\b/,
);

export const saysCashback = wording(/cash/i, /\bcash ?back\b/);

/** A card line that moves an earlier bill's debt, without its interest, to this one. */
export const saysOldDebt = wording(
  /saldo|rotativo|fat|atraso|parcelamento|estorno/i,
  /^(?!.*\b(juros|encargos?|iof|multa|mora|estac\w*|zona)\b).*\b(saldo (\w+ ){0,2}(anterior|atraso|financiado|remanescente|devedor)|rotativo|fatura anterior|credito de (atraso|parcelamento)|parc\w* (de |da |automatico )?fat(ura)?|estorno de pagamento)\b/,
);
