import { capitalise, joinList } from '@pfa/core/text';
import type { AccountChoice, CallOf } from '../calls.ts';
import { accountName } from '../wording/names.ts';
import { say } from '../wording/say.ts';
import type { Tool } from './tool.ts';

// The replies that hold no figure.

const STARTERS = ['Quanto gastei este mês?', 'Quanto vou ter no fim do mês?', 'Onde posso economizar?'];
const PERIODS = ['Este mês', 'Mês passado', 'Este ano'];

const TALK: Record<CallOf<'talk'>['about'], string> = {
  greeting: 'Olá! Pergunte sobre seus gastos, seu saldo, suas faturas ou seu orçamento.',
  help: 'Eu respondo com os números das suas contas: gastos e entradas por período, categoria, loja ou cartão, saldo, estimativa para o fim do mês, faturas, parcelas, assinaturas e orçamento. Também vejo se uma compra cabe, sugiro onde economizar e explico termos como rotativo e CDI.',
  thanks: 'Por nada! Quando precisar, é só perguntar.',
  privacy:
    'Eu só leio os dados que você autorizou pelo Open Finance. Não tenho a senha do seu banco e não movimento dinheiro. Seus dados não são vendidos nem usados para publicidade, e você pode revogar uma conexão ou excluir a conta quando quiser, em Ajustes.',
};

export const talk: Tool<'talk'> = ({ about }) => ({ said: say`${TALK[about]}`, followUps: STARTERS });

type Doubt = CallOf<'clarify'>;

const MOST_QUOTED = 3;

export const accountsOffered = ({ accountIds }: Doubt, accounts: readonly AccountChoice[]): AccountChoice[] =>
  accounts.filter(({ id }) => accountIds?.includes(id) ?? true);

/** What the user is asked to choose from, in the order said, so that "o primeiro" can be read. */
export function optionsOf(doubt: Doubt, accounts: readonly AccountChoice[]): string[] {
  const { reason, words = [] } = doubt;
  if (reason === 'account') return accountsOffered(doubt, accounts).map(accountName);
  if (reason !== 'choice') return [];
  return words.length === 1 ? [...words, 'tudo'] : words.slice(0, MOST_QUOTED);
}

export const clarify: Tool<'clarify'> = (call, { accounts }) => {
  const { reason, words = [] } = call;
  const options = optionsOf(call, accounts);
  const quoted = words.slice(0, MOST_QUOTED).map((word) => `“${word}”`);
  const doubt =
    reason === 'choice'
      ? `Você quer saber de ${quoted.join(' ou de ')}${words.length === 1 ? ' ou de tudo' : ''}? `
      : `${reason === 'no-such-filter' ? 'Não sei filtrar por' : 'Não entendi'} ${joinList(quoted)}. `;
  const request = {
    'unknown-words': 'Se for uma loja, escreva como aparece no extrato; se não, tente dizer de outro jeito.',
    'no-such-filter': 'Posso separar por período, categoria, loja, conta ou cartão.',
    period: 'De qual período você fala? Pode ser “este mês”, “em maio” ou “de 10 a 20 de abril”.',
    account: `De qual conta ou cartão você fala? Eu vejo ${joinList(options)}.`,
    amount: 'Qual é o valor? Pergunte, por exemplo, “posso gastar 300?”.',
    subject: 'Sobre o que você quer saber? Pode ser uma categoria, como Restaurantes, ou uma loja.',
    choice: 'Diga qual, que eu faço a conta.',
    unclear: 'Prefiro perguntar a responder errado: pode dizer de outro jeito o que você quer saber?',
  }[reason];
  const followUps = options.length > 0 ? options.map(capitalise) : reason === 'period' ? PERIODS : STARTERS;
  return { kind: 'clarify', said: say`${words.length > 0 && doubt}${request}`, followUps };
};

const NOT_IN_DATA: Record<CallOf<'not-in-data'>['about'], string> = {
  'other-person': 'Só vejo as contas e os cartões que você conectou, nunca os de outra pessoa.',
  items:
    'O banco me informa onde, quando e quanto você pagou, mas não os itens de cada compra. Eles estão na nota fiscal ou no aplicativo da loja.',
  'credit-score':
    'Não tenho acesso ao seu score nem a cadastros como Serasa e SPC. A consulta é gratuita nos sites deles.',
  investments: 'Não vejo a sua carteira de investimentos, só contas e cartões, e não recomendo produtos.',
  market: 'Não acompanho cotações nem taxas de mercado. Os valores do dia estão no site do Banco Central.',
  other:
    'Essa informação não está nos dados que os bancos compartilham comigo: vejo saldos, transações, faturas e limites.',
};

export const notInData: Tool<'not-in-data'> = ({ about }) => ({
  kind: 'no-data',
  said: say`${NOT_IN_DATA[about]}`,
  followUps: STARTERS,
});

export const refusal: Tool<'refusal'> = () => ({
  kind: 'refusal',
  said: say`Desculpe, com isso eu não consigo ajudar: só falo de finanças pessoais. Se a pergunta era sobre seus gastos, seu saldo ou suas faturas, tente dizer de outro jeito.`,
  followUps: STARTERS,
});

export const readOnly: Tool<'read-only'> = () => ({
  kind: 'read-only',
  said: say`Não posso fazer isso: meu acesso é somente leitura. Eu não pago, não transfiro e não altero nada no seu banco. Para isso, use o aplicativo ou a central dele.`,
  followUps: ['Qual é o meu saldo?', 'O que ainda falta pagar este mês?'],
});
