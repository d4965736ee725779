// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  "CreateListingRequest": {
    "customBrandName": {
      "minLength": 1,
      "maxLength": 40
    },
    "customModelName": {
      "minLength": 1,
      "maxLength": 60
    },
    "year": {
      "minimum": 1980
    },
    "kmDriven": {
      "minimum": 0,
      "maximum": 999999
    },
    "owners": {
      "minimum": 1,
      "maximum": 5
    },
    "price": {
      "minimum": 5000,
      "maximum": 50000000
    },
    "description": {
      "minLength": 0,
      "maxLength": 1000
    },
    "photoUrls": {
      "minItems": 1,
      "maxItems": 10
    }
  },
  "UpdateListingRequest": {
    "customBrandName": {
      "minLength": 1,
      "maxLength": 40
    },
    "customModelName": {
      "minLength": 1,
      "maxLength": 60
    },
    "year": {
      "minimum": 1980
    },
    "kmDriven": {
      "minimum": 0,
      "maximum": 999999
    },
    "owners": {
      "minimum": 1,
      "maximum": 5
    },
    "price": {
      "minimum": 5000,
      "maximum": 50000000
    },
    "description": {
      "minLength": 0,
      "maxLength": 1000
    },
    "photoUrls": {
      "minItems": 1,
      "maxItems": 10
    }
  },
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
  },
  "EnquiryInput": {
    "message": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "MessageInput": {
    "message": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "ReadMarkerInput": {
    "sequence": {
      "minimum": 1
    }
  },
  "ReportInput": {
    "comment": {
      "minLength": 0,
      "maxLength": 500
    }
  },
  "FeedbackInput": {
    "text": {
      "minLength": 1,
      "maxLength": 2000
    },
    "appVersion": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "ApproveListingRequest": {
    "expectedVersion": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "RejectListingRequest": {
    "expectedVersion": {
      "minimum": 1,
      "maximum": 2147483647
    },
    "reason": {
      "minLength": 1,
      "maxLength": 300
    }
  },
  "TakeDownListingRequest": {
    "reason": {
      "minLength": 1,
      "maxLength": 300
    }
  },
  "MapListingModelRequest": {
    "expectedVersion": {
      "minimum": 1,
      "maximum": 2147483647
    }
  }
} as const;
