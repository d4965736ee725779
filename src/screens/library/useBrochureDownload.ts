import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {Schemas} from '../../api/apiTypes';
import {ENTRY_FILE_NAMES} from '../../features/library/libraryPaths';
import type {LibraryFile} from '../../features/library/saveLibraryItem';
import {useLibrarySaver} from '../../features/library/useLibrarySaver';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useIsRestored} from '../../hooks/useIsRestored';
import {useMediaUri} from '../../hooks/useMediaUri';
import type {LibraryEntry} from '../../store/librarySlice';

type Interruption = 'cancelled' | 'failed' | 'libraryFull';

export interface BrochureDownload {
  status: 'downloading' | 'offline' | Interruption;
  receivedBytes: number;
  totalBytes: number | null;
  cancel: () => void;
  retry: () => void;
}

const NO_PROGRESS = {receivedBytes: 0, totalBytes: null as number | null};

/** Saves the model's brochure while the screen is open, unless `entry` is up to date. */
export function useBrochureDownload(
  model: Schemas['ModelDetail'] | undefined,
  entry: LibraryEntry | undefined,
): BrochureDownload {
  const {saveItem} = useLibrarySaver();
  const getMediaUri = useMediaUri();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isRestored = useIsRestored('library');
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [interruption, setInterruption] = useState<Interruption>();

  const downloadBrochure = useEffectEvent(
    async (brochureUrl: string, signal: AbortSignal) => {
      if (!model) {
        return;
      }
      const {id, brandName, name, shareUrl, coverUrl} = model;
      const files: LibraryFile[] = [
        {
          path: ENTRY_FILE_NAMES.brochure,
          url: getMediaUri(brochureUrl, 'full'),
          signal,
          onProgress: (receivedBytes, totalBytes) =>
            setProgress({receivedBytes, totalBytes}),
        },
      ];
      if (coverUrl) {
        const url = getMediaUri(coverUrl, 'card');
        files.push({path: ENTRY_FILE_NAMES.thumbnail, url, signal});
      }
      const title = `${brandName} ${name}`;
      setProgress(NO_PROGRESS);
      const outcome = await saveItem(id, async () => ({
        item: {type: 'brochure', id, title, shareUrl, revision: brochureUrl},
        files,
      }));
      if (outcome !== 'saved' && !signal.aborted) {
        setInterruption(outcome);
      }
    },
  );

  const canDownload = isRestored && isFocused && !isOffline && !interruption;
  const missingUrl =
    model?.brochureUrl === entry?.revision ? null : model?.brochureUrl;
  useEffect(() => {
    if (!canDownload || !missingUrl) {
      return undefined;
    }
    const controller = new AbortController();
    downloadBrochure(missingUrl, controller.signal);
    return () => controller.abort();
  }, [canDownload, missingUrl]);

  return {
    ...progress,
    status: isOffline ? 'offline' : (interruption ?? 'downloading'),
    cancel: () => setInterruption('cancelled'),
    retry: () => setInterruption(undefined),
  };
}
