const PORTABILITY = [
  'POST /portabilities',
  'POST /portabilities/{id}/payment',
  'PATCH /portabilities/{id}/cancel',
];
const PIX = ['POST /consents', 'POST /pix/payments', 'PATCH /pix/payments/{id}'];

const WRITING_APIS = {
  'payments/v4': [...PIX, 'PATCH /pix/payments/consents/{id}'],
  'payments/v5': [...PIX, 'PATCH /consents/{id}/pix/payments'],
  'automatic-payments/v2': [
    'POST /recurring-consents',
    'POST /pix/recurring-payments',
    'POST /pix/recurring-payments/{id}/retry',
    'PATCH /recurring-consents/{id}',
    'PATCH /pix/recurring-payments/{id}',
  ],
  'enrollments/v2': [
    'POST /enrollments',
    'POST /enrollments/{id}/fido-registration-options',
    'POST /enrollments/{id}/fido-registration',
    'POST /enrollments/{id}/fido-sign-options',
    'POST /enrollments/{id}/risk-signals',
    'POST /consents/{id}/authorise',
    'POST /recurring-consents/{id}/authorise',
    'PATCH /enrollments/{id}',
  ],
  'credit-portability/v1': PORTABILITY,
  'payroll-credit-portability/v1': [
    ...PORTABILITY,
    'POST /portabilities/{id}/request-discharge',
    'POST /portabilities/{id}/payment-reversal',
  ],
  'webhook/v1': ['POST /payments/v4/pix/payments/{id}'],
};

/** Every published operation that writes. Each institution offers them all under its issuer. */
export const WRITING_ENDPOINTS = Object.entries(WRITING_APIS).flatMap(([api, operations]) =>
  operations.map((operation) => {
    const [method = '', path = ''] = operation.split(' ');
    return { api, method, path: `/open-banking/${api}${path}` };
  }),
);

export const PAYMENT_PATH = '/open-banking/payments/v4/pix/payments';

const WRITING_FAMILIES = new Set(Object.keys(WRITING_APIS).map((api) => api.split('/')[0]));
const DATA_CONSENT_WRITE =
  /^(POST consents\/v3\/consents(\/[^/]+\/extends)?|DELETE consents\/v3\/consents\/[^/]+)$/;

/** Wider than the list: any call to a writing API, and any write elsewhere but to a data consent. */
export function isTripwire(method: string, pathname: string): boolean {
  const apiPath = /\/open-banking\/(.*)/.exec(pathname.toLowerCase())?.[1];
  if (apiPath === undefined) return false;
  if (WRITING_FAMILIES.has(apiPath.split('/')[0])) return true;
  return method !== 'GET' && !DATA_CONSENT_WRITE.test(`${method} ${apiPath}`);
}
