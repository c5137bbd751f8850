import { cityById, offeredDays, prepareDay } from "@mood-events/core";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import MapPin from "lucide-react-native/icons/map-pin";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { moodLook } from "@/components/moodLooks";
import { EmptyState } from "@/components/States";
import { localised } from "@/i18n";
import { nearDayText } from "@/i18n/dates";
import { useCities } from "@/stores/cities";
import { dayKey } from "@/stores/dayCache";
import { useDays } from "@/stores/days";
import { pickDay, pickMood, setHideLongRuns, useDiscovery } from "@/stores/discovery";
import { isLongRun } from "./useDayEvents";

/** Each later day's number of events under a Mood: from the day itself where it is held, else from the server's counts, if any. */
function useLaterDays({ city, day, language, now }, mood) {
  const entries = useDays((days) => days.entries);
  const serverCounts = useCities((cities) => cities.dayCounts[city]);
  const hideLongRuns = useDiscovery((discovery) => discovery.hideLongRuns);
  return useMemo(() => {
    const countOn = (later) => {
      const held = entries[dayKey({ city, day: later, language })]?.events;
      if (!held) return mood ? serverCounts?.[later]?.mood_counts[mood] : serverCounts?.[later]?.event_count;
      const shown = held.filter((event) => !hideLongRuns || !isLongRun(event));
      return prepareDay(shown)({ day: later, now, mood, tastes: {}, savesByCategory: {} }).events.length;
    };
    let allKnown = true;
    for (const later of offeredDays(now).filter((each) => each > day)) {
      const count = countOn(later);
      if (count > 0) return { next: { day: later, count } };
      allKnown &&= count === 0;
    }
    return { none: allKnown };
  }, [entries, serverCounts, hideLongRuns, city, day, language, now, mood]);
}

/** An empty list always offers a way on. */
export function NoEvents({ view, mood, onChooseCity }) {
  const { t } = useTranslation();
  const { next, none } = useLaterDays(view, mood);
  const cityEmpty = useCities((cities) => cities.eventCounts[view.city] === 0);
  const hiddenRuns = view.longRunsFor(mood) > 0;
  const otherCity = <Button label={t("discover.otherCity")} onPress={onChooseCity} />;

  if (cityEmpty && !next && !hiddenRuns) {
    const city = localised(cityById(view.city), "name");
    return (
      <EmptyState icon={MapPin} title={t("discover.emptyCity", { city })} message={t("discover.emptyCityHint")}>
        {otherCity}
      </EmptyState>
    );
  }
  const nextLabel = next && t("discover.nextDay", { day: nearDayText(next.day, view.now, "long"), count: next.count });
  return (
    <EmptyState
      {...(mood ? moodLook(mood) : { icon: CalendarSearch })}
      title={t(mood ? "discover.noMatch" : "discover.emptyDay")}
      message={none && !hiddenRuns ? t("discover.noMatchAhead") : undefined}
    >
      {mood && <Button label={t("discover.clearMood")} onPress={() => pickMood(null)} />}
      {next && <Button variant={mood ? "secondary" : "primary"} label={nextLabel} onPress={() => pickDay(next.day)} />}
      {hiddenRuns && <Button variant="secondary" label={t("discover.showLongRuns")} onPress={() => setHideLongRuns(false)} />}
      {!mood && !next && !hiddenRuns && otherCity}
    </EmptyState>
  );
}
