import { CITIES } from "@mood-events/core";
import { inMapArea, mapPage, mapScene } from "@mood-events/core/map";
import Locate from "lucide-react-native/icons/locate";
import MapPin from "lucide-react-native/icons/map-pin";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { coarsePosition } from "@/services/location";
import { toast } from "@/stores/notices";
import { useServerData } from "@/stores/useServerData";
import { colors, smooth } from "@/theme/tokens";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { loadMapFiles } from "./files";
import { MapFrame } from "./MapFrame";

const COLOURS = {
  land: colors.page,
  water: colors.notice,
  street: colors.card,
  line: colors.outlineSoft,
  ring: colors.outline,
  text: colors.body,
  heading: colors.heading,
  pin: colors.band,
  you: colors.link,
};

/** The user's position, once they ask for it. It lives only as long as this map. */
function useOwnPosition() {
  const { t } = useTranslation();
  const [you, setYou] = useState(null);
  const [locating, setLocating] = useState(false);

  async function locate() {
    setLocating(true);
    const position = await coarsePosition();
    setLocating(false);
    if (position && inMapArea(position)) setYou(position);
    else toast(t(position ? "map.tooFar" : "map.noPosition"));
  }
  return { you, locating, toggle: you ? () => setYou(null) : locate };
}

function PinnedMap({ cityId, lat, lon, place }) {
  const { t, i18n } = useTranslation();
  const { data: files, error } = useServerData(useCallback(() => loadMapFiles(cityId), [cityId]));
  const { you, locating, toggle } = useOwnPosition();

  const view = useMemo(() => {
    if (!files) return null;
    const landmarks = CITIES.map((city) => ({ name: city[`name_${i18n.language}`], lat: city.lat, lon: city.lon }));
    const scene = mapScene({ ...files, pin: { lat, lon }, you, landmarks });
    return { streets: scene.streets, html: mapPage(files.template, { ...scene, colours: COLOURS }) };
  }, [files, lat, lon, you, i18n.language]);

  // The detail gives the address anyway, so a map that cannot be downloaded just leaves no gap.
  if (error && !view) return null;

  const label = t(you ? "map.labelYou" : "map.label", { place: place || t("map.thePlace") });
  const credit = view?.streets ? view.streets.credit && t("map.streetsCredit", { credit: view.streets.credit }) : t("map.overviewCredit");
  return (
    <View className="gap-1">
      <View className="h-[220px] overflow-hidden rounded-card border border-outline-soft bg-page" style={smooth}>
        {/* It takes no touches, so a drag that starts on the map scrolls the page. */}
        <View accessible role="img" aria-label={label} className="flex-1" style={{ pointerEvents: "none" }}>
          {/* A new frame for each view: loading a page into the old one would add a step to the browser's history. */}
          {view && <MapFrame key={`${i18n.language} ${Boolean(you)}`} html={view.html} title={label} />}
        </View>
        {view && (
          <View className="absolute right-2 top-2">
            <IconButton
              icon={you ? MapPin : Locate}
              label={t(you ? "map.showPlace" : "map.showMe")}
              disabled={locating}
              onPress={toggle}
              className="border border-outline-soft bg-card"
            />
          </View>
        )}
      </View>
      <Text variant="caption" className="min-h-4 text-right">
        {view && credit}
      </Text>
    </View>
  );
}

/** A still map with the event's pin. An event with no coordinates has none. */
export function EventMap({ event: { city_id, lat, lon, venue_name, address } }) {
  if (lat === null || lon === null) return null;
  return <PinnedMap key={`${city_id} ${lat} ${lon}`} cityId={city_id} lat={lat} lon={lon} place={venue_name || address} />;
}
