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
  "ReviewInput": {
    "stars": {
      "minimum": 1,
      "maximum": 5
    },
    "text": {
      "minLength": 20,
      "maxLength": 2000
    }
  },
  "CreateBookingRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "phone": {
      "maxLength": 30
    }
  },
  "LookUpBookingsRequest": {
    "bookingTokens": {
      "maxItems": 20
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
  "StaffChargeRule": {
    "fuels": {
      "minItems": 1,
      "maxItems": 5
    },
    "lowerBound": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "upperBound": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "ratePercent": {
      "minimum": 0,
      "maximum": 100
    },
    "flatAmount": {
      "minimum": 0,
      "maximum": 100000000
    },
    "minAmount": {
      "minimum": 0,
      "maximum": 100000000
    },
    "maxAmount": {
      "minimum": 0,
      "maximum": 100000000
    },
    "source": {
      "minLength": 1,
      "maxLength": 1000
    }
  },
  "CreateArticleRequest": {
    "title": {
      "minLength": 1,
      "maxLength": 200
    },
    "bodyHtml": {
      "minLength": 1,
      "maxLength": 1000000
    },
    "modelIds": {
      "minItems": 0,
      "maxItems": 20
    }
  },
  "UpdateArticleRequest": {
    "title": {
      "minLength": 1,
      "maxLength": 200
    },
    "bodyHtml": {
      "minLength": 1,
      "maxLength": 1000000
    },
    "modelIds": {
      "minItems": 0,
      "maxItems": 20
    },
    "expectedVersion": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "CreateBrandRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "UpdateBrandRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "expectedVersion": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "CreateChargeRuleRequest": {
    "fuels": {
      "minItems": 1,
      "maxItems": 5
    },
    "lowerBound": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "upperBound": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "ratePercent": {
      "minimum": 0,
      "maximum": 100
    },
    "flatAmount": {
      "minimum": 0,
      "maximum": 100000000
    },
    "minAmount": {
      "minimum": 0,
      "maximum": 100000000
    },
    "maxAmount": {
      "minimum": 0,
      "maximum": 100000000
    },
    "source": {
      "minLength": 1,
      "maxLength": 1000
    }
  },
  "UpdateChargeRuleRequest": {
    "fuels": {
      "minItems": 1,
      "maxItems": 5
    },
    "lowerBound": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "upperBound": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "ratePercent": {
      "minimum": 0,
      "maximum": 100
    },
    "flatAmount": {
      "minimum": 0,
      "maximum": 100000000
    },
    "minAmount": {
      "minimum": 0,
      "maximum": 100000000
    },
    "maxAmount": {
      "minimum": 0,
      "maximum": 100000000
    },
    "source": {
      "minLength": 1,
      "maxLength": 1000
    },
    "expectedVersion": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "CreateDealerRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "brandIds": {
      "minItems": 1,
      "maxItems": 20
    },
    "lat": {
      "minimum": 6,
      "maximum": 38
    },
    "lng": {
      "minimum": 68,
      "maximum": 98
    },
    "addressText": {
      "minLength": 1,
      "maxLength": 300
    },
    "phone": {
      "maxLength": 30
    },
    "loginPhone": {
      "maxLength": 30
    },
    "hours": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "UpdateDealerRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "brandIds": {
      "minItems": 1,
      "maxItems": 20
    },
    "lat": {
      "minimum": 6,
      "maximum": 38
    },
    "lng": {
      "minimum": 68,
      "maximum": 98
    },
    "addressText": {
      "minLength": 1,
      "maxLength": 300
    },
    "phone": {
      "maxLength": 30
    },
    "loginPhone": {
      "maxLength": 30
    },
    "hours": {
      "minLength": 1,
      "maxLength": 120
    },
    "expectedVersion": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "CreateModelRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "expectedPriceMin": {
      "minimum": 10000,
      "maximum": 500000000
    },
    "expectedPriceMax": {
      "minimum": 10000,
      "maximum": 500000000
    },
    "editorRating": {
      "minimum": 0,
      "maximum": 10
    },
    "editorVerdict": {
      "minLength": 0,
      "maxLength": 2000
    },
    "pros": {
      "maxItems": 10
    },
    "cons": {
      "maxItems": 10
    },
    "photos": {
      "maxItems": 60
    },
    "colours": {
      "maxItems": 30
    }
  },
  "UpdateModelRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "expectedPriceMin": {
      "minimum": 10000,
      "maximum": 500000000
    },
    "expectedPriceMax": {
      "minimum": 10000,
      "maximum": 500000000
    },
    "editorRating": {
      "minimum": 0,
      "maximum": 10
    },
    "editorVerdict": {
      "minLength": 0,
      "maxLength": 2000
    },
    "pros": {
      "maxItems": 10
    },
    "cons": {
      "maxItems": 10
    },
    "photos": {
      "maxItems": 60
    },
    "colours": {
      "maxItems": 30
    },
    "expectedVersion": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "CreateVariantRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "exShowroomPrice": {
      "minimum": 10000,
      "maximum": 500000000
    },
    "engineCc": {
      "minimum": 40,
      "maximum": 10000
    },
    "motorKw": {
      "minimum": 0.1,
      "maximum": 999
    },
    "lengthMm": {
      "minimum": 1000,
      "maximum": 10000
    },
    "seatCount": {
      "minimum": 1,
      "maximum": 20
    },
    "mileageKmpl": {
      "minimum": 1,
      "maximum": 200
    },
    "rangeKm": {
      "minimum": 1,
      "maximum": 2000
    }
  },
  "UpdateVariantRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "exShowroomPrice": {
      "minimum": 10000,
      "maximum": 500000000
    },
    "engineCc": {
      "minimum": 40,
      "maximum": 10000
    },
    "motorKw": {
      "minimum": 0.1,
      "maximum": 999
    },
    "lengthMm": {
      "minimum": 1000,
      "maximum": 10000
    },
    "seatCount": {
      "minimum": 1,
      "maximum": 20
    },
    "mileageKmpl": {
      "minimum": 1,
      "maximum": 200
    },
    "rangeKm": {
      "minimum": 1,
      "maximum": 2000
    },
    "expectedVersion": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "CreateMemberRequest": {
    "phone": {
      "maxLength": 30
    }
  },
  "UpdateSettingsRequest": {
    "helplinePhone": {
      "maxLength": 30
    },
    "helplineHours": {
      "minLength": 0,
      "maxLength": 120
    },
    "messagingPhone": {
      "maxLength": 30
    },
    "grievanceContact": {
      "minLength": 0,
      "maxLength": 500
    },
    "disclaimer": {
      "minLength": 0,
      "maxLength": 50000
    },
    "terms": {
      "minLength": 0,
      "maxLength": 50000
    },
    "privacy": {
      "minLength": 0,
      "maxLength": 50000
    },
    "disclaimerHindi": {
      "minLength": 0,
      "maxLength": 50000
    },
    "termsHindi": {
      "minLength": 0,
      "maxLength": 50000
    },
    "privacyHindi": {
      "minLength": 0,
      "maxLength": 50000
    },
    "expectedVersion": {
      "minimum": 1,
      "maximum": 2147483647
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
