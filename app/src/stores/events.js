// One event by its id, from whatever list holds it. Opening an event stores nothing.
import { isWithdrawn } from "@mood-events/core";
import { useCallback, useMemo, useRef } from "react";
import { create } from "zustand";
import { api } from "@/services/api";
import { findInDays, useDays } from "./days";
import { useSaves } from "./saves";
import { onSessionEnd, useProfile } from "./session";
import { useServerData } from "./useServerData";

const useHeld = create(() => ({ events: [] }));

/** Lets the events of a list that is in memory only, such as search results, open with no call. Replaces the last such list. */
export const holdEvents = (events) => useHeld.setState({ events });

// The copy that was checked last wins. A withdrawal wins a tie, since the days that still list the event are then out of date.
const newest = (copies) =>
  copies.filter(Boolean).sort((a, b) => Date.parse(b.source_checked_at) - Date.parse(a.source_checked_at) || isWithdrawn(b) - isWithdrawn(a))[0];

/** Gives `{event, error, loading, reload}`, and asks the server only for an event that no list holds. */
export function useEvent(id) {
  const find = ({ events }) => events.find((event) => event.id === id);
  const language = useProfile()?.language;
  const { entries, restored } = useDays();
  const listed = useMemo(() => findInDays(entries, id, language), [entries, id, language]);
  const known = newest([useHeld(find), listed, useSaves(find)]);
  const load = useCallback(() => api.getEvent({ id }), [id]);
  const { data, error, loading, reload } = useServerData(known || !restored ? null : load);

  // An event that is unsaved while open, and that no day holds, stays on screen.
  const shown = useRef(undefined);
  shown.current = known ?? data ?? (shown.current?.id === id ? shown.current : undefined);
  return { event: shown.current, error, loading: loading || (!restored && !known), reload };
}

onSessionEnd(() => holdEvents([]));
