import { isReturnUrl } from '../../services/bankReturn';

/** Written out because React Native's URL class is partial. Credentials before an "@" are not the host. */
export const hostOf = (url: string): string =>
  /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#:]*)/i.exec(url)?.[1]?.toLowerCase() ?? '';

const SCHEMES_OF_NO_APP = ['about', 'blob', 'content', 'data', 'file', 'http', 'javascript'];

/** What the bank's web view does with an address: load it, take it as the answer, hand it to the system, or drop it. */
export function routeOf(url: string, { startUrl, returnUrl }: { startUrl: string; returnUrl: string }) {
  if (isReturnUrl(url, returnUrl)) return 'return';
  const scheme = /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1]?.toLowerCase();
  if (scheme === 'https' || url === 'about:blank') return 'load';

  // Only a server that itself has no https, the demo, can start the journey without it.
  const isStandIn = [url, startUrl, returnUrl].every(
    (each) => each.startsWith('http:') && hostOf(each) === hostOf(startUrl),
  );
  if (isStandIn) return 'load';
  return !scheme || SCHEMES_OF_NO_APP.includes(scheme) ? 'block' : 'system';
}
