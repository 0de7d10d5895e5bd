import type { Institution } from '@pfa/core/contracts/consents';
import { foldText } from '@pfa/core/text';
import { ApiError } from '../http/apiError.ts';
import { BankError } from '../open-finance/index.ts';
import type { Services } from '../services.ts';

function directoryDown(error: unknown): never {
  if (!(error instanceof BankError)) throw error;
  throw new ApiError(
    503,
    'directory_unavailable',
    'A lista de instituições está indisponível. Tente novamente',
  );
}

const lettersOf = (text: string) => foldText(text).replace(/[^\p{L}\p{N} ]/gu, '');

/** Each word may be anywhere in the name, so "nu bank" and "brasil banco" both find theirs. */
export async function searchInstitutions({ receiver }: Services, query: string): Promise<Institution[]> {
  const words = lettersOf(query).split(' ');
  const participants = await receiver.directory.list().catch(directoryDown);
  return participants
    .filter(({ name }) => {
      const letters = lettersOf(name).replaceAll(' ', '');
      return words.every((word) => letters.includes(word));
    })
    .map(({ id, name, hosts }) => ({
      id,
      name,
      offers: { accounts: 'accounts' in hosts, cards: 'credit-cards-accounts' in hosts },
    }));
}

export async function institutionNameOf({ receiver }: Services, institutionId: string): Promise<string> {
  const participant = await receiver.directory.find(institutionId).catch(directoryDown);
  if (!participant) throw new ApiError(404, 'not_found', 'Não encontramos essa instituição', 'institutionId');
  return participant.name;
}
