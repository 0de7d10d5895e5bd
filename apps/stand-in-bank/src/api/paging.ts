import { randomUUID } from 'node:crypto';
import { badRequest, Refusal } from '../http.ts';
import { wholeSeconds } from '../items.ts';
import type { OfficialItem } from '../types.ts';
import type { UserCall } from './route.ts';

const KEY_LIFETIME_MS = 60 * 60_000;
const MAX_PAGE_SIZE = 1000;
const MAX_OPEN_LISTINGS = 500;

/** A list as it was when its first page was served. */
interface Listing {
  key: string;
  owner: string;
  items: OfficialItem[];
  expiresAt: number;
}

const ownerOf = ({ consent, url }: UserCall) => `${consent.id} ${url.pathname}`;

function positiveParameter(url: URL, name: string, fallback: number): number {
  const text = url.searchParams.get(name);
  if (text === null) return fallback;
  if (!/^[1-9]\d{0,8}$/.test(text)) throw badRequest(`${name} deve ser um inteiro positivo.`);
  return Number(text);
}

export const singleItem = ({ url, bank }: UserCall, data: unknown) => ({
  data,
  links: { self: url.href },
  meta: { totalRecords: 1, totalPages: 1, requestDateTime: wholeSeconds(bank.options.now()) },
});

export class Listings {
  private readonly open = new Map<string, Listing>();

  /** The listing that the call's pagination-key continues, while that key is good. */
  resume(call: UserCall): Listing | undefined {
    const listing = this.open.get(call.url.searchParams.get('pagination-key') ?? '');
    const isGood = listing?.owner === ownerOf(call) && call.bank.options.now().getTime() < listing.expiresAt;
    return isGood ? listing : undefined;
  }

  begin(call: UserCall, items: OfficialItem[]): Listing {
    const expiresAt = call.bank.options.now().getTime() + KEY_LIFETIME_MS;
    return { key: randomUUID(), owner: ownerOf(call), items, expiresAt };
  }

  page({ url, bank }: UserCall, listing: Listing, endless = false) {
    const page = positiveParameter(url, 'page', 1);
    const size = positiveParameter(url, 'page-size', 25);
    if (size > MAX_PAGE_SIZE) throw new Refusal(422, 'PAGE_SIZE_INVALIDO', 'page-size vai até 1000.');
    const totalRecords = listing.items.length;
    const totalPages = Math.ceil(totalRecords / size);
    if (totalPages > 1) this.keep(listing);
    const linkTo = (number: number) => {
      const link = new URL(url);
      link.searchParams.set('page', String(number));
      // The resources API has no cap, and so no key.
      if (!url.pathname.endsWith('/resources')) link.searchParams.set('pagination-key', listing.key);
      return link.href;
    };
    return {
      data: listing.items.slice((page - 1) * size, page * size),
      links: {
        self: url.href,
        ...(page > 1 && { first: linkTo(1), prev: linkTo(page - 1) }),
        ...(page < totalPages && { next: linkTo(page + 1), ...(!endless && { last: linkTo(totalPages) }) }),
      },
      meta: {
        ...(!endless && { totalRecords, totalPages }),
        requestDateTime: wholeSeconds(bank.options.now()),
      },
    };
  }

  private keep(listing: Listing): void {
    this.open.set(listing.key, listing);
    const [oldest = ''] = this.open.keys();
    if (this.open.size > MAX_OPEN_LISTINGS) this.open.delete(oldest);
  }
}
