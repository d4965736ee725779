export const navigation = {
  tabs: {
    Home: 'Home',
    Research: 'Research',
    Sell: 'Sell',
    News: 'News',
    More: 'More',
  },
  loadMore: 'Show more',
} as const;
