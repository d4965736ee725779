import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {FunctionComponent} from 'react';
import type {components} from '../api/generated/schema';

type Schemas = components['schemas'];

export type ResearchSegment = 'newCars' | 'usedCars' | 'newBikes' | 'usedBikes';

export type TabParamList = {
  Home: undefined;
  Research:
    | {
        segment: ResearchSegment;
        bodyType?: Schemas['BodyType'];
        priceBandId?: string;
        status?: 'upcoming';
      }
    | undefined;
  Sell: undefined;
  News: {kind?: 'news' | 'review' | 'launch'} | undefined;
  More: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ModelDetail: {modelId: string};
  ModelGallery: {modelId: string; photoIndex?: number};
  UsedListings: {
    vehicleType: Schemas['VehicleType'];
    brandId: string;
    modelId: string;
  };
  Search: undefined;
  Article: {articleId: string};
  Feedback: {text?: string} | undefined;
  DataCredits: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  Legal: {document: 'disclaimer' | 'terms' | 'privacy'};
  ListingDetail: {listingId: string};
  ListingGallery: {listingId: string; photoIndex?: number};
  MyListings: undefined;
  EditListing: {listingId: string};
  Inbox: {listingId?: string} | undefined;
  /** With a listing or dealer, it opens the user's enquiry on it or starts one. */
  Enquiry: {enquiryId: string} | {listingId: string} | {dealerId: string};
  Emi:
    {price?: number; vehicleName?: string; isOnRoadPrice?: boolean} | undefined;
  Compare: undefined;
  ModelReviews: {modelId: string};
  WriteReview: {modelId: string};
  MyReviews: undefined;
  Brochure: {modelId: string};
  OfflineLibrary: undefined;
  Dealers:
    | {vehicleType?: Schemas['VehicleType']; brandId?: string; modelId?: string}
    | undefined;
  BookTestDrive:
    {modelId?: string; variantId?: string; dealerId?: string} | undefined;
  MyBookings: undefined;
  Shortlist: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  BottomTabScreenProps<TabParamList, Name>;

/** One row of the route table. */
export type StackRoute<
  Names extends keyof RootParamList = keyof RootParamList,
> = {
  [Name in Names]: {
    name: Name;
    /** A function, so that a screen's module loads only when the screen first opens. */
    getComponent: () => FunctionComponent<ScreenProps<Name>>;
    /** The deep link's path pattern. Parameters arrive as strings unless `parse` converts them. */
    path: string;
    parse?: Record<string, (text: string) => unknown>;
    options?: NativeStackNavigationOptions;
  };
}[Names];

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
