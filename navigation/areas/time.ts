import type { Area } from '../area';

export const timeArea: Area = {};
