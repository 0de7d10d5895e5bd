import type { Day } from '@pfa/core/calendar';
import type { LedgerAccount } from '@pfa/core/ledger';
import type { Outlook } from '@pfa/core/projection';
import type { UserScope } from '../../db/scope.ts';
import { readOutlook } from '../../projection/outlook.ts';

/** One user's data at one moment, for reading only. */
export interface Facts {
  scope: UserScope;
  today: Day;
  accounts: LedgerAccount[];
  /** What Home shows. Read at most once. */
  outlook(): Promise<Outlook>;
}

export function factsOf(scope: UserScope, accounts: LedgerAccount[]): Facts {
  let outlook: Promise<Outlook> | undefined;
  return { scope, today: scope.today, accounts, outlook: () => (outlook ??= readOutlook(scope)) };
}

export const chosenAccounts = ({ accounts }: Facts, ids: string[] | undefined): LedgerAccount[] =>
  ids ? accounts.filter(({ id }) => ids.includes(id)) : accounts;
