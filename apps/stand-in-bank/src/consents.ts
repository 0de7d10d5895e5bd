import { randomUUID } from 'node:crypto';
import { holdingsOf, type Institution } from './institutions.ts';
import { wholeSeconds } from './items.ts';
import type { Store } from './store.ts';
import type { OfficialItem } from './types.ts';

const AUTHORISATION_WINDOW_MS = 60 * 60_000;
const REJECTED_BY = {
  CONSENT_EXPIRED: 'ASPSP',
  CONSENT_MAX_DATE_REACHED: 'ASPSP',
  CUSTOMER_MANUALLY_REJECTED: 'USER',
  CUSTOMER_MANUALLY_REVOKED: 'USER',
};

export interface Consent {
  id: string;
  institutionId: string;
  clientId: string;
  customer: string;
  permissions: string[];
  status: 'AWAITING_AUTHORISATION' | 'AUTHORISED' | 'REJECTED';
  createdAt: string;
  updatedAt: string;
  expiresAt?: string;
  rejection?: { rejectedBy: string; reason: { code: string } };
  /** The accounts and cards that the user ticked. */
  resources: Pick<Resource, 'id' | 'type'>[];
  /** Whether the resources list was ever asked for. */
  polled?: boolean;
}

export interface Resource {
  id: string;
  type: 'ACCOUNT' | 'CREDIT_CARD_ACCOUNT';
  item: OfficialItem;
}

type NewConsent = Pick<Consent, 'institutionId' | 'clientId' | 'customer' | 'permissions' | 'expiresAt'>;

export class Consents {
  constructor(
    private readonly store: Store,
    private readonly now: () => Date,
  ) {}

  create(fields: NewConsent): Consent {
    const createdAt = wholeSeconds(this.now());
    const consent: Consent = {
      ...fields,
      id: `urn:standin:${randomUUID()}`,
      status: 'AWAITING_AUTHORISATION',
      createdAt,
      updatedAt: createdAt,
      resources: [],
    };
    this.store.state.consents[consent.id] = consent;
    this.store.save();
    return consent;
  }

  /** Clients are registered per institution, so a client finds only its own consents there. */
  find(id: string, clientId: string | undefined): Consent | undefined {
    const consent = this.store.state.consents[id];
    if (!consent || !clientId || consent.clientId !== clientId) return undefined;
    this.applyClock(consent);
    return consent;
  }

  /** The consent that an OAuth scope names, when it names exactly one. */
  inScope(scope: unknown, clientId: string | undefined): Consent | undefined {
    const [id, another] = String(scope).match(/(?<=(?:^| )consent:)\S+/g) ?? [];
    return id && !another ? this.find(id, clientId) : undefined;
  }

  authorisedFor(institutionId: string, customer: string): Consent[] {
    return Object.values(this.store.state.consents).filter(
      (it) => it.institutionId === institutionId && it.customer === customer && it.status === 'AUTHORISED',
    );
  }

  update(consent: Consent, changes: Partial<Consent>): void {
    Object.assign(consent, changes, changes.status && { updatedAt: wholeSeconds(this.now()) });
    this.store.save();
  }

  reject(consent: Consent, code: keyof typeof REJECTED_BY): void {
    this.update(consent, {
      status: 'REJECTED',
      rejection: { rejectedBy: REJECTED_BY[code], reason: { code } },
    });
  }

  private applyClock(consent: Consent): void {
    const now = this.now().getTime();
    const { status, createdAt, expiresAt } = consent;
    if (status === 'AWAITING_AUTHORISATION' && now > Date.parse(createdAt) + AUTHORISATION_WINDOW_MS) {
      this.reject(consent, 'CONSENT_EXPIRED');
    } else if (status === 'AUTHORISED' && expiresAt && now >= Date.parse(expiresAt)) {
      this.reject(consent, 'CONSENT_MAX_DATE_REACHED');
    }
  }
}

/** What the customer holds now, of the products that the consent asks for. */
export function eligibleResources(institution: Institution, consent: Consent): Resource[] {
  const { accounts, cards } = holdingsOf(institution, consent.customer);
  const ifAsked = <T>(permission: string, held: T[]) =>
    consent.permissions.includes(permission) ? held : [];
  return [
    ...ifAsked('ACCOUNTS_READ', accounts).map(({ account }): Resource => ({
      id: String(account.accountId),
      type: 'ACCOUNT',
      item: account,
    })),
    ...ifAsked('CREDIT_CARDS_ACCOUNTS_READ', cards).map(({ account }): Resource => ({
      id: String(account.creditCardAccountId),
      type: 'CREDIT_CARD_ACCOUNT',
      item: account,
    })),
  ];
}
