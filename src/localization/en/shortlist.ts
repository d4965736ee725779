export const shortlist = {
  title: 'Shortlist',
  kinds: {model: 'New', listing: 'Used'},
  add: 'Add {{title}} to your shortlist',
  remove: 'Remove {{title}} from your shortlist',
  full: 'Your shortlist holds up to {{maxCount}} vehicles. Remove one first.',
  compare: 'Add to Compare',
  priceDrop: '{{amount}} less',
  refreshFailed: "Couldn't check today's prices. These are the ones you saved.",
  availability: {
    sold: 'Sold',
    unavailable: 'Not available',
    discontinued: 'Discontinued',
  },
  emptyTitle: 'Nothing saved yet',
  emptyMessage: {
    model:
      'Tap the heart on a car or bike to keep it here and see when its price drops.',
    listing:
      'Tap the heart on a used vehicle to see when its price drops or it sells.',
  },
  browse: {model: 'Browse new cars', listing: 'Browse used cars'},
} as const;
