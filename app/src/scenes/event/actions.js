// What the detail hands to other apps.
import { cityById } from "@mood-events/core";
import { i18n } from "@/i18n";
import { placeText, shareMessage } from "@/i18n/eventText";
import { serverNow } from "@/services/clock";
import { mapsAddress, openLink } from "@/services/links";
import { shareText } from "@/services/share";
import { toast } from "@/stores/notices";

const complain = (key) => () => toast(i18n.t(key), { tone: "error" });

export const follow = (url) => openLink(url).catch(complain("event.openFailed"));

export const share = (event) =>
  shareText(shareMessage(event, serverNow())).then((how) => how === "copied" && toast(i18n.t("event.copied")), complain("event.shareFailed"));

export const hasPlace = (event) => event.lat !== null || Boolean(placeText(event));

export function openInMaps(event) {
  const query = `${event.address ?? event.venue_name}, ${cityById(event.city_id).name_it}`;
  return follow(mapsAddress({ lat: event.lat, lon: event.lon, name: placeText(event) ?? event.title, query }));
}
