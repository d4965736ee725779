export const priceEstimate = {
  title: 'Price check',
  labels: {
    unusuallyLow: 'Unusually low',
    good: 'Good price',
    fair: 'Fair price',
    high: 'High price',
  },
  range: {
    car: 'Similar cars ask {{range}}',
    bike: 'Similar bikes ask {{range}}',
  },
  source: 'From {{comparableCount}} listings by other sellers',
  caution: {
    buyer:
      'A price this low can mean hidden damage or a scam. See the vehicle and its papers before you pay anything.',
    seller:
      'Buyers see a caution on a price this low. Check that it has no missing digit.',
  },
} as const;
