import { startThrowawayStack } from '../../../dev/stack/throwawayStack';

/** With APP_URL set to a running `npm run dev`, the journeys use that and nothing is started. */
export default async function globalSetup() {
  if (process.env.APP_URL) return;
  const { appUrl, stop } = await startThrowawayStack();
  process.env.APP_URL = appUrl;
  return stop;
}
