import { Agent, request } from 'undici';
import type { StandInBank } from '../types.ts';

/** A browser just able enough for the consent page: cookies, redirects within the bank, and one form. */
export const browserTrusting =
  (ca: string): StandInBank['decide'] =>
  async (authorisationUrl, decision, resourceIds) => {
    const dispatcher = new Agent({ connect: { ca } });
    const cookies = new Map<string, string>();

    async function visit(url: URL, form?: URLSearchParams): Promise<string> {
      const { statusCode, headers, body } = await request(url, {
        dispatcher,
        method: form ? 'POST' : 'GET',
        body: form?.toString(),
        headers: { cookie: [...cookies.values()].join('; ') },
        reset: true,
      });
      const page = await body.text();
      for (const cookie of [headers['set-cookie'] ?? []].flat()) {
        cookies.set(cookie.replace(/=.*/, ''), cookie.replace(/;.*/, ''));
      }
      if (typeof headers.location === 'string') {
        const next = new URL(headers.location, url);
        return next.origin === url.origin ? visit(next) : next.href;
      }
      if (statusCode !== 200 || form) throw new Error(`The consent page answered ${statusCode}`);
      const ticked = resourceIds ?? page.match(/(?<=name="resource" value=")[^"]+/g) ?? [];
      const answer = new URLSearchParams({ decision });
      for (const id of ticked) answer.append('resource', id);
      return visit(url, answer);
    }

    return visit(new URL(authorisationUrl));
  };
