/** Joins the parts that are not empty with a middle dot, as in "Part · Not taxed". */
export function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Orders by code unit, without the cost of `localeCompare`. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
