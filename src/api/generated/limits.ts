// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  "OtpRequest": {
    "phone": {
      "maxLength": 30
    }
  },
  "OtpVerification": {
    "phone": {
      "maxLength": 30
    },
    "code": {
      "minLength": 6,
      "maxLength": 6
    }
  },
  "ProfileUpdate": {
    "displayName": {
      "minLength": 1,
      "maxLength": 60
    }
  }
} as const;
