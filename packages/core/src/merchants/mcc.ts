import { kindEntries, type KindTable, type MerchantKind } from './kinds.ts';

/** ISO 18245 merchant category codes and ranges. `?` marks a catch-all code, which any word in the name beats. */
const CODES: KindTable = {
  supermarket: '5411, 5300',
  bakery: '5462',
  butcher: '5422',
  grocery: '5451, 5921, ?5499, ?5441',
  restaurant: '5811-5812',
  bar: '5813',
  snack: '5814',
  fuel: '5541-5542, 5172, 5552, 5983',
  ride: '4121',
  transit: '4111-4112, 4131, ?4789',
  parking: '7523',
  toll: '4784',
  vehicle: '5013, 5511, 5521, 5531-5533, 5571, 7531-7549',
  'car-rental': '3351-3500, 7512-7513',
  rent: '6513',
  telecom: '4814',
  home: '1711, 1731, 7342, 7349, ?4900',
  pharmacy: '5912, 5122',
  medical: '4119, 5047, 5975-5976, 8011, 8031, 8041, 8049-8071, 8099',
  dentist: '8021',
  optician: '8042-8044',
  gym: '?7997',
  cinema: '7832',
  events: '7911, 7922, 7929, 7991, 7996, 7998, ?7999',
  travel: '3000-3350, 3501-3999, 4411, 4511, 4582, 4722, 7011-7012, 7032-7033',
  games: '5816, 7993-7994',
  betting: '7800-7802, 7995',
  club: '7932-7933, 7941, 7992',
  marketplace: '5262, ?5964-5965, ?5969',
  clothing: '5137, 5139, 5611-5699, 5931, 5948',
  electronics: '4812, 5045, 5722, 5732, 5946',
  homeware: '5200-5261, 5712-5719',
  cosmetics: '5977',
  books: '5111, 5192, 5942-5943, 5994',
  store: '5733, 5940-5941, 5944-5945, 5947, 5949, 5970, 5992-5993, ?5309-5399, ?5999',
  streaming: '4899, 5815',
  software: '5734, 5817-5818, 7372, ?4816',
  membership: '5968',
  pet: '742, 5995',
  education: '8211-8299, 8351',
  beauty: '7230, 7297-7298',
  insurance: '5960, ?6300',
  services: '7210-7216, 8111, 8931, 9402',
  donation: '8398, 8661',
  tax: '9211-9311',
  cash: '6010-6011',
};

const BY_CODE = new Map(
  kindEntries(CODES).flatMap(({ kind, entry }) => {
    const [first = 0, last = first] = entry.replace('?', '').split('-').map(Number);
    const meaning = { kind, generic: entry.startsWith('?') };
    return Array.from({ length: last - first + 1 }, (_, offset) => [first + offset, meaning] as const);
  }),
);

export const kindOfMcc = (
  mcc: number | null | undefined,
): { kind: MerchantKind; generic: boolean } | undefined => (mcc ? BY_CODE.get(mcc) : undefined);
