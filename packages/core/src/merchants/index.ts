export { brandOf } from './brandOf.ts';
export { BRANDS, type Brand } from './brands.ts';
export { categorise } from './categorise.ts';
export { MERCHANT_KINDS, MERCHANT_KIND_IDS, type MerchantKind } from './kinds.ts';
export { merchantOf } from './merchantOf.ts';
export { ruleMatcher } from './ruleMatcher.ts';
export { searchTextOf } from './searchText.ts';
export { wordsOf } from './words.ts';
