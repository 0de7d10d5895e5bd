import { addMonths, formatMonth, type Month } from '@pfa/core/calendar';
import { CATEGORY_IDS, categoryName } from '@pfa/core/categories';
import { capitalise } from '@pfa/core/text';

export const CATEGORY_OPTIONS = CATEGORY_IDS.map((value) => ({ value, label: categoryName(value) }));

/** `count` months, from `latest` backwards. */
export const monthOptions = (latest: Month, count: number) =>
  Array.from({ length: count }, (_, back) => addMonths(latest, -back)).map((value) => ({
    value,
    label: capitalise(formatMonth(value)),
  }));
