import { addMonthsToDay, saoPauloDay } from '@pfa/core/calendar';
import { cpf } from 'cpf-cnpj-validator';
import { z } from 'zod';
import type { Consent } from '../consents.ts';
import { badRequest, notFound, Refusal, type Reply } from '../http.ts';
import { wholeSeconds } from '../items.ts';
import { permissionsOf, wholeGroupsIn } from '../permissions.ts';
import type { Api, Call, UserCall } from './route.ts';

const terms = z.object({
  loggedUser: z.object({
    document: z.object({
      identification: z
        .string()
        .regex(/^\d{11}$/)
        .refine((digits) => cpf.isValid(digits)),
      rel: z.literal('CPF'),
    }),
  }),
  expirationDateTime: z.iso.datetime({ precision: 0 }).optional(),
});
const creation = terms.extend({ permissions: z.array(z.string()).min(1) });

function dataOf<Data>(schema: z.ZodType<Data>, body: unknown): Data {
  const parsed = z.object({ data: schema }).safeParse(body);
  if (!parsed.success) throw badRequest(`Campo inválido: ${parsed.error.issues[0]?.path.join('.')}.`);
  return parsed.data.data;
}

function checkExpiry({ today }: Call, expiry: string | undefined, mustFollow: Date): void {
  if (expiry === undefined) return;
  const instant = new Date(expiry);
  if (instant <= mustFollow || saoPauloDay(instant) > addMonthsToDay(today, 12)) {
    throw new Refusal(422, 'DATA_EXPIRACAO_INVALIDA', 'A validade deve ser futura e de no máximo um ano.');
  }
}

function grantable({ institution }: Call, asked: string[]): string[] {
  const groups = wholeGroupsIn(asked);
  const whole = permissionsOf(groups);
  if (groups.length === 0 || !asked.includes('RESOURCES_READ') || asked.some((it) => !whole.includes(it))) {
    throw new Refusal(422, 'COMBINACAO_PERMISSOES_INCORRETA', 'Peça as permissões em grupos completos.');
  }
  const offered = groups.filter((group) => institution.products.includes(group.product));
  if (offered.length === 0) {
    throw new Refusal(422, 'SEM_PERMISSOES_FUNCIONAIS_RESTANTES', 'Não oferecemos os produtos pedidos.');
  }
  return permissionsOf(offered);
}

function describe({ bank, url }: Call, status: number, consent: Consent): Reply {
  const extra = bank.behaviours
    .ofKind(consent.institutionId, 'extra-permissions')
    .filter((it) => !it.onlyOnceAuthorised || consent.status === 'AUTHORISED');
  const data = {
    consentId: consent.id,
    status: consent.status,
    creationDateTime: consent.createdAt,
    statusUpdateDateTime: consent.updatedAt,
    expirationDateTime: consent.expiresAt,
    permissions: [...consent.permissions, ...extra.flatMap((it) => it.permissions)],
    rejection: consent.rejection,
  };
  const meta = { requestDateTime: wholeSeconds(bank.options.now()) };
  return { status, body: { data, links: { self: url.href }, meta } };
}

function consentInPath({ bank, ids, clientId }: Call): Consent {
  const consent = bank.consents.find(ids[0] ?? '', clientId);
  if (!consent) throw notFound();
  return consent;
}

function create(call: Call): Reply {
  const { loggedUser, expirationDateTime, permissions } = dataOf(creation, call.body);
  checkExpiry(call, expirationDateTime, call.bank.options.now());
  const consent = call.bank.consents.create({
    institutionId: call.institution.id,
    clientId: call.clientId,
    customer: call.bank.customers.idOf(loggedUser.document.identification),
    permissions: grantable(call, permissions),
    expiresAt: expirationDateTime,
  });
  return describe(call, 201, consent);
}

function revoke(call: Call): Reply {
  const consent = consentInPath(call);
  if (consent.status === 'REJECTED') {
    throw new Refusal(422, 'CONSENTIMENTO_EM_STATUS_REJEITADO', 'O consentimento já foi encerrado.');
  }
  const wasAuthorised = consent.status === 'AUTHORISED';
  call.bank.consents.reject(
    consent,
    wasAuthorised ? 'CUSTOMER_MANUALLY_REVOKED' : 'CUSTOMER_MANUALLY_REJECTED',
  );
  return { status: 204 };
}

function extend(call: UserCall): Reply {
  const { consent, headers } = call;
  if (!headers['x-fapi-customer-ip-address'] || !headers['x-customer-user-agent']) {
    throw badRequest('A renovação exige o endereço e o navegador do cliente.');
  }
  const { loggedUser, expirationDateTime } = dataOf(terms, call.body);
  if (
    consentInPath(call) !== consent ||
    call.bank.customers.idOf(loggedUser.document.identification) !== consent.customer
  ) {
    throw new Refusal(403, 'ACESSO_NEGADO', 'O consentimento é de outro cliente.');
  }
  checkExpiry(call, expirationDateTime, new Date(consent.expiresAt ?? '2300-01-01'));
  call.bank.consents.update(consent, { expiresAt: expirationDateTime });
  return describe(call, 201, consent);
}

export const consentsApi: Api = {
  family: 'consents',
  base: '/open-banking/consents/v3',
  version: '3.3.1',
  scope: 'openid',
  routes: [
    { method: 'POST', path: '/consents', token: 'client', handle: create },
    {
      method: 'GET',
      path: '/consents/{consentId}',
      token: 'client',
      handle: (call) => describe(call, 200, consentInPath(call)),
    },
    { method: 'DELETE', path: '/consents/{consentId}', token: 'client', handle: revoke },
    { method: 'POST', path: '/consents/{consentId}/extends', token: 'user', handle: extend },
  ],
};
