import { Router } from 'express';
import { cityQuerySchema, locationSchema, postalQuerySchema } from '@/shared/schemas/geo';
import { geocodeLocation, geocodePostalCode } from './geocode';
import { searchCities } from './search-cities';

/** These routes serve public data only, so they need no session. */
export function createGeoRouter(): Router {
  const router = Router();

  router.get('/geo/postal', (request, response) => {
    const { country, code } = postalQuerySchema.parse(request.query);
    response.json(geocodePostalCode(country, code));
  });

  router.get('/geo/cities', (request, response) => {
    const { region, query } = cityQuerySchema.parse(request.query);
    response.json({ items: searchCities(region, query), nextCursor: null });
  });

  router.get('/geo/location', (request, response) => {
    response.json(geocodeLocation(locationSchema.parse(request.query)));
  });

  return router;
}
