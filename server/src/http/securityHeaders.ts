import type { RequestListener } from 'node:http';

/**
 * Adds the headers that matter for JSON to every response; /admin adds those for pages. They are
 * set on Node's response, since Hono's middleware would add half to the cost of a cached response.
 */
export function addSecurityHeaders(listener: RequestListener): RequestListener {
  return (request, response) => {
    response.setHeader('Strict-Transport-Security', 'max-age=15552000');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    listener(request, response);
  };
}
