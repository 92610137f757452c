import type { CustomerFields } from '~/types/customer';

/** Returns the non-empty lines of the service address: the street, then "City, Region 12345". */
export function getAddressLines({ street, city, region, postalCode }: CustomerFields): string[] {
  const regionAndPostalCode = [region, postalCode].filter(Boolean).join(' ');
  const locality = [city, regionAndPostalCode].filter(Boolean).join(', ');
  return [street, locality].filter(Boolean);
}
