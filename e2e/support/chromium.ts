import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'pt-BR',
  timezoneId: 'America/Sao_Paulo',
} satisfies BrowserContextOptions;

function chromiumPath(): string {
  const { CHROMIUM, PATH = '' } = process.env;
  const onPath = (name: string) => PATH.split(delimiter).map((folder) => join(folder, name));
  const candidates = CHROMIUM
    ? [CHROMIUM, ...onPath(CHROMIUM)]
    : ['chromium', 'chromium-browser'].flatMap(onPath);
  const found = candidates.find((path) => existsSync(path));
  if (found) return found;
  throw new Error(
    CHROMIUM
      ? `CHROMIUM is set to ${CHROMIUM}, which does not exist.`
      : 'Chromium is not on PATH. Install it (apt-get install chromium), or set CHROMIUM to its executable.',
  );
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: chromiumPath(),
  // A window opened too long after a tap must be blocked here as it is for users.
  ignoreDefaultArgs: ['--disable-popup-blocking'],
  args: [
    '--disable-background-networking',
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
});
