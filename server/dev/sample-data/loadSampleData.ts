import type {AppContext} from '../../src/context.js';
import {runTransaction} from '../../src/db/database.js';
import {insertCatalogue} from './catalogue/insertCatalogue.js';
import {readSampleModels} from './catalogue/readSampleModels.js';
import {createPhotoRegistry} from './createPhotoRegistry.js';
import {insertArticles} from './insertArticles.js';
import {insertDealers} from './insertDealers.js';
import {insertReviews} from './insertReviews.js';
import {insertUsers} from './insertUsers.js';
import type {SampleContext} from './SampleContext.js';
import {writeBrochures} from './writeBrochures.js';

const PROGRESS_STEP_PERCENT = 25;

/**
 * Needs an empty catalogue and the test users. The rows are committed only after
 * every file is written; file names are fixed, so a retry overwrites any leftovers.
 */
export async function loadSampleData(
  {db, clock, mediaStore}: AppContext,
  printLine: (line: string) => void = console.log,
): Promise<void> {
  printLine('Loading sample data…');
  const models = readSampleModels();
  const photoRegistry = createPhotoRegistry();
  await runTransaction(db, async tx => {
    await insertRows({tx, now: clock.now(), models, photoRegistry});
    await Promise.all([
      photoRegistry.writePhotos(mediaStore, createProgressPrinter(printLine)),
      writeBrochures(mediaStore, models),
    ]);
  });
}

async function insertRows(sample: SampleContext): Promise<void> {
  await insertCatalogue(sample);
  await insertArticles(sample);
  await insertDealers(sample);
  const users = await insertUsers(sample);
  await insertReviews(sample, users);
}

function createProgressPrinter(
  printLine: (line: string) => void,
): (fraction: number) => void {
  let nextPercent = PROGRESS_STEP_PERCENT;
  return fraction => {
    if (fraction * 100 >= nextPercent) {
      printLine(`Loading sample data… ${nextPercent}%`);
      nextPercent += PROGRESS_STEP_PERCENT;
    }
  };
}
