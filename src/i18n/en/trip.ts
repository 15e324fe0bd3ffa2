export const trip = { title: 'Trip' } as const;
