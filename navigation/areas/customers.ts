import type { Area } from '../area';

export const customersArea: Area = {};
