import type {Schemas} from '../../src/api/apiTypes';
import {buildModelSummary} from './catalogue';

export function buildHome(
  values: Partial<Schemas['Home']> = {},
): Schemas['Home'] {
  return {
    featuredArticles: [],
    trendingModels: [buildModelSummary()],
    upcomingModels: [],
    latestArticles: [],
    ...values,
  };
}
