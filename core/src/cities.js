export const CITIES = [
  { id: "bologna", name_it: "Bologna", name_en: "Bologna", lat: 44.4938, lon: 11.3426 },
  { id: "firenze", name_it: "Firenze", name_en: "Florence", lat: 43.7714, lon: 11.2542 },
  { id: "milano", name_it: "Milano", name_en: "Milan", lat: 45.4642, lon: 9.19 },
  { id: "roma", name_it: "Roma", name_en: "Rome", lat: 41.8959, lon: 12.4823 },
  { id: "torino", name_it: "Torino", name_en: "Turin", lat: 45.071, lon: 7.6856 },
  { id: "napoli", name_it: "Napoli", name_en: "Naples", lat: 40.8467, lon: 14.2526 },
  { id: "genova", name_it: "Genova", name_en: "Genoa", lat: 44.4072, lon: 8.934 },
  { id: "palermo", name_it: "Palermo", name_en: "Palermo", lat: 38.1157, lon: 13.3615 },
  { id: "venezia", name_it: "Venezia", name_en: "Venice", lat: 45.4375, lon: 12.3358 },
];

export const CITY_IDS = CITIES.map((city) => city.id);

/** An event belongs to a city when it lies this close to the centre. */
export const CITY_RADIUS_KM = 20;

export const cityById = (id) => CITIES.find((city) => city.id === id);

const EARTH_RADIUS_KM = 6371;
const radians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle distance between two `{lat, lon}` points. */
export function distanceKm(a, b) {
  const north = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const east = Math.sin(radians(b.lon - a.lon) / 2) ** 2 * Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(north + east));
}

export const nearestCity = (point) => CITIES.reduce((best, city) => (distanceKm(point, city) < distanceKm(point, best) ? city : best));
