import type {Schemas} from '../../api/apiTypes';
import type {AppServices} from '../../api/AppServices';
import {openLiveConnection, type LiveConnection} from './openLiveConnection';

/** Scrolling changes the visible listings often, and each change costs a request. */
const REOPEN_DELAY_MS = 300;

/** The server's limit for one stream. */
const MAX_LISTING_COUNT = 100;

export interface LiveUpdates {
  /** Returns the function that disconnects. */
  connect(): () => void;
  /** Returns the function that stops watching. */
  watchListings(listingIds: string[]): () => void;
}

export function createLiveUpdates(
  services: AppServices,
  onEvent: (event: Schemas['LiveEvent']) => void,
): LiveUpdates {
  const watchedIdLists = new Set<string[]>();
  let requestedIds: string[] = [];
  let connection: LiveConnection | undefined;
  let reopenTimer: ReturnType<typeof setTimeout> | undefined;

  function getWatchedIds(): string[] {
    return [...new Set([...watchedIdLists].flat())].slice(-MAX_LISTING_COUNT);
  }

  /** A listing that has left the screen can stay in the stream: its events are harmless. */
  function reopenForNewListings(): void {
    if (getWatchedIds().some(id => !requestedIds.includes(id))) {
      connection?.reopen();
    }
  }

  return {
    connect() {
      connection = openLiveConnection(
        services,
        () => (requestedIds = getWatchedIds()),
        onEvent,
      );
      return () => {
        clearTimeout(reopenTimer);
        connection?.close();
        connection = undefined;
      };
    },
    watchListings(listingIds) {
      watchedIdLists.add(listingIds);
      clearTimeout(reopenTimer);
      reopenTimer = setTimeout(reopenForNewListings, REOPEN_DELAY_MS);
      return () => {
        watchedIdLists.delete(listingIds);
      };
    },
  };
}
