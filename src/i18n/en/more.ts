export const more = { title: 'More' } as const;
