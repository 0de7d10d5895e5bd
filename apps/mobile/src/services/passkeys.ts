import type { Passkey, PasskeyChallenge, Session } from '@pfa/core/contracts/auth';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type * as Library from 'react-native-passkeys';
import { api, ApiError, dataOf } from './api';

/** Importing the library throws where its native module is absent, as in Expo Go. */
export const canUsePasskeys = (): boolean =>
  Platform.OS === 'web'
    ? 'PublicKeyCredential' in window
    : requireOptionalNativeModule('ReactNativePasskeys') !== null;

async function answerChallenge<Reply>(
  path: string,
  prompt: (library: typeof Library, options: unknown) => Promise<object | null>,
) {
  const { challengeId, options } = await dataOf(api.post<PasskeyChallenge>(`${path}/options`));
  // Systems report a cancelled prompt and a missing key alike, on purpose.
  const credential = await prompt(await import('react-native-passkeys'), options).catch(() => null);
  if (!credential)
    throw new ApiError('A chave de acesso não foi confirmada. Tente novamente.', 400, 'passkey_cancelled');
  return dataOf(api.post<Reply>(path, { challengeId, credential }));
}

export const addPasskey = () =>
  answerChallenge<Passkey>('/auth/passkeys', ({ create }, options) =>
    create(options as Parameters<typeof create>[0]),
  );

export const signInWithPasskey = () =>
  answerChallenge<Session>('/auth/passkeys/signin', ({ get }, options) =>
    get(options as Parameters<typeof get>[0]),
  );

export const fetchPasskeys = async () =>
  (await dataOf(api.get<{ passkeys: Passkey[] }>('/auth/passkeys'))).passkeys;
export const removePasskey = (id: string) => api.delete(`/auth/passkeys/${id}`);
