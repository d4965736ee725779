import type {AppContext} from '../../../src/context.js';
import {refreshPriceEstimatesJob} from '../../../src/priceEstimates/refreshPriceEstimatesJob.js';
import type {SampleModel} from '../catalogue/readSampleModels.js';

/** Runs the nightly refresh at once, so that the first list shows price labels. */
export async function estimateSamplePrices(
  context: AppContext,
  models: SampleModel[],
): Promise<void> {
  for (const {id} of models) {
    await refreshPriceEstimatesJob.handler(context, {
      modelId: id,
      scope: 'all',
    });
  }
}
