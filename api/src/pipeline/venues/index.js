const VENUES = { bologna: [{ name: "Biblioteca Salaborsa", lat: 44.4947, lon: 11.3421 }] };

export const venuesOf = (cityId) => VENUES[cityId] ?? [];

/** The name and position that an event's card shows. */
export function placeOf({ city_id, venue_name, address, lat, lon }) {
  const venue = venuesOf(city_id).find(({ name }) => name === venue_name) ?? null;
  return { venue_name: venue_name || address?.split(" - ")[0] || "", lat: lat ?? venue?.lat ?? null, lon: lon ?? venue?.lon ?? null, venue };
}
