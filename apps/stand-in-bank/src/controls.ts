import type { Quota } from './api/quota.ts';
import type { Bank } from './context.ts';
import { newInstitution } from './institutions.ts';
import type { StandInBank } from './types.ts';

const END_REASONS = { expired: 'CONSENT_MAX_DATE_REACHED', revoked: 'CUSTOMER_MANUALLY_REVOKED' } as const;

/** How tests set up and inspect one institution. */
export const controlsOf = (bank: Bank, quota: Quota) =>
  ({
    serve(cpf, setup) {
      const served = bank.institutions.get(setup.id)?.served;
      const institution = { ...newInstitution(setup), ...(served && { served }) };
      institution.served.set(bank.customers.idOf(cpf), { accounts: setup.accounts, cards: setup.cards });
      bank.institutions.set(setup.id, institution);
    },
    setDown(institutionId, down) {
      const institution = bank.institutions.get(institutionId);
      if (!institution) throw new Error(`The stand-in bank has no institution "${institutionId}"`);
      institution.down = down;
    },
    endConsents(institutionId, cpf, reason) {
      for (const consent of bank.consents.authorisedFor(institutionId, bank.customers.idOf(cpf))) {
        bank.consents.reject(consent, END_REASONS[reason]);
      }
    },
    misbehave: (institutionId, behaviour) => bank.behaviours.start(institutionId, behaviour),
    pause(institutionId, path) {
      let release: () => void;
      const released = new Promise<void>((resolve) => (release = resolve));
      const reached = new Promise<void>((arrive) => {
        const until = () => {
          arrive();
          return released;
        };
        bank.behaviours.start(institutionId, { kind: 'wait', path, times: 1, until });
      });
      return { reached, release: () => release() };
    },
    callCounts: (institutionId, cpf) => ({ ...quota.countsOf(institutionId, bank.customers.idOf(cpf)) }),
    cappedCalls: quota.refused,
  }) satisfies Partial<StandInBank>;
