import type { ProfileEdit } from '@pfa/core/contracts/account';
import type { User } from '@pfa/core/contracts/auth';
import { api, dataOf } from './api';
import { shareFile } from './share';

const SLOW = { timeout: 120_000 };

export const fetchAccount = () => dataOf(api.get<User>('/account'));
export const editProfile = (edit: ProfileEdit) => dataOf(api.patch<User>('/account', edit));
export const deleteAccount = () => api.delete('/account', SLOW);

const EXPORTS = {
  json: { path: '/account/export', name: 'meus-dados.json', type: 'application/json' },
  csv: { path: '/account/export/transactions', name: 'transacoes.csv', type: 'text/csv' },
};

export async function exportData(format: keyof typeof EXPORTS): Promise<void> {
  const { path, name, type } = EXPORTS[format];
  // As bytes, since decoding would drop the mark by which a spreadsheet knows that a CSV is UTF-8.
  const bytes = await dataOf(api.get<ArrayBuffer>(path, { ...SLOW, responseType: 'arraybuffer' }));
  await shareFile({ name, type, bytes });
}
