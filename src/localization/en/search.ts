export const search = {
  placeholder: 'Cars, bikes or news',
  recent: 'Recent',
  clearRecent: 'Clear',
  examples: 'Try searching for',
  trending: 'Trending',
  groups: {models: 'Models', listings: 'Used vehicles', articles: 'News'},
  errorTitle: "Couldn't search",
  noResults: {
    title: 'No results',
    message: 'Check the spelling, or tell us which vehicle is missing.',
    feedbackText: 'I searched for "{{text}}" and found nothing. ',
  },
} as const;
