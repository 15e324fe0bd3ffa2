import { z } from 'zod';

import type { Coordinate } from '../../src/lib/coordinate';

const permissionSchema = z.enum(['undetermined', 'granted', 'denied']);

export const coordinateTextSchema = z
  .string()
  .regex(/^\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*$/, 'Expected "lat,lng"')
  .transform((text): Coordinate => {
    const [lat, lng] = text.split(',').map(Number);
    return { lat, lng };
  });

/** The preview's URL query parameters. */
const settingsSchema = z.object({
  location: coordinateTextSchema.optional(),
  locationFix: z.enum(['found', 'timeout', 'unavailable']).default('found'),
  locationPermission: permissionSchema.default('undetermined'),
  notificationPermission: permissionSchema.default('undetermined'),
  network: z.enum(['online', 'offline']).default('online'),
  api: z.enum(['server', 'fixture']).default('server'),
  apiBehavior: z
    .enum(['normal', 'delay', 'timeout', 'fail', 'rateLimited', 'empty'])
    .default('normal'),
  width: z.enum(['390', '320']).default('390'),
  textScale: z.enum(['100', '200']).default('100'),
  now: z.iso.datetime({ offset: true }).optional(),
});

export type PreviewSettings = z.infer<typeof settingsSchema>;

export function readSettings(): PreviewSettings {
  return settingsSchema.parse(Object.fromEntries(new URLSearchParams(window.location.search)));
}

/** Writes a setting to the URL, so that it survives a reload. */
export function saveSetting(name: keyof PreviewSettings, value: string) {
  const url = new URL(window.location.href);
  url.searchParams.set(name, value);
  window.history.replaceState(null, '', url);
}
