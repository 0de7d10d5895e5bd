/** The first part of the key of every query whose reply is made from bank data. */
export const BANK_DATA = 'bank-data';

export const HOME_KEY = [BANK_DATA, 'home'];
export const DEMO_KEY = ['demo'];
