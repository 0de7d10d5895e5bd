import type { Figure } from '@pfa/core/contracts/chat';
import { formatMoney } from '@pfa/core/money';
import { capitalise } from '@pfa/core/text';

/** Words, with the figure behind each amount in them. */
export interface Said {
  text: string;
  figures: Figure[];
}

type Part = Said | Figure | string | number | false | null | undefined;

const WRITTEN_AMOUNT = /R\$[\s\-−–]*[\d.,]*|\d[\d.,]*(\s+mil)?\s+reais/gi;

/** A bank's or a user's text can hold something that looks like one of our amounts. */
const withoutAmounts = (text: string) => text.replace(/ \(R\$ [\d.,]+\)/g, '').replace(WRITTEN_AMOUNT, '…');

function toSaid(part: Part): Said {
  if (typeof part === 'string' || typeof part === 'number') {
    return { text: withoutAmounts(String(part)), figures: [] };
  }
  if (!part) return { text: '', figures: [] };
  if ('text' in part) return part;
  return { text: formatMoney(part.cents), figures: [{ ...part, label: withoutAmounts(part.label) }] };
}

/** Leaves out the parts that are empty. */
export function joinSaid(parts: readonly Part[], separator: string): Said {
  const kept = parts.map(toSaid).filter(({ text }) => text !== '');
  return {
    text: kept.map(({ text }) => text).join(separator),
    figures: kept.flatMap(({ figures }) => figures),
  };
}

/** The only way for an amount to enter a reply: a figure is written and listed in the same step. */
export function say(words: TemplateStringsArray, ...parts: Part[]): Said {
  return joinSaid(
    words.flatMap((word, index) => [word, parts[index]]),
    '',
  );
}

export const sentences = (...parts: Part[]): Said => joinSaid(parts, ' ');
export const lines = (...parts: Part[]): Said => joinSaid(parts, '\n');
export const paragraphs = (...parts: Part[]): Said => joinSaid(parts, '\n\n');
export const bullets = (items: readonly (Said | string)[]): Said =>
  lines(...items.map((item) => say`• ${item}`));
export const listSaid = (items: readonly Said[]): Said =>
  joinSaid([joinSaid(items.slice(0, -1), ', '), items.at(-1)], ' e ');
export const capitalised = (said: Said): Said => ({ ...said, text: capitalise(said.text) });

const LONGEST_LIST = 12;

export function shortList(items: readonly Said[]): Said {
  const hidden = items.length - LONGEST_LIST;
  return bullets(hidden > 0 ? [...items.slice(0, LONGEST_LIST), `e mais ${hidden}`] : items);
}

export const yesOrNo = (isSo: boolean): string => (isSo ? 'Sim.' : 'Não.');
