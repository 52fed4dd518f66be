import type { Account } from '../shared/contract';
import { DAY_MS } from '../shared/time/days';
import { CONTROLS_PATH } from './addresses';

export type Plan = Pick<Account, 'subscriptionStatus' | 'trialEndsAt'>;

/** What the panel and the tests may ask of the dev stack, and the real API never offers. */
export type Command = { name: 'prepareDemo' } | { name: 'setPlan'; email: string; plan: Plan };

export const trialEndingIn = (days: number): Plan => ({
  subscriptionStatus: 'trial',
  trialEndsAt: new Date(Date.now() + days * DAY_MS).toISOString(),
});

export async function sendCommand(appUrl: string, command: Command): Promise<void> {
  const response = await fetch(`${appUrl}${CONTROLS_PATH}/`, {
    method: 'PUT',
    body: JSON.stringify(command),
  });
  if (!response.ok) throw new Error(await response.text());
}
