export const lots = { title: 'Park and Ride lots' } as const;
