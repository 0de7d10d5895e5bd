export const APP_NAME = 'Finanças Pessoais';

/** The path on our server to which a bank sends the user back. */
export const RETURN_PATH = '/retorno';
/** Where that page forwards the bank's answer, when a phone's browser loaded it instead of the app. */
export const APP_RETURN_URL = `personalfinanceai:/${RETURN_PATH}`;
