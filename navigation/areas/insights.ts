import { InsightsListScreen } from '../../screens/insights/InsightsListScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import type { Area } from '../area';

export const insightsArea: Area = { Insights: InsightsScreen, InsightsList: InsightsListScreen };
