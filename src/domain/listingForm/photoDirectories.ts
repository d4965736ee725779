/** Relative to the document directory. An edit never touches the draft's files. */
export const PHOTO_DIRECTORIES = {
  draft: 'listing-photos/draft',
  edit: 'listing-photos/edit',
} as const;
