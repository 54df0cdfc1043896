/** Both sides of UTC. São Paulo's clock changes skipped midnight, and Apia skipped 2011-12-30. */
export const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Sao_Paulo',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Pacific/Apia',
];

/** Applies until the current test ends. See timeZoneEnvironment.js. */
export function setTimeZone(timeZone: string): void {
  Reflect.get(globalThis, 'setTimeZone')(timeZone);
}
