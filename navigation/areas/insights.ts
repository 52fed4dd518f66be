import type { Area } from '../area';

export const insightsArea: Area = {};
