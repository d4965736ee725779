import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {AppContext} from '../../src/context.js';
import {runTransaction} from '../../src/db/database.js';
import {appSettings} from '../../src/db/schema/appSettings.js';
import {insertCatalogue} from './catalogue/insertCatalogue.js';
import {readSampleModels} from './catalogue/readSampleModels.js';
import {createPhotoRegistry} from './createPhotoRegistry.js';
import {insertArticles} from './insertArticles.js';
import {insertBookings} from './insertBookings.js';
import {insertDealers} from './insertDealers.js';
import {insertEnquiries} from './insertEnquiries.js';
import {insertFeedback} from './insertFeedback.js';
import {insertReports} from './insertReports.js';
import {insertReviews} from './insertReviews.js';
import {insertUsers} from './insertUsers.js';
import {estimateSamplePrices} from './listings/estimateSamplePrices.js';
import {insertListings} from './listings/insertListings.js';
import type {SampleContext} from './SampleContext.js';
import {writeBrochures} from './writeBrochures.js';

const PROGRESS_STEP_PERCENT = 25;

/** No subscriber number starts with 0, so nobody can dial these. */
const HELPLINE_SETTINGS = {
  helplinePhone: '+912000001800',
  helplineHours: 'Mon–Sat, 9 am – 7 pm',
  messagingPhone: '+912000001801',
  grievanceContact: 'Grievance Officer, grievance@pahiya.example',
};

/**
 * Needs an empty catalogue and the test users. The rows are committed only after
 * every file is written; file names are fixed, so a retry overwrites any leftovers.
 */
export async function loadSampleData(
  context: AppContext,
  printLine: (line: string) => void = console.log,
): Promise<void> {
  const {db, clock, mediaStore} = context;
  printLine('Loading sample data…');
  const models = readSampleModels();
  const photoRegistry = createPhotoRegistry();
  // The transaction is silent while the photos render, so its socket must not time out.
  const pool = new pg.Pool({...db.$client.options, stream: undefined});
  await runTransaction(drizzle({client: pool}), async tx => {
    await insertRows({tx, now: clock.now(), models, photoRegistry});
    await photoRegistry.writePhotos(
      mediaStore,
      createProgressPrinter(printLine),
    );
    await writeBrochures(mediaStore, models);
  }).finally(() => pool.end());
  await estimateSamplePrices(context, models);
}

async function insertRows(sample: SampleContext): Promise<void> {
  await insertCatalogue(sample);
  await insertArticles(sample);
  await insertDealers(sample);
  const users = await insertUsers(sample);
  await insertReviews(sample, users);
  await insertListings(sample, users);
  await insertEnquiries(sample, users);
  await insertBookings(sample, users);
  await insertReports(sample, users);
  await insertFeedback(sample, users);
  await sample.tx.insert(appSettings).values(HELPLINE_SETTINGS);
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
