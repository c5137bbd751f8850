// One event by its id, from whatever list holds it. Opening an event stores nothing.
import { useCallback } from "react";
import { create } from "zustand";
import { api } from "@/services/api";
import { useSaves } from "./saves";
import { onSessionEnd } from "./session";
import { useServerData } from "./useServerData";

const useHeld = create(() => ({ events: [] }));

/** Lets the events of a list that is in memory only, such as search results, open with no call. Replaces the last such list. */
export const holdEvents = (events) => useHeld.setState({ events });

/** Gives `{event, error, loading, reload}`, and asks the server only for an event that no list holds. */
export function useEvent(id) {
  const find = ({ events }) => events.find((event) => event.id === id);
  const [held, saved] = [useHeld(find), useSaves(find)];
  const known = held ?? saved;
  const load = useCallback(() => api.getEvent({ id }), [id]);
  const { data, ...status } = useServerData(known ? null : load);
  return { event: known ?? data, ...status };
}

onSessionEnd(() => holdEvents([]));
