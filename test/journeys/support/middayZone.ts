/**
 * A zone in which it is now just past noon, and whose clocks never change. So a run has the same
 * time of day whenever it starts, and midnight cannot fall in the middle of a journey.
 */
export function middayZone() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}
