import { CITIES, cityById } from "@mood-events/core";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow, Row, Rows } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { localised } from "@/i18n";
import { useProfile } from "@/stores/session";
import { useProfileChange } from "./useProfileChange";

export function DefaultCityRow() {
  const { t } = useTranslation();
  const current = cityById(useProfile()?.default_city_id);
  const [change, busy] = useProfileChange("default_city_id");
  const [open, setOpen] = useState(false);
  const label = t("settings.defaultCity");

  function pick(id) {
    setOpen(false);
    change(id);
  }

  return (
    <>
      <Row icon={MapPin} label={label} description={current && localised(current, "name")} disabled={busy} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Rows role="radiogroup" aria-label={label}>
            {CITIES.map((city) => (
              <ChoiceRow key={city.id} label={localised(city, "name")} selected={city === current} onPress={() => pick(city.id)} />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
