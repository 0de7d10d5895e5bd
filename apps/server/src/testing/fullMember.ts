import type { ConsentHandOff } from '@pfa/core/contracts/consents';
import type { ProjectionDetail } from '@pfa/core/contracts/projection';
import { billItem, cardItem, cardLineItem, limitItem, type InstitutionSetup } from '@pfa/stand-in-bank';
import { authenticatorAt } from './authenticator.ts';
import { eventually } from './client.ts';
import type { Member } from './member.ts';
import { bankWithStatement, type StatementRow } from './statement.ts';
import type { World } from './world.ts';

const MONTHS = ['2026-03', '2026-04', '2026-05'];

const STATEMENT: StatementRow[] = [
  ...MONTHS.map((month): StatementRow => [`${month}-25`, 'ALUGUEL IMOBILIARIA SOL', -150_000]),
  ['2026-02-27', 'PADARIA SÃO JOÃO', -1800],
  ['2026-06-05', 'SALARIO ACME LTDA', 500_000],
  ['2026-06-10', 'PAGAMENTO FATURA CARTAO', -20_000],
  ['2026-06-12', 'LOJA XYZ', -7000],
  ['2026-06-15', "CANTINA D'ANGELO", -30_000],
];

const BILL = { id: 'june', closingDate: '2026-06-03', dueDate: '2026-06-10', paidOn: '2026-06-10' };

const SOL: InstitutionSetup = {
  ...bankWithStatement('sol', 420_000, STATEMENT),
  cards: [
    {
      account: cardItem({ id: 'gold', name: 'Sol Gold' }),
      limits: [limitItem({ limitCents: 500_000, usedCents: 125_000 })],
      bills: [billItem({ ...BILL, totalCents: 20_000 })],
      transactions: [
        cardLineItem({ day: '2026-05-20', description: 'DROGASIL 123', cents: -20_000, billId: BILL.id }),
        cardLineItem({ day: '2026-06-14', description: 'IFOOD*ABC', cents: -11_230 }),
      ],
    },
  ],
};

async function editFigures(member: Member): Promise<void> {
  const [shop] = await member.transactions({ q: 'loja xyz' });
  await member.patch(`/transactions/${shop?.id}`, { categoryId: 'lazer', applyToSimilar: true });
  await member.put('/budgets/2026-06', { lines: [{ categoryId: 'restaurantes', limitCents: 50_000 }] });
  const { projection } = await member.get<ProjectionDetail>('/projection');
  const rent = projection?.lines.find(({ source }) => source === 'series');
  await member.put(`/projection/choices/${rent?.key}`, { kind: 'amount', cents: 160_000 });
}

/** Leaves one link waiting at the bank, and one revocation that the bank has yet to hear of. */
async function leaveLinksUnfinished({ bank }: World, member: Member): Promise<void> {
  bank.serve(member.cpf, bankWithStatement('lua', 0, []));
  const start = () =>
    member.post<ConsentHandOff>('/consents', { institutionId: 'lua', scopes: ['accounts'] });
  const { consent } = await start();
  await start();
  bank.setDown('lua', true);
  await member.delete(`/consents/${consent.id}`);
  bank.setDown('lua', false);
}

/** A member on 18 June 2026 with rows in every user table. The passkey's seed is the CPF. */
export async function fullMember(world: World, cpf?: string): Promise<Member> {
  const member = await world.signUp(cpf);
  world.bank.serve(member.cpf, SOL);
  await member.link('sol');
  await editFigures(member);
  await leaveLinksUnfinished(world, member);
  await member.post('/chat', { text: 'Quanto gastei em restaurantes este mês?', requestId: 'first' });
  await member.post('/invites');
  const passkey = authenticatorAt(world.url, member.cpf);
  await member.post('/auth/passkeys', passkey.create(await member.post('/auth/passkeys/options')));
  await eventually('the confirmation code', async () =>
    world.mails.some(({ to }) => to === member.user.email),
  );
  return member;
}
