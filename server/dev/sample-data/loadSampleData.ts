import type {AppContext} from '../../src/context.js';

export async function loadSampleData(context: AppContext): Promise<void> {
  context.logger.info('Loading sample data');
}
