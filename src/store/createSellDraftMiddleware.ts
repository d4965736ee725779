import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';
import type {AppServices} from '../api/AppServices';
import {PHOTO_DIRECTORIES} from '../domain/listingForm/photoDirectories';
import {isDraftRemoved} from './sellDraftSlice';

/** Deletes the draft's photo files together with the draft. */
export function createSellDraftMiddleware(services: AppServices): Middleware {
  const {middleware, startListening} = createListenerMiddleware();
  startListening({
    matcher: isDraftRemoved,
    effect: async () => {
      const {fileSystem} = services.device;
      // In this order, a stored draft never refers to deleted files.
      await services.flushStorage();
      await fileSystem.removePath(
        `${fileSystem.documentDirectory}/${PHOTO_DIRECTORIES.draft}`,
      );
    },
  });
  return middleware;
}
