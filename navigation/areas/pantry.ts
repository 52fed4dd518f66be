import type { Area } from '../area';

export const pantryArea: Area = {};
