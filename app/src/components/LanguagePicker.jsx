import { LANGUAGES } from "@mood-events/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "./Chip";

// Each in its own language, so that it can be found from the other.
const NAMES = { it: "Italiano", en: "English" };

export function LanguagePicker({ onPick }) {
  const { t, i18n } = useTranslation();
  return (
    <View role="group" aria-label={t("settings.language")} className="flex-row flex-wrap gap-2">
      {LANGUAGES.map((language) => (
        <Chip key={language} label={NAMES[language]} selected={language === i18n.language} onPress={() => onPick(language)} />
      ))}
    </View>
  );
}
