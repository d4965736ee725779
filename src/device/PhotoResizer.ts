import type {LocalPhoto} from './PhotoPicker';

export interface ResizeOptions {
  maxEdgePixels: number;
  /** JPEG quality from 1 to 100. */
  quality: number;
}

export interface PhotoResizer {
  /** Writes an upright JPEG to a temporary file. Never enlarges. */
  resizePhoto(
    uri: string,
    options: ResizeOptions,
  ): Promise<LocalPhoto & {sizeBytes: number}>;
}
