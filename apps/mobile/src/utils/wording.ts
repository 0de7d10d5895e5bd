/** Keeps each amount in a sentence on one line. Parted from its minus sign, a debt would read as a credit. */
export const withUnbrokenAmounts = (text: string): string =>
  text.replace(/-(?=R\$)/g, '-\u2060').replace(/R\$ /g, 'R$$\u00a0');

/** An account's name with its bank, unless it has it already. */
export const accountLabel = ({ name, institutionName }: { name: string; institutionName: string }): string =>
  name.includes(institutionName) ? name : `${name} · ${institutionName}`;
