import type { Day } from '@pfa/core/calendar';
import type { User } from '@pfa/core/contracts/auth';
import type { Home } from '@pfa/core/contracts/home';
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

export interface Saved {
  theme: ThemeChoice;
  home: SavedHome | null;
}

/** All that the first frame needs from the device. A damaged cache is passed over, and dropped later. */
export async function readSaved(): Promise<Saved> {
  const [theme, home] = await Promise.all([loadThemeChoice(), loadSavedHome().catch(() => null)]);
  return { theme, home };
}
