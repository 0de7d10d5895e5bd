import { z } from 'zod';
import { unreadableField } from '../faults.ts';
import type { Listing } from '../reader.ts';

export type ItemParser<Item> = z.ZodType<Item>;

/** Only our own schemas' keys appear in it, never a bank's text. */
const fieldAtFault = ({ issues }: z.ZodError) =>
  issues[0]?.path.filter((key) => typeof key === 'string').join('.') || 'data';

export function parseOrFail<Value>(schema: z.ZodType<Value>, body: unknown): Value {
  const result = schema.safeParse(body);
  if (!result.success) throw unreadableField(fieldAtFault(result.error));
  return result.data;
}

/** One bad item does not cost the others. */
export function parseEach<Item>(values: unknown[], parseItem: ItemParser<Item>): Listing<Item> {
  const listing: Listing<Item> = { items: [], unreadable: [] };
  for (const value of values) {
    const result = parseItem.safeParse(value);
    if (result.success) listing.items.push(result.data);
    else listing.unreadable.push(fieldAtFault(result.error));
  }
  return listing;
}

const page = z.object({
  data: z.array(z.unknown()),
  links: z.object({ next: z.string().nullish() }).nullish(),
});

export type Page<Item> = Listing<Item> & { next: string | null | undefined };

export function parsePage<Item>(body: unknown, parseItem: ItemParser<Item>): Page<Item> {
  const { data, links } = parseOrFail(page, body);
  return { ...parseEach(data, parseItem), next: links?.next };
}

/** For lists that would mislead if a part were missing. */
export function allItemsOf<Item>({ items, unreadable: [field] }: Listing<Item>): Item[] {
  if (field) throw unreadableField(field);
  return items;
}
