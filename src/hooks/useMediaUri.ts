import {useCallback} from 'react';
import {useServices} from './useServices';

const WIDTH_QUERIES = {card: '?width=480', hero: '?width=960', full: ''};

type MediaSize = keyof typeof WIDTH_QUERIES;

/** Returns a function that turns a media path from the API into an absolute URI. */
export function useMediaUri(): (path: string, size: MediaSize) => string {
  const {apiBaseUrl} = useServices();
  return useCallback(
    (path, size) => apiBaseUrl + path + WIDTH_QUERIES[size],
    [apiBaseUrl],
  );
}
