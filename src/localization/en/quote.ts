export const quote = {
  title: 'On-road price',
  city: 'City',
  chooseCity: 'Choose your city',
  cityPromptTitle: 'Where will you register it?',
  cityPromptMessage:
    'Road tax and insurance depend on the city. Choose yours to see every charge. No phone number needed.',
  errorTitle: "Couldn't load the price",
  charges: {
    exShowroom: 'Ex-showroom',
    roadTax: 'Road tax',
    cess: 'Cess',
    stateFee: 'State fees',
    parkingFee: 'Municipal parking fee',
    registration: 'Registration',
    smartCard: 'RC smart card',
    numberPlate: 'Number plates',
    hypothecation: 'Hypothecation',
    insurance: 'Insurance, list price',
    tcs: 'TCS',
    fastag: 'FASTag',
  },
  rates: {
    exShowroomPrice: '{{label}} ({{percent}}%)',
    preGstPrice: '{{label}} ({{percent}}% before GST)',
    insuredValue: '{{label}} ({{percent}}% of IDV)',
    roadTax: '{{label}} ({{percent}}% of tax)',
    premium: '{{label}} ({{percent}}% of premium)',
  },
  waived: '{{label}} (waived)',
  unknownAmount: 'Not known',
  total: 'On-road in {{city}}',
  rangeTitle: 'On-road range for {{city}}',
  rangeReasons: {
    missingTaxRule:
      "We don't have the {{state}} road tax for this vehicle, so this is the range across the states we cover. A dealer can give you the exact figure.",
    missingSpecs:
      "Some charges depend on an engine, motor or length figure that we don't have for this variant yet.",
  },
  checkedOn: 'Rates checked on {{date}}',
  approximateNote: '≈ is approximate.',
  exclusionsNote:
    'Insurance often costs less. Dealer handling and accessories are extra.',
  loan: 'Buying with a loan',
  loanDescription: "Adds the RTO's hypothecation fee",
} as const;
