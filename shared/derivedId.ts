import { v5 } from 'uuid';

const CRUMBCOAT_NAMESPACE = '6f1c7c0e-5b0a-4c58-9d4e-3a2f8b7d1e90';

/** The same on every phone, so that two phones doing the same thing make one record. */
export const derivedId = (...parts: (string | number)[]): string =>
  v5(parts.join('/'), CRUMBCOAT_NAMESPACE);
