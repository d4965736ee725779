import type {AppContext, Dependencies} from './context.js';
import {createResponseCache} from './http/responseCache.js';
import {openJobQueue} from './jobs/openJobQueue.js';

export async function createContext(
  dependencies: Dependencies,
): Promise<AppContext> {
  return {
    ...dependencies,
    jobQueue: await openJobQueue(dependencies),
    responseCache: createResponseCache(),
    shutdownTasks: [],
  };
}
