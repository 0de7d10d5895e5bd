import { LIMITS } from '@pfa/core/inputs';
import { MINUTE_MS } from '../time.ts';
import { fault } from './faults.ts';
import { jsonOf, type Reply } from './gateway.ts';
import { parsePage, type ItemParser, type Page } from './parsers/parse.ts';
import type { Listing } from './reader.ts';

const PAGE_SIZE = '1000';
const MAX_PAGES = 1000;
const MAX_LISTING_MS = 10 * MINUTE_MS;

/** A link is followed unchanged, and only to the endpoint that gave it. */
export function nextPageUrl(link: string, current: URL): URL {
  const next = URL.canParse(link, current.href) ? new URL(link, current) : null;
  if (next?.origin !== current.origin || next.pathname !== current.pathname) throw fault('blocked');
  return next;
}

export async function readAllPages<Item>(
  get: (url: URL) => Promise<Reply>,
  first: URL,
  parseItem: ItemParser<Item>,
): Promise<Listing<Item>> {
  const pages: Listing<Item>[] = [];
  const visited = new Set<string>();
  const deadline = performance.now() + MAX_LISTING_MS;
  let count = 0;
  let url: URL | null = new URL(first);
  url.searchParams.set('page-size', PAGE_SIZE);

  while (url) {
    if (visited.has(url.href) || visited.size >= MAX_PAGES || performance.now() > deadline) {
      throw fault('malformed', 'A instituição enviou uma lista que não termina');
    }
    visited.add(url.href);
    const { next, ...page }: Page<Item> = parsePage(jsonOf(await get(url)), parseItem);
    pages.push(page);
    count += page.items.length + page.unreadable.length;
    if (count > LIMITS.rowsPerSync) {
      throw fault('malformed', 'A instituição enviou mais lançamentos do que conseguimos guardar');
    }
    url = next ? nextPageUrl(next, url) : null;
  }
  return {
    items: pages.flatMap(({ items }) => items),
    unreadable: pages.flatMap(({ unreadable }) => unreadable),
  };
}
