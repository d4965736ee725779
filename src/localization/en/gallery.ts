export const gallery = {
  title: 'Photos',
  errorTitle: "Couldn't load the photos",
  photoErrorTitle: "Couldn't load this photo",
  emptyTitle: 'No photos',
  emptyMessage: 'There are no photos of this vehicle to show.',
  goBack: 'Go back',
  share: 'Share',
  shareFailed:
    "Couldn't share this photo. Check your connection and try again.",
  offline: "You're offline. Sharing needs a connection.",
  credit: 'Photo: {{credit}}',
  showPhoto: 'Show photo {{position}}',
} as const;
