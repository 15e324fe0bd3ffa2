import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { createRouter } from '../http/router.ts';
import { reverseGeocodeRoute, searchPlacesRoute } from './contract.ts';

export function createGeocoderRoutes({ region }: Pick<AppDependencies, 'region'>) {
  const router = createRouter();

  router.openapi(searchPlacesRoute, async (context) => {
    const { q, near } = context.req.valid('query');
    return context.json(await region.searchPlaces(q, near), 200);
  });

  router.openapi(reverseGeocodeRoute, async (context) => {
    const place = await region.reverseGeocode(context.req.valid('query').coordinate);
    if (!place) {
      throw new ApiError(
        404,
        'notFound',
        'No address, street, stop or lot is near the coordinate.',
      );
    }
    return context.json(place, 200);
  });

  return router;
}
