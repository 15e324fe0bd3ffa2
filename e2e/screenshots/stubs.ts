import type { BrowserContext } from '@playwright/test';

/** Passes the server's JSON responses for `path` through `transform`. */
export function transformResponse<Body>(
  context: BrowserContext,
  path: string,
  transform: (body: Body) => unknown,
) {
  return context.route(
    ({ pathname }) => pathname === `/api${path}`,
    async (route) => {
      const response = await fetch(route.request().url());
      await route.fulfill({ json: transform(await response.json()) });
    },
  );
}

export function stubNotFound(context: BrowserContext, urlPattern: string) {
  const json = { error: { code: 'notFound', message: 'Not found' } };
  return context.route(urlPattern, (route) => route.fulfill({ status: 404, json }));
}
