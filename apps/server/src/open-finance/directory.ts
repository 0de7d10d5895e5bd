import { ascending } from '@pfa/core/collections';
import { foldText } from '@pfa/core/text';
import type { Logger } from '../log.ts';
import { DAY_MS, MINUTE_MS } from '../time.ts';
import { allow } from './allowList.ts';
import { jsonOf, type Gateway } from './gateway.ts';
import { parseParticipants, type Participant } from './parsers/participants.ts';

const MAX_BYTES = 96 * 2 ** 20;
/** The real list is tens of megabytes, so ids that are not in it must not fetch it again and again. */
const REST_AFTER_MISS_MS = 5 * MINUTE_MS;

export interface Directory {
  /** By name. While the directory is down, the last list that it gave. */
  list(): Promise<Participant[]>;
  /** Asks the directory again before saying that there is no such bank, unless it has just asked in vain. */
  find(id: string): Promise<Participant | undefined>;
  reload(): Promise<Participant[]>;
}

export function createDirectory(url: string, gateway: Gateway, log: Logger, now: () => Date): Directory {
  const send = gateway.passage(allow('GET', url));
  let cached: { participants: Participant[]; staleAt: number } | undefined;
  let loading: Promise<Participant[]> | undefined;
  let restsUntil = 0;

  async function load() {
    try {
      const body = jsonOf(await send({ method: 'GET', url, maxBytes: MAX_BYTES }));
      const participants = parseParticipants(body).sort(ascending(({ name }) => foldText(name)));
      cached = { participants, staleAt: now().getTime() + DAY_MS };
    } catch (err) {
      if (!cached) throw err;
      log.warn({ err }, 'directory unreachable, using its last list');
      cached.staleAt = now().getTime() + MINUTE_MS;
    }
    return cached.participants;
  }

  const reload = () => (loading ??= load().finally(() => (loading = undefined)));
  const fresh = () => (cached && now().getTime() < cached.staleAt ? cached.participants : undefined);

  return {
    list: async () => fresh() ?? reload(),
    reload,
    async find(id) {
      const isIt = (participant: Participant) => participant.id === id;
      const listed = fresh();
      if (listed && (listed.some(isIt) || now().getTime() < restsUntil)) return listed.find(isIt);
      const found = (await reload()).find(isIt);
      if (!found) restsUntil = now().getTime() + REST_AFTER_MISS_MS;
      return found;
    },
  };
}
