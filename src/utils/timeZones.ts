/** The zones that the picker lists, since Hermes has no Intl.supportedValuesOf. Any other can be typed. */
const CITIES_BY_REGION = {
  Europe:
    'Amsterdam Athens Belgrade Berlin Bratislava Brussels Bucharest Budapest Copenhagen Dublin Helsinki Istanbul Lisbon Ljubljana London Luxembourg Madrid Malta Oslo Paris Prague Riga Rome Sofia Stockholm Tallinn Vienna Vilnius Warsaw Zagreb Zurich',
  Atlantic: 'Canary Madeira Reykjavik',
  America: 'Chicago Los_Angeles Mexico_City New_York Sao_Paulo Toronto',
  Asia: 'Bangkok Dubai Nicosia Seoul Singapore Tbilisi Tokyo',
  Africa: 'Johannesburg Lagos',
  Australia: 'Melbourne Sydney',
};

const LISTED_TIME_ZONES = Object.entries(CITIES_BY_REGION).flatMap(([region, cities]) =>
  cities.split(' ').map((city) => `${region}/${city}`),
);

/** Formats "America/New_York" as "New York". */
export const formatZoneCity = (timeZone: string): string =>
  timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');

function resolveTimeZone(name: string): string | undefined {
  // Intl also accepts offsets and abbreviations, which name no region's clock changes.
  if (!name.includes('/')) return undefined;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/** Returns the listed zones that contain `search`, or else the IANA zone that it names in full. */
export function searchTimeZones(search: string): string[] {
  const name = search.trim().replace(/ /g, '_');
  const matches = LISTED_TIME_ZONES.filter((zone) =>
    zone.toLowerCase().includes(name.toLowerCase()),
  );
  if (matches.length > 0) return matches;
  const typedZone = resolveTimeZone(name);
  return typedZone ? [typedZone] : [];
}
