import type { CustomerFields } from '~/types/customer';

/** Returns the non-empty lines of the service address: the street, then "City, Region 12345". */
export function getAddressLines({ street, city, region, postalCode }: CustomerFields): string[] {
  const cityAndRegion = [city, region].filter(Boolean).join(', ');
  const locality = [cityAndRegion, postalCode].filter(Boolean).join(' ');
  return [street, locality].filter(Boolean);
}
