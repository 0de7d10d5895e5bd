import { MONTH_NAMES } from '@pfa/core/calendar';

const SHORT_DATE = new RegExp(
  `(\\d) (${MONTH_NAMES.map((name) => name.slice(0, 3)).join('|')})(?![a-zç])`,
  'g',
);

/** Keeps each amount and short date in a sentence on one line. Parted from its minus sign, a debt would read as a credit. */
export const keepTogether = (text: string): string =>
  text
    .replace(/-(?=R\$)|–(?=\d)/g, '$&\u2060')
    .replace(/R\$ /g, 'R$$\u00a0')
    .replace(SHORT_DATE, '$1\u00a0$2');

/** An account's name with its bank, unless it has it already. */
export const accountLabel = ({ name, institutionName }: { name: string; institutionName: string }): string =>
  name.includes(institutionName) ? name : `${name} · ${institutionName}`;
