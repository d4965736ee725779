export const navigation = {
  tabs: {
    Home: 'Home',
    Research: 'Research',
    Sell: 'Sell',
    News: 'News',
    More: 'More',
  },
  failure: {
    title: "Couldn't show this screen",
    message: 'Something went wrong. Try again, or go back.',
  },
  loadMore: 'Show more',
} as const;
