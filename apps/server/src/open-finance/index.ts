import { StartupError } from '../startupError.ts';
import { connectBank, type Bank } from './bank.ts';
import type { ReceiverContext, ReceiverParts } from './context.ts';
import { loadCredentials } from './credentials.ts';
import { createDirectory, type Directory } from './directory.ts';
import { fault, isFault } from './faults.ts';
import { createGateway } from './gateway.ts';
import type { Participant } from './parsers/participants.ts';
import { BankError } from './reader.ts';
import { fetchSoftwareStatement } from './softwareStatement.ts';

export * from './reader.ts';
export type { OpenFinanceSettings } from './settings.ts';

export interface Receiver {
  directory: Directory;
  bank(institutionId: string): Promise<Bank>;
  close(): Promise<void>;
}

/** A directory that is down must not keep users from their data. Each registration checks a statement of its own. */
async function checkStatementAtStart({ settings, gateway, log }: ReceiverContext): Promise<void> {
  try {
    await fetchSoftwareStatement(settings, gateway);
  } catch (error) {
    if (isFault(error, 'unavailable')) {
      log.warn('the directory is unreachable, so the software statement was not checked at start');
      return;
    }
    await gateway.close();
    if (!(error instanceof BankError)) throw error;
    throw new StartupError(
      `The directory gave no software statement (${error.code}). Check its addresses, the client id and the transport certificate.`,
    );
  }
}

export async function createReceiver(parts: ReceiverParts): Promise<Receiver> {
  const { settings, log, now } = parts;
  const credentials = await loadCredentials(settings);
  const gateway = createGateway(credentials.transport, log, settings.callTimeoutMs);
  const context = { ...parts, credentials, gateway };
  await checkStatementAtStart(context);

  const directory = createDirectory(settings.participantsUrl, gateway, log, now);
  // Keyed by the directory's own entry, so a bank's addresses are discovered anew with each new list.
  const banks = new WeakMap<Participant, Bank>();

  return {
    directory,
    async bank(institutionId) {
      const participant = await directory.find(institutionId);
      if (!participant)
        throw fault('unavailable', 'A instituição não está mais no diretório do Open Finance');
      const bank = banks.get(participant) ?? (await connectBank(context, participant));
      banks.set(participant, bank);
      return bank;
    },
    close: gateway.close,
  };
}
