import type { IncomingHttpHeaders } from 'node:http';
import type { Day } from '@pfa/core/calendar';
import type { Consent } from '../consents.ts';
import type { Bank } from '../context.ts';
import type { Reply } from '../http.ts';
import type { Institution } from '../institutions.ts';
import type { OfficialItem } from '../types.ts';

/** An authenticated call that has been matched to a route. */
export interface Call {
  bank: Bank;
  institution: Institution;
  url: URL;
  headers: IncomingHttpHeaders;
  body: unknown;
  /** The path's parameters, in order. */
  ids: string[];
  clientId: string;
  today: Day;
}

export interface UserCall extends Call {
  consent: Consent;
}

export type Content =
  | Reply
  | { item: unknown }
  /** An `endless` list states no total and no last page. */
  | { list: () => OfficialItem[]; endless?: boolean };

interface Address {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
}

interface ClientRoute extends Address {
  token: 'client';
  handle(call: Call): Reply;
}

export interface UserRoute extends Address {
  token: 'user';
  permission?: string;
  /** Successful calls allowed in a month, per customer and resource. */
  cap?: number;
  handle(call: UserCall): Content;
}

export interface Api {
  family: string;
  base: string;
  version: string;
  /** What a user's token must hold. */
  scope: string;
  routes: (ClientRoute | UserRoute)[];
}

export const read = (
  path: string,
  rules: Pick<UserRoute, 'permission' | 'cap'>,
  handle: UserRoute['handle'],
): UserRoute => ({ method: 'GET', token: 'user', path, ...rules, handle });
