export interface LocalPhoto {
  /** Temporary; copy the file before the app can be killed. */
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickerResult =
  | {status: 'picked'; photos: LocalPhoto[]}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface PhotoPicker {
  pickFromGallery(maxCount: number): Promise<PhotoPickerResult>;
  takePhoto(): Promise<PhotoPickerResult>;
}
