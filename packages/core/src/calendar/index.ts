export * from './businessDays.ts';
export * from './days.ts';
export * from './format.ts';
export * from './saoPaulo.ts';
