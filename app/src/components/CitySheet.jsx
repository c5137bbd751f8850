import { CITIES, cityById, nearestCity } from "@mood-events/core";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { localised } from "@/i18n";
import { coarsePosition } from "@/services/location";
import { refreshCities, useCities } from "@/stores/cities";
import { pickCity, useCity } from "@/stores/discovery";
import { useServerData } from "@/stores/useServerData";
import { colors } from "@/theme/tokens";
import { Button } from "./Button";
import { Card } from "./Card";
import { ChoiceRow, Row, Rows } from "./Rows";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const nameOf = (id) => localised(cityById(id), "name");

function NearMe({ current, onPick }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState(null);
  const locate = async () => {
    setSearch({ busy: true });
    const position = await coarsePosition();
    setSearch({ nearest: position && nearestCity(position).id });
  };
  const spinner = search?.busy ? <ActivityIndicator aria-label={t("common.loading")} color={colors.band} /> : null;
  return (
    <>
      <Rows>
        <Row icon={LocateFixed} label={t("discover.nearMe")} description={t("discover.nearMeNote")} right={spinner} onPress={locate} />
      </Rows>
      {search && !search.busy && (
        <Card tone="notice" role="alert" className="gap-3">
          <Text tone="heading">
            {search.nearest ? t("discover.nearest", { city: nameOf(search.nearest) }) : t("discover.noPosition", { city: nameOf(current) })}
          </Text>
          {search.nearest && <Button label={t("discover.showCity", { city: nameOf(search.nearest) })} onPress={() => onPick(search.nearest)} />}
        </Card>
      )}
    </>
  );
}

/** Shows and sets the city of stores/discovery. The profile's default city stays as it is. */
export function CitySheet({ onClose }) {
  const { t } = useTranslation();
  const current = useCity();
  const counts = useCities((cities) => cities.eventCounts);
  useServerData(refreshCities);
  const pick = (id) => {
    pickCity(id);
    onClose();
  };
  return (
    <Sheet title={t("discover.cityTitle")} onClose={onClose}>
      <NearMe current={current} onPick={pick} />
      <Rows role="radiogroup" aria-label={t("discover.cityTitle")}>
        {CITIES.map(({ id }) => (
          <ChoiceRow
            key={id}
            label={nameOf(id)}
            selected={id === current}
            onPress={() => pick(id)}
            description={counts[id] === 0 ? t("discover.noListings") : undefined}
          />
        ))}
      </Rows>
    </Sheet>
  );
}

/** The band's outlined pill, which opens the CitySheet. */
export function CityPill() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const city = nameOf(useCity());
  return (
    <>
      <Touchable
        label={t("discover.cityButton", { city })}
        onPress={() => setOpen(true)}
        className="shrink flex-row items-center gap-1.5 rounded-full border border-band-line px-3"
      >
        <MapPin size={18} color={colors.onBand} />
        <Text variant="label" tone="onBand" numberOfLines={1} className="shrink">
          {city}
        </Text>
        <ChevronDown size={18} color={colors.onBand} />
      </Touchable>
      {open && <CitySheet onClose={() => setOpen(false)} />}
    </>
  );
}
