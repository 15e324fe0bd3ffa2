import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { NewsPost } from '../api/generated';
import type { Waypoint } from '../lib/waypoint';
import type { PlacePurpose } from '../store/places';

export interface TripLotRequest {
  /** `directions` makes the lot the end of the trip. `ride` parks there and continues by transit. */
  intent: 'directions' | 'ride';
  lot: Waypoint & { lotId: string };
}

export type TabParamList = {
  Lots: undefined;
  Trip: { lotRequest?: TripLotRequest } | undefined;
  Air: undefined;
  News: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LotDetail: { lotId: string };
  PlaceSearch: { purpose: PlacePurpose };
  MapPicker: { purpose: PlacePurpose };
  /** `listedPost` is shown until the server's copy arrives. */
  NewsDetail: { postId: string; listedPost?: NewsPost };
  Notifications: undefined;
  Vanpools: undefined;
  Feedback: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
