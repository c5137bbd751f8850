import { Linking, Platform } from "react-native";

/** Addresses come from feeds, so only web pages are ever opened. */
export const isWebAddress = (url) => /^https?:\/\//i.test(url ?? "");

export const openLink = (url) => Linking.openURL(url);

/** Where the phone's maps app shows a place: by its coordinates, or else by `query`. */
export function mapsAddress({ lat, lon, name, query }, platform = Platform.OS) {
  const point = lat !== null && lon !== null && `${lat},${lon}`;
  const words = encodeURIComponent(query);
  if (platform === "ios") return point ? `maps://?ll=${point}&q=${encodeURIComponent(name)}` : `maps://?q=${words}`;
  if (platform === "android") return point ? `geo:${point}?q=${point}` : `geo:0,0?q=${words}`;
  return `https://www.openstreetmap.org/${point ? `?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}` : `search?query=${words}`}`;
}
