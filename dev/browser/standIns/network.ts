import type { Account } from '../../../shared/contract';
import { API_PATH } from '../../paths';
import { phoneState, updatePhone } from '../phoneState';
import { connectivity } from './connectivity';

const TIMES_THE_SERVER_CHECKS = /(?<="(?:updatedAt|deliveredAt|tickedAt|adjustedAt)":")[^"]+/g;
const TIMES_THE_APP_TRUSTS = /(?<="(?:serverTime|trialEndsAt)":")[^"]+/g;

const shifted = (instant: string, byMs: number): string =>
  new Date(Date.parse(instant) + byMs).toISOString();

/**
 * Puts the pretend phone's network between the real HTTP client and the real server. It cuts
 * requests off while offline, notes the account for the panel, and hides a moved clock from both
 * ends, since the app would correct it and the server would refuse its stamps.
 */
export function routeApiThroughPhone(): void {
  const browserFetch = window.fetch.bind(window);

  window.fetch = async (input, init) => {
    const url = new URL(input instanceof Request ? input.url : input, location.href);
    if (!url.pathname.startsWith(API_PATH)) return browserFetch(input, init);
    if (!connectivity.isOnline()) throw new TypeError('Network request failed');

    const body =
      typeof init?.body === 'string'
        ? init.body.replace(TIMES_THE_SERVER_CHECKS, time =>
            Date.parse(time) > Date.now()
              ? shifted(time, -Math.max(0, phoneState().clockOffsetMs))
              : time,
          )
        : init?.body;
    const response = await browserFetch(input, { ...init, body });
    if (!response.headers.get('content-type')?.includes('json')) return response;

    const reply = (await response.text()).replace(TIMES_THE_APP_TRUSTS, time =>
      shifted(time, phoneState().clockOffsetMs),
    );
    const { account } = JSON.parse(reply) as { account?: Account };
    if (account) updatePhone({ account });
    return new Response(reply, response);
  };
}
