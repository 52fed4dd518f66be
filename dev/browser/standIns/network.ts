import type { Account } from '../../../shared/contract';
import { phoneState, updatePhone } from '../phoneState';
import { connectivity } from './connectivity';

const TIMES_THE_SERVER_CHECKS = /(?<="(?:updatedAt|deliveredAt|tickedAt|adjustedAt)":")[^"]+/g;
const TIMES_THE_APP_TRUSTS = /(?<="(?:serverTime|trialEndsAt)":")[^"]+/g;

function toPhoneTime(instant: string): string {
  return new Date(Date.parse(instant) + phoneState().clockOffsetMs).toISOString();
}

function toServerTime(instant: string): string {
  const time = Date.parse(instant);
  const lead = time > Date.now() ? Math.max(0, phoneState().clockOffsetMs) : 0;
  return new Date(time - lead).toISOString();
}

/**
 * The pretend phone's network, between the real HTTP client and the real server. It cuts requests
 * off while offline, notes the account for the panel, and hides a moved clock from both ends,
 * since the app would correct it and the server would refuse its stamps.
 */
export async function phoneFetch(
  url: string,
  { body, ...request }: RequestInit,
): Promise<Response> {
  if (!connectivity.isOnline()) throw new TypeError('Network request failed');

  const response = await fetch(url, {
    ...request,
    body: typeof body === 'string' ? body.replace(TIMES_THE_SERVER_CHECKS, toServerTime) : body,
  });
  if (!response.headers.get('content-type')?.includes('json')) return response;

  const reply = (await response.text()).replace(TIMES_THE_APP_TRUSTS, toPhoneTime);
  const { account } = JSON.parse(reply) as { account?: Account };
  if (account) updatePhone({ account });
  return new Response(reply, response);
}
