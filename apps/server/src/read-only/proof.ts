import type { ReadOnlyProof } from '@pfa/core/contracts/consents';
import { and, desc, eq, gt, gte, inArray, lt } from 'drizzle-orm';
import { bankReads, consents } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import type { ReadKind } from '../open-finance/allowList.ts';
import { PERMISSION_LABELS } from '../open-finance/permissions.ts';
import { KEPT_DAYS, oldestKept } from './readLog.ts';

/** A page holds whole minutes, so that paging by time skips nothing. */
const MINUTES_PER_PAGE = 15;

const READ_LABELS: Record<ReadKind, string> = {
  resources: 'lista do que foi compartilhado',
  accounts: 'lista de contas',
  balance: 'saldo',
  'account-rows': 'extrato',
  cards: 'lista de cartões',
  limits: 'limite do cartão',
  'card-rows': 'compras do cartão',
  bills: 'faturas',
  'bill-rows': 'lançamentos da fatura',
};

async function readGrants({ tx, userId }: UserScope): Promise<ReadOnlyProof['grants']> {
  const granted = await tx
    .select()
    .from(consents)
    .where(and(eq(consents.userId, userId), inArray(consents.status, ['active', 'expired'])))
    .orderBy(desc(consents.createdAt));
  return granted.map(({ id, institutionName, status, expiresAt, permissions }) => ({
    consentId: id,
    institutionName,
    status,
    expiresAt: expiresAt?.toISOString() ?? null,
    permissions: Object.entries(PERMISSION_LABELS)
      .filter(([code]) => permissions.includes(code))
      .map(([code, label]) => ({ code, label })),
  }));
}

export async function readProof(scope: UserScope, before: string | undefined): Promise<ReadOnlyProof> {
  const { tx, userId, now } = scope;
  const oldest = oldestKept(now);
  // Nothing lies before the oldest, and the database refuses some far earlier dates.
  const end = before && new Date(Math.max(Date.parse(before), oldest.getTime()));
  const isShown = and(
    eq(bankReads.userId, userId),
    gte(bankReads.at, oldest),
    end ? lt(bankReads.at, end) : undefined,
  );
  const [nextPage] = await tx
    .selectDistinct({ at: bankReads.at })
    .from(bankReads)
    .where(isShown)
    .orderBy(desc(bankReads.at))
    .offset(MINUTES_PER_PAGE)
    .limit(1);
  const reads = await tx
    .select({ at: bankReads.at, kind: bankReads.kind, institutionName: consents.institutionName })
    .from(bankReads)
    .innerJoin(consents, eq(consents.id, bankReads.consentId))
    .where(and(isShown, nextPage && gt(bankReads.at, nextPage.at)))
    .orderBy(desc(bankReads.at), consents.institutionName, bankReads.kind);
  return {
    grants: await readGrants(scope),
    reads: reads.map(({ at, kind, institutionName }) => ({
      at: at.toISOString(),
      institutionName,
      what: READ_LABELS[kind],
    })),
    keptDays: KEPT_DAYS,
    moreReads: nextPage !== undefined,
  };
}
