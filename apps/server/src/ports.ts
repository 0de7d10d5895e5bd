import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { StartupError } from './startupError.ts';

export interface Address {
  host: string;
  port: number;
}

/** Fails before the slow parts of a start, and turns port 0 into a number that redirect URIs can hold. */
export async function availablePort({ host, port }: Address): Promise<number> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Choose another with --port.`
        : `Cannot listen on ${host}:${port} (${code}). Check --host and --port.`,
    );
  });
  const found = (probe.address() as AddressInfo).port;
  await once(probe.close(), 'close');
  return found;
}
