// How much each city and each of its days has on. Neither depends on the picked Mood, so asking tells the server nothing about it.
import { create } from "zustand";
import { api } from "@/services/api";

/** `eventCounts` is by city id. `dayCounts` is by city id, then by day. Both are missing until the server has answered. */
export const useCities = create(() => ({ eventCounts: {}, dayCounts: {} }));

/** Its reply also sets the clock. */
export async function refreshCities() {
  const { cities } = await api.listCities();
  useCities.setState({ eventCounts: Object.fromEntries(cities.map(({ id, event_count }) => [id, event_count])) });
}

export async function refreshDayCounts(city) {
  const { days } = await api.listDays({ city });
  const byDay = Object.fromEntries(days.map(({ day, ...counts }) => [day, counts]));
  useCities.setState(({ dayCounts }) => ({ dayCounts: { ...dayCounts, [city]: byDay } }));
}
