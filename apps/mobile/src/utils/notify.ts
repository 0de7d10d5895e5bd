import { showMessage } from 'react-native-flash-message';

const TYPES = { positive: 'success', caution: 'warning', negative: 'danger', brand: 'info' } as const;

/** A short message at the top of the screen. It lies under an open dialog, so close that first. */
export function notify(message: string, tone: keyof typeof TYPES = 'positive'): void {
  showMessage({ message, type: TYPES[tone], duration: tone === 'positive' ? 3_000 : 6_000 });
}
