declare const setTimeZone: (zone: string) => void;

/** Puts the phone in another zone until the test ends. Tests start in Europe/London. */
export const travelTo = (zone: string) => setTimeZone(zone);
