import { randomInt } from 'node:crypto';

/** No vowels, so that it spells nothing, and nothing that is misread when typed from a card. */
const CHARACTERS = 'bcdfghjkmnpqrstvwxz23456789';
const LENGTH = 10;

export const newBookingSlug = (): string =>
  Array.from({ length: LENGTH }, () => CHARACTERS.charAt(randomInt(CHARACTERS.length))).join('');
