import type { Area } from '../area';

export const recipesArea: Area = {};
