import type { CardLimits } from '@pfa/core/ledger';
import { sumCents, type Cents } from '@pfa/core/money';
import { z } from 'zod';
import { money } from './fields.ts';
import { allItemsOf, parseEach, parseOrFail } from './parse.ts';

const limitLines = z.object({ data: z.array(z.looseObject({ creditLineLimitType: z.string() })) });

const totalLine = z.object({
  consolidationType: z.string(),
  identificationNumber: z.string(),
  usedAmount: money,
  limitAmount: money.nullish(),
  availableAmount: money.nullish(),
  customizedLimitAmount: money.nullish(),
});

function limitsOfLine(line: z.infer<typeof totalLine>): CardLimits {
  const { usedAmount: usedCents, availableAmount: available, customizedLimitAmount: customised } = line;
  const limit = customised && customised - usedCents === available ? customised : line.limitAmount;
  if (!limit || limit < 0) return { usedCents, creditLimitCents: null, availableLimitCents: null };
  return { usedCents, creditLimitCents: limit, availableLimitCents: available ?? limit - usedCents };
}

/** Unknown as soon as one part is. */
function totalOf(lines: CardLimits[], figure: keyof CardLimits): Cents | null {
  const isKnown = lines.length > 0 && lines.every((line) => line[figure] !== null);
  return isKnown ? sumCents(lines, (line) => line[figure] ?? 0) : null;
}

/** A shared limit is repeated for each card number and each kind of operation, and counts once. */
export function parseLimits(body: unknown): CardLimits {
  const totals = parseOrFail(limitLines, body).data.filter(
    (line) => line.creditLineLimitType === 'LIMITE_CREDITO_TOTAL',
  );
  const lines = allItemsOf(parseEach(totals, totalLine));
  const shared = lines.find((line) => line.consolidationType === 'CONSOLIDADO');
  if (shared) return limitsOfLine(shared);

  const perCard = [...new Map(lines.map((line) => [line.identificationNumber, limitsOfLine(line)])).values()];
  return {
    usedCents: totalOf(perCard, 'usedCents'),
    creditLimitCents: totalOf(perCard, 'creditLimitCents'),
    availableLimitCents: totalOf(perCard, 'availableLimitCents'),
  };
}
