import type { Reply } from '@pfa/core/contracts/chat';
import type { CallOf, ToolName } from '../calls.ts';
import type { Facts } from '../facts/index.ts';
import type { Said } from '../wording/say.ts';

export interface Answer extends Partial<Pick<Reply, 'kind' | 'verdict' | 'followUps' | 'proposedBudget'>> {
  said: Said;
  /** What the figures could not take into account. */
  caveats?: string[];
}

export type Tool<Name extends ToolName> = (call: CallOf<Name>, facts: Facts) => Answer | Promise<Answer>;

/** Thrown when the data can't answer, so that an unknown never goes on to be added up as zero. */
export class NoData extends Error {
  constructor(
    readonly said: Said | string,
    readonly followUps: string[] = [],
  ) {
    super('No data');
  }
}
