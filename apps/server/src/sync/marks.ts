import type { Day } from '@pfa/core/calendar';

/** What earlier syncs have read of one account, from which the next one plans its calls. */
export interface SyncMarks {
  /** A bank may change its row ids under a new consent, so each consent starts with the whole history. */
  consentIds: string[];
  /** The last day up to which no row is missing. */
  rowsThrough: Day | null;
  historyReadOn: Day | null;
  /** Stands until a later reading of the history is clean. */
  historyUnreadable: number;
  /** The oldest pending row's day. Once the recent feed has passed it, only the history tells its fate. */
  pendingSince?: Day;
  /** When a card should next list an instalment, which only the history shows. Absent until it is first worked out. */
  instalmentDays?: Day[];
  billsWithLines: string[];
}

export const NO_MARKS: SyncMarks = {
  consentIds: [],
  rowsThrough: null,
  historyReadOn: null,
  historyUnreadable: 0,
  billsWithLines: [],
};
