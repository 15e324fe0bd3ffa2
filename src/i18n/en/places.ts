export const places = { title: 'Search' } as const;
