import { eq } from 'drizzle-orm';
import { users } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import type { HandOff } from '../open-finance/authorisation.ts';
import type { Vault } from '../vault.ts';

/** The CPF is that with which this consent was made, as the user may correct theirs meanwhile. */
export type HandOffSecrets = HandOff & { cpf: string };

export async function sealedCpf({ tx, userId }: UserScope): Promise<string | null> {
  const [user] = await tx.select({ sealed: users.cpfSealed }).from(users).where(eq(users.id, userId));
  return user?.sealed ?? null;
}

export async function storedCpf(scope: UserScope, vault: Vault): Promise<string | null> {
  const sealed = await sealedCpf(scope);
  return sealed && vault.open(sealed, `cpf:${scope.userId}`);
}

export async function storeCpf({ tx, userId }: UserScope, vault: Vault, cpf: string): Promise<void> {
  await tx
    .update(users)
    .set({ cpfSealed: vault.seal(cpf, `cpf:${userId}`) })
    .where(eq(users.id, userId));
}

export const sealHandOff = (vault: Vault, consentId: string, secrets: HandOffSecrets): string =>
  vault.seal(JSON.stringify(secrets), `hand-off:${consentId}`);

export const openHandOff = (vault: Vault, consentId: string, sealed: string) =>
  JSON.parse(vault.open(sealed, `hand-off:${consentId}`)) as HandOffSecrets;

export const sealRefreshToken = (vault: Vault, consentId: string, token: string): string =>
  vault.seal(token, `refresh-token:${consentId}`);

export const openRefreshToken = (vault: Vault, consentId: string, sealed: string): string =>
  vault.open(sealed, `refresh-token:${consentId}`);
