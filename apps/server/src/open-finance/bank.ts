import { apiBase, consentCalls } from './allowList.ts';
import { createAuthorisation, type Authorisation } from './authorisation.ts';
import { createConsentsApi, type ConsentsApi } from './consentsApi.ts';
import type { ReceiverContext } from './context.ts';
import { createDataReader, type ReadAccess } from './dataReader.ts';
import { fault } from './faults.ts';
import { authorised } from './gateway.ts';
import { oauthClientAt } from './oauthClient.ts';
import type { Participant } from './parsers/participants.ts';
import type { BankReader } from './reader.ts';

/** A bank at which we are registered. Whatever goes wrong at it is a BankError. */
export interface Bank {
  consents: ConsentsApi;
  authorisation: Authorisation;
  reader(access: ReadAccess): BankReader;
}

export async function connectBank(context: ReceiverContext, participant: Participant): Promise<Bank> {
  const { hosts } = participant;
  const consentsBase = apiBase(hosts, 'consents');
  if (!consentsBase) throw fault('not-offered');
  const authorisation = createAuthorisation(await oauthClientAt(context, participant), context);
  const passage = context.gateway.passage(consentCalls(hosts));
  const send = authorised(passage, authorisation.clientToken);
  const sendRevocation = authorised(passage, authorisation.revokingToken);
  return {
    consents: createConsentsApi(consentsBase, send, sendRevocation),
    authorisation,
    reader: (access) => createDataReader(context, hosts, access),
  };
}
