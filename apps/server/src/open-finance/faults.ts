import { BankError, type BankFault } from './reader.ts';

const MESSAGES: Record<BankFault, string> = {
  unavailable: 'A instituição está indisponível no momento',
  quota: 'A instituição atingiu o limite mensal de consultas',
  forbidden: 'A instituição não liberou a leitura destes dados',
  'not-offered': 'A instituição não oferece estes dados',
  unauthorised: 'A instituição não aceitou a nossa autorização de leitura',
  malformed: 'A instituição enviou uma resposta que não conseguimos ler',
  'over-granted':
    'A instituição concedeu mais acesso do que pedimos. Por segurança, cancelamos a conexão e não guardamos nada dela',
  blocked: 'A instituição indicou um endereço fora da nossa lista de leitura, e não o acessamos',
  refused: 'A instituição recusou o pedido',
};

export const fault = (code: BankFault, message = MESSAGES[code]) => new BankError(code, message);

export const unreadableField = (field: string) =>
  fault('malformed', `${MESSAGES.malformed} (campo ${field})`);

export const isFault = (error: unknown, code: BankFault): boolean =>
  error instanceof BankError && error.code === code;

const STATUS_FAULTS: Record<number, BankFault> = {
  401: 'unauthorised',
  403: 'forbidden',
  404: 'not-offered',
  408: 'unavailable',
  423: 'quota',
};

export function faultOfStatus(status: number): BankError {
  if (status === 429 || status === 529) {
    return fault('unavailable', 'A instituição está recebendo consultas demais no momento');
  }
  if (status >= 500) return fault('unavailable');
  return fault(STATUS_FAULTS[status] ?? (status >= 400 ? 'refused' : 'malformed'));
}
