import type { Day } from '@pfa/core/calendar';
import type { User } from '@pfa/core/contracts/auth';
import type { Home } from '@pfa/core/contracts/home';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { loadThemeChoice, type ThemeChoice } from '../contexts/ThemeContext';
import { DEMO_KEY, HOME_KEY } from '../services/queryKeys';
import { loadSession } from '../services/savedSession';
import { openStoredCache } from '../services/storedCache';
import { openUserStorage } from '../services/userStorage';
import { todaySince } from '../utils/today';

export interface SavedHome {
  user: User;
  home: Home;
  today: Day;
  isDemo: boolean;
}

/** Only the web has addresses for other screens. */
const opensOnHome = () => Platform.OS !== 'web' || window.location.pathname === '/';

/** Null unless the app is about to show a signed-in user's figures on Home. */
async function loadSavedHome(): Promise<SavedHome | null> {
  const session = opensOnHome() && (await loadSession());
  if (!session) return null;
  const { user } = session;
  const replyTo = await openStoredCache(openUserStorage(user.id));
  const reply = replyTo<Home>(HOME_KEY);
  if (!reply?.data?.linked) return null;
  const today = todaySince(reply.data.today, reply.dataUpdatedAt);
  return { user, home: reply.data, today, isDemo: Boolean(replyTo(DEMO_KEY)?.data) };
}

/** All that the first frame needs from the device, in one step. Undefined until it is read. */
export function useSaved() {
  const [saved, setSaved] = useState<{ theme: ThemeChoice; home: SavedHome | null }>();
  useEffect(() => {
    // A damaged cache is dropped when the app proper restores it.
    const reads = [loadThemeChoice(), loadSavedHome().catch(() => null)] as const;
    void Promise.all(reads).then(([theme, home]) => setSaved({ theme, home }));
  }, []);
  return saved;
}
