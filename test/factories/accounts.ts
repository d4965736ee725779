import type {Schemas} from '../../src/api/apiTypes';

export function buildSession(
  user: Partial<Schemas['User']> = {},
): Schemas['SignInResult'] {
  return {
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    user: {
      id: '6f1c1c0e-5d0b-4a53-9d55-0a5d1c7b9e01',
      phone: '+919876543210',
      phoneVerified: true,
      displayName: 'Asha Kulkarni',
      city: null,
      role: 'user',
      createdAt: '2027-01-01T00:00:00.000Z',
      ...user,
    },
  };
}

export function buildAppSettings(
  values: Partial<Schemas['AppSettings']> = {},
): Schemas['AppSettings'] {
  return {
    helplinePhone: null,
    helplineHours: null,
    messagingPhone: null,
    grievanceContact: null,
    disclaimer: 'Prices are estimates.',
    terms: '# Selling\nList only a vehicle that you own.',
    privacy: '# What we store\nYour mobile number.',
    disclaimerHindi: 'कीमतें अनुमान हैं।',
    termsHindi: '# बेचना\nसिर्फ़ अपनी गाड़ी डालें।',
    privacyHindi: '# हम क्या रखते हैं\nआपका मोबाइल नंबर।',
    ...values,
  };
}
