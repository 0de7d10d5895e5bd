import { isNotNull } from 'drizzle-orm';
import { storedCpf } from '../consents/index.ts';
import type { Engine } from '../db/engine.ts';
import { bankRegistrations, users } from '../db/schema/index.ts';
import { userScopes } from '../db/scope.ts';
import { openRegistrationToken } from '../open-finance/registration.ts';
import { StartupError } from '../startupError.ts';
import { createVault } from '../vault.ts';

/** Opens one sealed value. With another key the server would start well and then fail at every bank. */
export async function checkEncryptionKey(engine: Engine, key: Buffer, keyName: string): Promise<void> {
  const vault = createVault(key);
  const [registration] = await engine.db.select().from(bankRegistrations).limit(1);
  const [user] = await engine.db.select().from(users).where(isNotNull(users.cpfSealed)).limit(1);
  try {
    if (registration) openRegistrationToken(vault, registration);
    if (user) await userScopes(engine, () => new Date()).read(user.id, (scope) => storedCpf(scope, vault));
  } catch {
    throw new StartupError(`${keyName} is not the key with which this database was encrypted.`);
  }
}
