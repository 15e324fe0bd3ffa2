import { z } from 'zod';

import type { AirForecast, Lot, NewsPost, Program, VanpoolOpening } from '../../api/generated';

// These validate cached responses on launch. Each is typed by the generated client, so a change to
// the API fails the type check until its schema follows.

export const programSchema: z.ZodType<Program> = z.object({
  name: z.string(),
  description: z.string(),
  contact: z.object({
    phone: z.string().nullable(),
    email: z.string().nullable(),
    website: z.string().nullable(),
  }),
  timeZone: z.string(),
  mapCenter: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  transitAgencies: z.array(z.string()),
});

const lotRouteSchema = z.object({
  name: z.string(),
  color: z.string(),
  mode: z.enum(['bus', 'tram', 'subway', 'rail', 'ferry', 'cableCar', 'gondola', 'funicular']),
});

export const lotSchema: z.ZodType<Lot> = z.object({
  id: z.string(),
  name: z.string(),
  intersection: z.string(),
  lat: z.number(),
  lng: z.number(),
  spaces: z.number().nullable(),
  lighted: z.boolean().nullable(),
  bikeRacks: z.boolean().nullable(),
  bikeLockers: z.boolean().nullable(),
  bikeNotes: z.string().nullable(),
  notes: z.string().nullable(),
  updatedAt: z.string(),
  active: z.boolean(),
  routes: z.array(lotRouteSchema),
  closure: z
    .object({ startDate: z.iso.date(), endDate: z.iso.date(), reason: z.string() })
    .nullable(),
});

export const airForecastSchema: z.ZodType<AirForecast> = z.object({
  id: z.string(),
  forecastDate: z.iso.date(),
  region: z.string(),
  aqi: z.number().nullable(),
  category: z.enum(['Good', 'Moderate', 'USG', 'Unhealthy', 'VeryUnhealthy', 'Hazardous']),
  pollutant: z.enum(['Ozone', 'PM2.5', 'Other']),
  actionDay: z.boolean(),
  agency: z.string(),
  fetchedAt: z.string(),
});

export const newsPostSchema: z.ZodType<NewsPost> = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  body: z.string(),
  category: z.enum(['Program', 'Event', 'Website', 'General']),
  eventDate: z.iso.date().nullable(),
  link: z.string().nullable(),
  publishedAt: z.string(),
});

export const vanpoolOpeningSchema: z.ZodType<VanpoolOpening> = z.object({
  id: z.string(),
  originArea: z.string(),
  destinationArea: z.string(),
  schedule: z.string(),
  seatsOpen: z.number(),
  contactNote: z.string(),
  postedAt: z.string(),
  expiresAt: z.string(),
});
