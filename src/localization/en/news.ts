export const news = {
  kinds: {news: 'News', review: 'Review', launch: 'Launch'},
  byline: '{{time}} · {{minutes}} min read',
} as const;
