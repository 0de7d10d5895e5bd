import { render, screen } from '@testing-library/react-native';
import { RowFacts } from './RowFacts';

const PURCHASE = {
  postedAt: '2026-06-10',
  description: 'LOJA CENTRAL',
  accountName: 'Conta corrente',
  role: 'spending',
  amountCents: -30_000,
  spentCents: 30_000,
};

const show = (change) =>
  render(<RowFacts row={{ ...PURCHASE, ...change }} categoryId="outros" isWaiting={false} />);

test.each([
  ['in part', 18_050, 'R$ 180,50'],
  ['in full', 0, 'R$ 0,00'],
])('a purchase refunded %s says how much of it counts as spending', (_, spentCents, counted) => {
  show({ spentCents });
  for (const text of ['-R$ 300,00', 'Conta como gasto', counted]) screen.getByText(text);
});

test.each([
  ['a purchase that counts whole', {}],
  ['a transfer', { role: 'own-transfer', spentCents: 0 }],
  ['income', { role: 'income', amountCents: 30_000, spentCents: 0 }],
])('%s shows only its amount', (_, change) => {
  show(change);
  expect(screen.queryByText('Conta como gasto')).toBeNull();
  expect(screen.getAllByText(/R\$/)).toHaveLength(1);
});
