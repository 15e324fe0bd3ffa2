import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { Context } from 'hono';
import { compress } from 'hono/compress';
import { getMimeType } from 'hono/utils/mime';

import { createRouter } from '../http/router.ts';

// MUI adds its styles at run time, so style-src allows inline styles.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "frame-ancestors 'none'",
  "base-uri 'none'",
].join('; ');

async function sendFile(context: Context, path: string, cacheControl: string) {
  const content = await readFile(path).catch(() => undefined);
  if (!content) {
    return context.notFound();
  }
  return context.body(content, 200, {
    'Content-Type': getMimeType(path) ?? 'application/octet-stream',
    'Cache-Control': cacheControl,
    'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  });
}

/** Serves the built admin tool: one page, and assets whose names hold a content hash. */
export function createStaticRoutes(adminDirectory: string) {
  const router = createRouter();
  router.get('/admin', (context) => context.redirect('/admin/'));
  router.get('/admin/', (context) =>
    sendFile(context, join(adminDirectory, 'index.html'), 'no-cache'),
  );
  router.get('/admin/assets/:name', compress(), (context) => {
    const path = join(adminDirectory, 'assets', basename(context.req.param('name')));
    return sendFile(context, path, 'public, max-age=31536000, immutable');
  });
  return router;
}
