// The bundled tables do not change while the app runs, so these queries are never stale.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '@/lib/api/api-client';
import { getApiError } from '@/lib/api/api-error';
import type { Country } from '@/shared/enums';
import { isRuralPostalCode, normalizePostalCode } from '@/shared/rules/postal-code';
import type { Page } from '@/shared/schemas/common';
import type { City, GeocodedLocation, LocationFields } from '@/shared/schemas/geo';
import { useApiAction, type ApiAction } from './api-action';
import type { ApiQuery } from './api-query';
import { useSession } from './session';

interface PostalCodeLookup {
  /** Undefined until the code is complete and has a usable centroid. */
  location: GeocodedLocation | undefined;
  /** True for a rural or unknown code, which needs a city from the bundled list. */
  requiresCity: boolean;
}

/** Null for an unknown code. */
async function fetchPostalLocation(
  api: ApiClient,
  params: object,
): Promise<GeocodedLocation | null> {
  try {
    return await api.get<GeocodedLocation>('/geo/postal', { params });
  } catch (error) {
    if (getApiError(error).code === 'postal_code_not_found') return null;
    throw error;
  }
}

export function usePostalCodeLookup(country: Country, typedCode: string): PostalCodeLookup {
  const { api } = useSession();
  const code = normalizePostalCode(country, typedCode);
  const isRural = code !== null && isRuralPostalCode(code);
  const { data } = useQuery({
    queryKey: ['/geo/postal', { country, code }],
    queryFn: () => fetchPostalLocation(api, { country, code }),
    enabled: code !== null && !isRural,
    staleTime: Infinity,
  });
  return { location: data ?? undefined, requiresCity: isRural || data === null };
}

/** The previous results stay visible while the user types. */
export function useCitySearch(country: Country, region: string, query: string): ApiQuery<City[]> {
  const { api } = useSession();
  const params = { country, region, query };
  return useQuery({
    queryKey: ['/geo/cities', params],
    queryFn: async () => (await api.get<Page<City>>('/geo/cities', { params })).items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** Validates a location step of onboarding on the server, and saves nothing. */
export function useGeocodeLocation(): ApiAction<LocationFields, GeocodedLocation> {
  return useApiAction({
    request: (api, { country, region, postalCode, city }) =>
      api.get('/geo/location', { params: { country, region, postalCode, city } }),
  });
}
