import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProgram: build.query<GetProgramApiResponse, GetProgramApiArg>({
      query: () => ({ url: `/program` }),
    }),
    listLots: build.query<ListLotsApiResponse, ListLotsApiArg>({
      query: () => ({ url: `/lots` }),
    }),
    getLot: build.query<GetLotApiResponse, GetLotApiArg>({
      query: (queryArg) => ({
        url: `/lots/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listAirForecasts: build.query<ListAirForecastsApiResponse, ListAirForecastsApiArg>({
      query: (queryArg) => ({
        url: `/air`,
        params: {
          limit: queryArg.limit,
        },
      }),
    }),
    listNewsPosts: build.query<ListNewsPostsApiResponse, ListNewsPostsApiArg>({
      query: (queryArg) => ({
        url: `/news`,
        params: {
          page: queryArg.page,
          size: queryArg.size,
        },
      }),
    }),
    getNewsPost: build.query<GetNewsPostApiResponse, GetNewsPostApiArg>({
      query: (queryArg) => ({
        url: `/news/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listVanpoolOpenings: build.query<ListVanpoolOpeningsApiResponse, ListVanpoolOpeningsApiArg>({
      query: () => ({ url: `/vanpools` }),
    }),
    savePreferences: build.mutation<SavePreferencesApiResponse, SavePreferencesApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.deviceId))}/prefs`,
        method: 'PUT',
        body: queryArg.notificationPreferences,
      }),
    }),
    listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.deviceId))}/alerts`,
        params: {
          timeoutSeconds: queryArg.timeoutSeconds,
        },
      }),
    }),
    acknowledgeAlerts: build.mutation<AcknowledgeAlertsApiResponse, AcknowledgeAlertsApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.deviceId))}/alerts/ack`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    sendFeedback: build.mutation<SendFeedbackApiResponse, SendFeedbackApiArg>({
      query: (queryArg) => ({
        url: `/feedback`,
        method: 'POST',
        body: queryArg.feedbackSubmission,
      }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: (queryArg) => ({
        url: `/geo/search`,
        params: {
          q: queryArg.q,
          near: queryArg.near,
        },
      }),
    }),
    reverseGeocode: build.query<ReverseGeocodeApiResponse, ReverseGeocodeApiArg>({
      query: (queryArg) => ({
        url: `/geo/reverse`,
        params: {
          coordinate: queryArg.coordinate,
        },
      }),
    }),
    getBasemap: build.query<GetBasemapApiResponse, GetBasemapApiArg>({
      query: (queryArg) => ({
        url: `/geo/basemap`,
        params: {
          bbox: queryArg.bbox,
          zoom: queryArg.zoom,
        },
      }),
    }),
    planTrip: build.query<PlanTripApiResponse, PlanTripApiArg>({
      query: (queryArg) => ({
        url: `/trip`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          mode: queryArg.mode,
          time: queryArg.time,
          access: queryArg.access,
          lotId: queryArg.lotId,
          returnLotId: queryArg.returnLotId,
          wheelchair: queryArg.wheelchair,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetProgramApiResponse = /** status 200 The program. */ Program;
export type GetProgramApiArg = void;
export type ListLotsApiResponse = /** status 200 The active lots. */ Lot[];
export type ListLotsApiArg = void;
export type GetLotApiResponse =
  /** status 200 The lot with its next scheduled departures. */ LotDetail;
export type GetLotApiArg = {
  id: string;
};
export type ListAirForecastsApiResponse =
  /** status 200 Forecasts, newest forecastDate first. */ AirForecast[];
export type ListAirForecastsApiArg = {
  limit?: number;
};
export type ListNewsPostsApiResponse = /** status 200 Published posts, newest first. */ NewsPost[];
export type ListNewsPostsApiArg = {
  page?: number;
  size?: number;
};
export type GetNewsPostApiResponse = /** status 200 The published post. */ NewsPost;
export type GetNewsPostApiArg = {
  id: string;
};
export type ListVanpoolOpeningsApiResponse =
  /** status 200 Unexpired openings, newest first. */ VanpoolOpening[];
export type ListVanpoolOpeningsApiArg = void;
export type SavePreferencesApiResponse = unknown;
export type SavePreferencesApiArg = {
  deviceId: string;
  notificationPreferences: NotificationPreferences;
};
export type ListAlertsApiResponse =
  /** status 200 Unacknowledged alerts. With none, the request waits up to timeoutSeconds for one. */ AlertMessage[];
export type ListAlertsApiArg = {
  deviceId: string;
  timeoutSeconds?: number | null;
};
export type AcknowledgeAlertsApiResponse = unknown;
export type AcknowledgeAlertsApiArg = {
  deviceId: string;
  body: {
    ids: string[];
  };
};
export type SendFeedbackApiResponse = unknown;
export type SendFeedbackApiArg = {
  feedbackSubmission: FeedbackSubmission;
};
export type SearchPlacesApiResponse = /** status 200 At most 8 places, best first. */ Place[];
export type SearchPlacesApiArg = {
  q: string;
  near?: string;
};
export type ReverseGeocodeApiResponse = /** status 200 The nearest place. */ Place;
export type ReverseGeocodeApiArg = {
  coordinate: string;
};
export type GetBasemapApiResponse = /** status 200 Streets, water and parks as GeoJSON. */ Basemap;
export type GetBasemapApiArg = {
  bbox: string;
  zoom?: number | null;
};
export type PlanTripApiResponse =
  /** status 200 Up to five options, or the reason that there is none. */ TripPlan;
export type PlanTripApiArg = {
  from: string;
  to: string;
  mode: 'depart' | 'arrive';
  time: string;
  access?: 'walk' | 'drive' | 'bike';
  lotId?: string;
  returnLotId?: string;
  wheelchair?: boolean;
};
export type Program = {
  name: string;
  description: string;
  contact: {
    phone: string | null;
    email: string | null;
    website: string | null;
  };
  timeZone: string;
  /** Null until a region or a lot exists. */
  mapCenter: {
    lat: number;
    lng: number;
  } | null;
  /** Publishers of the schedules in use. */
  transitAgencies: string[];
};
export type LotRoute = {
  name: string;
  color: string;
  mode: 'bus' | 'tram' | 'subway' | 'rail' | 'ferry' | 'cableCar' | 'gondola' | 'funicular';
};
export type Lot = {
  id: string;
  name: string;
  intersection: string;
  lat: number;
  lng: number;
  spaces: number | null;
  lighted: boolean | null;
  bikeRacks: boolean | null;
  bikeLockers: boolean | null;
  bikeNotes: string | null;
  notes: string | null;
  updatedAt: string;
  active: boolean;
  routes: LotRoute[];
  /** The current or next closure. Both dates are inclusive. */
  closure: {
    startDate: string;
    endDate: string;
    reason: string;
  } | null;
};
export type LotDeparture = {
  route: LotRoute;
  headsign: string;
  stopName: string;
  departAt: string;
};
export type LotDetail = Lot & {
  departures: LotDeparture[];
};
export type ErrorBody = {
  error: {
    code: string;
    message: string;
    fields?: {
      [key: string]: string;
    };
  };
};
export type AirCategory = 'Good' | 'Moderate' | 'USG' | 'Unhealthy' | 'VeryUnhealthy' | 'Hazardous';
export type Pollutant = 'Ozone' | 'PM2.5' | 'Other';
export type AirForecast = {
  id: string;
  forecastDate: string;
  region: string;
  /** Null for a category-only forecast. May exceed 500. */
  aqi: number | null;
  category: AirCategory;
  pollutant: Pollutant;
  actionDay: boolean;
  agency: string;
  fetchedAt: string;
};
export type NewsCategory = 'Program' | 'Event' | 'Website' | 'General';
export type NewsPost = {
  id: string;
  title: string;
  summary: string;
  /** Plain text. A blank line separates paragraphs. */
  body: string;
  category: NewsCategory;
  eventDate: string | null;
  link: string | null;
  publishedAt: string;
};
export type VanpoolOpening = {
  id: string;
  originArea: string;
  destinationArea: string;
  schedule: string;
  seatsOpen: number;
  contactNote: string;
  postedAt: string;
  expiresAt: string;
};
export type NotificationPreferences = {
  pushToken: string | null;
  vanpool: boolean;
  airQuality: boolean;
  news: boolean;
  updatedAt: string;
};
export type AlertMessage = {
  id: string;
  title: string;
  body: string;
  data: {
    type: 'air' | 'news' | 'vanpool';
    id?: string;
  };
};
export type FeedbackCategory = 'Bug' | 'Suggestion' | 'Other';
export type FeedbackSubmission = {
  id: string;
  deviceId: string;
  category: FeedbackCategory;
  message: string;
  replyEmail?: string | null;
  appVersion: string;
  platform: string;
  createdAt: string;
};
export type Place = {
  label: string;
  detail: string;
  kind: 'address' | 'intersection' | 'street' | 'stop' | 'lot';
  lat: number;
  lng: number;
  lotId?: string;
};
export type Basemap = {
  type: 'FeatureCollection';
  features: {
    type: 'Feature';
    properties: {
      kind: 'water' | 'park' | 'highway' | 'major' | 'minor' | 'path';
      name?: string;
    };
    geometry:
      | {
          type: 'LineString';
          coordinates: number[][];
        }
      | {
          type: 'Polygon';
          coordinates: number[][][];
        };
  }[];
};
export type StepMode =
  | 'walk'
  | 'bike'
  | 'drive'
  | 'park'
  | 'bus'
  | 'tram'
  | 'subway'
  | 'rail'
  | 'ferry'
  | 'cableCar'
  | 'gondola'
  | 'funicular';
export type StepPoint = {
  /** Empty for the trip's own start and end, which the client labels. */
  name: string;
  lat: number;
  lng: number;
  stopId?: string;
  lotId?: string;
};
export type TransitDetails = {
  tripId: string;
  routeName: string;
  routeColor: string;
  headsign: string;
  /** The stops between from and to, both excluded. */
  stops: {
    name: string;
    lat: number;
    lng: number;
    arriveAt: string;
  }[];
  /** The rider stays on board from the previous step. */
  isInSeatTransfer: boolean;
  /** Present if the times are approximate. */
  headwayMinutes?: number;
};
export type RouteStep = {
  instruction: string;
  mode: StepMode;
  durationMin: number;
  departAt: string;
  arriveAt: string;
  distanceMeters: number;
  polyline: string;
  estimated: boolean;
  from: StepPoint;
  to: StepPoint;
  transit?: TransitDetails;
};
export type RouteOption = {
  index: number;
  durationMin: number;
  departAt: string;
  arriveAt: string;
  transfers: number;
  modes: StepMode[];
  polyline: string;
  steps: RouteStep[];
  /** On an option that parks before noon: whether transit returns to the lot that afternoon. */
  hasAfternoonReturn?: boolean;
};
export type TripPlan = {
  options: RouteOption[];
  reason: ('noService' | 'outsideArea' | 'scheduleExpired' | 'noSchedule' | null) | null;
  nextDepartAt: string | null;
  /** With access=walk and no option: whether access=drive finds one. */
  isParkAndRideAvailable?: boolean;
  /** With returnLotId: when the day's last trip back to the lot leaves from. */
  lastReturnAt?: string | null;
};
export const {
  useGetProgramQuery,
  useLazyGetProgramQuery,
  useListLotsQuery,
  useLazyListLotsQuery,
  useGetLotQuery,
  useLazyGetLotQuery,
  useListAirForecastsQuery,
  useLazyListAirForecastsQuery,
  useListNewsPostsQuery,
  useLazyListNewsPostsQuery,
  useGetNewsPostQuery,
  useLazyGetNewsPostQuery,
  useListVanpoolOpeningsQuery,
  useLazyListVanpoolOpeningsQuery,
  useSavePreferencesMutation,
  useListAlertsQuery,
  useLazyListAlertsQuery,
  useAcknowledgeAlertsMutation,
  useSendFeedbackMutation,
  useSearchPlacesQuery,
  useLazySearchPlacesQuery,
  useReverseGeocodeQuery,
  useLazyReverseGeocodeQuery,
  useGetBasemapQuery,
  useLazyGetBasemapQuery,
  usePlanTripQuery,
  useLazyPlanTripQuery,
} = injectedRtkApi;
