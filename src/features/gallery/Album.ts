export interface AlbumPhoto {
  /** A media path from the API. */
  url: string;
  credit?: string | null;
}

export interface Album {
  title: string;
  photos: readonly AlbumPhoto[];
}
