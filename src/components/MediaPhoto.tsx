import type {ComponentProps} from 'react';
import {useMediaUri} from '../hooks/useMediaUri';
import {Photo} from './Photo';

interface MediaPhotoProps extends Omit<ComponentProps<typeof Photo>, 'uri'> {
  /** A media path from the API. */
  path: string | null | undefined;
  size?: 'card' | 'hero';
}

export function MediaPhoto({
  path,
  size = 'card',
  ...photoProps
}: MediaPhotoProps) {
  const getMediaUri = useMediaUri();
  return <Photo {...photoProps} uri={path && getMediaUri(path, size)} />;
}
