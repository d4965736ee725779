import type {Transaction} from '../../src/db/database.js';
import type {SampleModel} from './catalogue/readSampleModels.js';
import type {PhotoRegistry} from './createPhotoRegistry.js';

/** What each step of the load receives. */
export interface SampleContext {
  tx: Transaction;
  now: Date;
  /** In descending order of popularity. */
  models: SampleModel[];
  photoRegistry: PhotoRegistry;
}
