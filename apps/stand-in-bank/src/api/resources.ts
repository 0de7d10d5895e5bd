import { eligibleResources, type Resource } from '../consents.ts';
import { Refusal } from '../http.ts';
import type { OfficialItem, ResourceStatus } from '../types.ts';
import { read, type Api, type Content, type UserCall } from './route.ts';

function sharedResources({ bank, institution, consent }: UserCall) {
  const held = eligibleResources(institution, consent);
  const forced = bank.behaviours.ofKind(institution.id, 'resource-status');
  return consent.resources.map(({ id, type }) => {
    const item = held.find((resource) => resource.id === id && resource.type === type)?.item;
    const status: ResourceStatus = item
      ? (forced.findLast((it) => it.resourceId === id)?.status ?? 'AVAILABLE')
      : 'UNAVAILABLE';
    return { id, type, item, status };
  });
}

export const availableItems = (call: UserCall, type: Resource['type']): OfficialItem[] =>
  sharedResources(call).flatMap((it) =>
    it.item && it.type === type && it.status === 'AVAILABLE' ? [it.item] : [],
  );

/** The holding that the path names, provided that the user shared it and it can be read now. */
export function readable<Held extends { account: OfficialItem }>(
  call: UserCall,
  type: Resource['type'],
  holdings: Held[],
): Held {
  const resource = sharedResources(call).find((it) => it.id === call.ids[0] && it.type === type);
  if (!resource) throw new Refusal(403, 'RESOURCE_FORBIDDEN', 'O recurso não faz parte do consentimento.');
  const held = holdings.find(({ account }) => account === resource.item);
  if (!held || resource.status !== 'AVAILABLE') {
    throw new Refusal(403, `STATUS_RESOURCE_${resource.status}`, 'O recurso não está disponível.');
  }
  return held;
}

function listResources(call: UserCall): Content {
  if (call.institution.demoHoldings && !call.consent.polled) {
    call.bank.consents.update(call.consent, { polled: true });
    return { status: 202 };
  }
  return {
    list: () => sharedResources(call).map(({ id, type, status }) => ({ resourceId: id, type, status })),
  };
}

export const resourcesApi: Api = {
  family: 'resources',
  base: '/open-banking/resources/v3',
  version: '3.1.0',
  scope: 'resources',
  routes: [read('/resources', { permission: 'RESOURCES_READ' }, listResources)],
};
