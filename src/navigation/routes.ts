import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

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
