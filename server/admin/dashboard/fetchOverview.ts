import { api, getData } from '../api/client.ts';

/** Returns the dashboard's figures, with the content that the app gets from the public API. */
export async function fetchOverview() {
  const [dashboard, program, lots, forecasts, posts, openings] = await Promise.all([
    getData(api.GET('/admin/api/dashboard')),
    getData(api.GET('/program')),
    getData(api.GET('/admin/api/lot-markers')),
    getData(api.GET('/air', { params: { query: { limit: 1 } } })),
    getData(api.GET('/news', { params: { query: { size: 1 } } })),
    getData(api.GET('/vanpools')),
  ]);
  return { ...dashboard, program, lots, openings, forecast: forecasts.at(0), post: posts.at(0) };
}

export type Overview = Awaited<ReturnType<typeof fetchOverview>>;
