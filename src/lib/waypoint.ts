import { z } from 'zod';

export const waypointSchema = z.object({
  label: z.string(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** Present when the waypoint is a Park and Ride lot. */
  lotId: z.string().optional(),
  /** True for "My location": the coordinate is the device's at the time of the choice. */
  isDeviceLocation: z.boolean().optional(),
});

/** A labeled position that the rider chose. */
export type Waypoint = z.infer<typeof waypointSchema>;
