import type {AppContext} from '../context.js';

/** Job data holds ids only, never phone numbers or users' text. */
export interface Job<Data extends object = object> {
  name: string;
  /** Runs the job on this schedule, in India time, with no data. */
  cron?: string;
  /** May run more than once. A rejection retries the job with backoff. */
  handler(context: AppContext, data: Data): Promise<void>;
}

export function defineJob<Data extends object = object>(
  job: Job<Data>,
): Job<Data> {
  return job;
}
