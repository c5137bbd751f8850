import { countByCategory, prepareDay, scheduleOf } from "@mood-events/core";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useNow } from "@/services/clock";
import { onReturn } from "@/services/network";
import { refreshDayCounts } from "@/stores/cities";
import { dayKey } from "@/stores/dayCache";
import { loadDay, useDays } from "@/stores/days";
import { useCity, useDay, useDiscovery, useMood } from "@/stores/discovery";
import { useSaves } from "@/stores/saves";
import { useProfile } from "@/stores/session";
import { useTastes } from "@/stores/tastes";
import { useServerData } from "@/stores/useServerData";

export const isLongRun = (event) => scheduleOf(event).longRun;

/** The saves as they were when `moment` last changed. A third save changes the order, which must not move under the finger. */
function useSteadySaves(moment) {
  const key = `${moment} ${useSaves((saves) => saves.fetches)}`;
  const snapshot = useMemo(() => ({ key, text: JSON.stringify(countByCategory(useSaves.getState().events)) }), [key]);
  return useMemo(() => JSON.parse(snapshot.text), [snapshot.text]);
}

function remembering(work) {
  const results = new Map();
  return (mood) => results.get(mood) ?? results.set(mood, work(mood)).get(mood);
}

/**
 * The day in view. `listFor(mood)` gives core's ranked `{events, after_midnight, mood_counts}` with no call to the server, and is null
 * until the day is here. `longRunsFor(mood)` counts its long runs, hidden or not.
 */
export function useDayEvents() {
  const [city, day, mood, now] = [useCity(), useDay(), useMood(), useNow()];
  const language = useProfile()?.language;
  const hideLongRuns = useDiscovery((discovery) => discovery.hideLongRuns);
  const tastes = useTastes((state) => state.tastes);
  const place = useMemo(() => ({ city, day, language }), [city, day, language]);
  const key = dayKey(place);
  const entry = useDays((days) => days.entries[key]);
  const error = useDays((days) => (days.restored ? days.errors[key] : null));
  const [refreshes, setRefreshes] = useState(0);
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      loadDay(place);
      return onReturn(() => loadDay(place));
    }, [place]),
  );
  const { reload: reloadCounts } = useServerData(useCallback(() => refreshDayCounts(city), [city]));

  const refresh = useCallback(async () => {
    setRefreshing(true);
    reloadCounts();
    await loadDay(place, { force: true });
    setRefreshing(false);
    setRefreshes((count) => count + 1);
  }, [place, reloadCounts]);

  const rankers = useMemo(() => {
    if (!entry) return null;
    const longRuns = new Set(entry.events.filter(isLongRun));
    return { shown: prepareDay(entry.events.filter((event) => !hideLongRuns || !longRuns.has(event))), long: prepareDay([...longRuns]) };
  }, [entry, hideLongRuns]);

  const savesByCategory = useSteadySaves(`${key} ${mood} ${refreshes}`);
  return useMemo(() => {
    const ranked = (rank) => remembering((picked) => rank({ day, now, mood: picked, tastes, savesByCategory }));
    const longFor = rankers && ranked(rankers.long);
    const lists = { listFor: rankers && ranked(rankers.shown), longRunsFor: (picked) => longFor(picked).events.length };
    return { ...place, ...lists, now, fetchedAt: entry?.fetchedAt, error, refresh, refreshing };
  }, [place, day, now, tastes, savesByCategory, rankers, entry, error, refresh, refreshing]);
}
