// The city, day and Mood being looked at. They live in memory only: no storage, no route, no address.
import { countByCategory, offeredDays } from "@mood-events/core";
import { useMemo } from "react";
import { create } from "zustand";
import { useNow } from "@/services/clock";
import { useSaves } from "./saves";
import { onSessionEnd, useSession } from "./session";
import { useTastes } from "./tastes";

const UNCHOSEN = { city: null, day: null, mood: null, hideLongRuns: false };

export const useDiscovery = create(() => UNCHOSEN);

export const pickCity = (city) => useDiscovery.setState({ city });
export const pickDay = (day) => useDiscovery.setState({ day });
export const pickMood = (mood) => useDiscovery.setState({ mood });
export const setHideLongRuns = (hideLongRuns) => useDiscovery.setState({ hideLongRuns });

/** The id of the city being browsed, which is the profile's until another is picked. */
export function useCity() {
  const picked = useDiscovery((discovery) => discovery.city);
  const home = useSession((session) => session.profile?.default_city_id);
  return picked ?? home ?? "bologna";
}

/** The picked day, or today once that has passed. */
export function useDay() {
  const picked = useDiscovery((discovery) => discovery.day);
  const days = offeredDays(useNow());
  return days.includes(picked) ? picked : days[0];
}

export const useMood = () => useDiscovery((discovery) => discovery.mood);

/** Exactly what core's ranking takes: `{day, now, mood, tastes, savesByCategory}`. */
export function useChoices() {
  const [day, now, mood] = [useDay(), useNow(), useMood()];
  const tastes = useTastes((state) => state.tastes);
  const saves = useSaves((state) => state.events);
  return useMemo(() => ({ day, now, mood, tastes, savesByCategory: countByCategory(saves) }), [day, now, mood, tastes, saves]);
}

onSessionEnd(() => useDiscovery.setState(UNCHOSEN));
