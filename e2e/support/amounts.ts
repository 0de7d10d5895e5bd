import type { Cents } from '@pfa/core/money';
import type { Locator } from '@playwright/test';

/** The first amount in each element, read as a user would and without the product's own parser. */
export async function amountsIn(elements: Locator): Promise<Cents[]> {
  return (await elements.allInnerTexts()).map((text) => {
    const [amount] = /-?R\$\s[\d.]+,\d\d/.exec(text) ?? [];
    if (!amount) throw new Error(`No amount in "${text}"`);
    return Number(amount.replace(/[^\d-]/g, ''));
  });
}

export const sum = (amounts: Cents[]): Cents => amounts.reduce((total, cents) => total + cents, 0);
