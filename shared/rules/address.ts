import type { Office } from '@/shared/schemas/profiles';

type Address = Pick<Office, 'address' | 'city' | 'region' | 'postalCode'>;

/** "218 Queens Quay W, Toronto, ON M5J 2Y6" */
export function formatAddress({ address, city, region, postalCode }: Address): string {
  return `${address}, ${city}, ${region} ${postalCode}`;
}
