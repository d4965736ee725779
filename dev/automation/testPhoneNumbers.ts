/** The test logins that the dev server creates and prints. */
export const testPhoneNumbers = {
  seller: '+919000000001',
  buyer: '+919000000002',
  editor: '+919000000003',
  dealer: '+919000000004',
} as const;
