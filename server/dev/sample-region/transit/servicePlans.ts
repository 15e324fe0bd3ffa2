/** Departures every `headwayMinutes` from `startHour` until `endHour`, which may exceed 24. */
export type Period = [startHour: number, endHour: number, headwayMinutes: number];

export type ServiceId = 'weekday' | 'saturday' | 'sunday';

export type ServicePlan = Partial<Record<ServiceId, Period[]>>;

export const RAIL_SERVICE: ServicePlan = {
  weekday: [
    [5, 6.5, 15],
    [6.5, 9.5, 10],
    [9.5, 15.5, 15],
    [15.5, 18.5, 10],
    [18.5, 24, 20],
  ],
  saturday: [[6, 24, 20]],
  sunday: [[7, 22, 30]],
};

export const LATE_NIGHT_SERVICE: ServicePlan = {
  weekday: [
    [5, 9, 15],
    [9, 15, 20],
    [15, 19, 15],
    [19, 26, 30],
  ],
  saturday: [[6, 26, 30]],
  sunday: [[7, 24, 60]],
};

export const LOCAL_SERVICE: ServicePlan = {
  weekday: [
    [5.5, 9.5, 20],
    [9.5, 15.5, 30],
    [15.5, 18.5, 20],
    [18.5, 23.5, 60],
  ],
  saturday: [[7, 22, 60]],
  sunday: [[8, 20, 60]],
};

export const CROSSTOWN_SERVICE: ServicePlan = {
  weekday: [
    [6, 19, 30],
    [19, 22, 60],
  ],
  saturday: [[8, 19, 60]],
};

export const MORNING_PEAK_SERVICE: ServicePlan = { weekday: [[5.75, 9, 20]] };

export const EVENING_PEAK_SERVICE: ServicePlan = { weekday: [[15.5, 19, 20]] };
