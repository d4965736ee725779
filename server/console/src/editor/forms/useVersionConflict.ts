import {useMutation} from '@tanstack/react-query';
import {hasErrorCode} from '../../api/ApiError';
import type {FormValues} from './mergeChanges';

interface VersionConflict {
  /** The record as someone else saved it, while the conflict is unresolved. */
  latestValues: FormValues | undefined;
  /** Takes the error of a failed save. */
  detect(error: unknown): void;
  clear(): void;
}

/** Loads the latest record outside the query cache, whose update would reset the form. */
export function useVersionConflict(
  loadLatestValues: () => Promise<FormValues>,
): VersionConflict {
  const {data, mutate, reset} = useMutation({mutationFn: loadLatestValues});
  return {
    latestValues: data,
    detect(error) {
      if (hasErrorCode(error, 'VERSION_CONFLICT')) {
        mutate();
      }
    },
    clear: reset,
  };
}
