export const air = { title: 'Air quality' } as const;
