import type { DocumentKind, OrderDocument } from '../records/document';

const PREFIXES: Record<DocumentKind, string> = { quote: 'Q', invoice: 'INV' };
const NUMBER = /^[A-Z]+-(\d{1,9})(?:-[A-Z]+)?$/;

/** "INV-0042", or with the letter of a device that took it offline, "INV-0042-B". */
export function documentNumber(kind: DocumentKind, place: number, deviceLetter?: string): string {
  const number = `${PREFIXES[kind]}-${String(place).padStart(4, '0')}`;
  return deviceLetter ? `${number}-${deviceLetter}` : number;
}

/** 42 for "INV-0042-B", and 0 for a number that is not in the sequence. */
export const placeInSequence = (number: string): number => Number(NUMBER.exec(number)?.[1] ?? 0);

/** The highest place in its sequence that a document of that kind has, or 0. */
export const lastPlaceUsed = (documents: readonly OrderDocument[], kind: DocumentKind): number =>
  documents
    .filter(document => document.kind === kind)
    .reduce((last, { number }) => Math.max(last, placeInSequence(number)), 0);
