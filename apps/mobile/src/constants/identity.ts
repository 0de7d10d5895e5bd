export const APP_NAME = 'Finanças Pessoais';
