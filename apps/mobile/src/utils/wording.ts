/** Keeps each amount in a sentence on one line with its "R$". */
export const withUnbrokenAmounts = (text: string): string => text.replace(/R\$ /g, 'R$$\u00a0');

/** An account's name with its bank, unless it has it already. */
export const accountLabel = ({ name, institutionName }: { name: string; institutionName: string }): string =>
  name.includes(institutionName) ? name : `${name} · ${institutionName}`;
