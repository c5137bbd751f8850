import { useCallback, useEffect, useRef, useState } from "react";
import { onReturn } from "@/services/network";

/**
 * Runs `load`, which must be stable (`useCallback`) or null for "nothing to load", and again when the app or the connection returns.
 * A late reply never replaces a newer one. `data` outlives a reload and its failure, but not a change of `load`.
 */
export function useServerData(load) {
  const [state, setState] = useState({ load: null });
  const latest = useRef(0);

  const reload = useCallback(async () => {
    const turn = ++latest.current;
    if (!load) return;
    const settle = (changes) => turn === latest.current && setState((old) => ({ ...(old.load === load && old), load, ...changes }));
    settle({ loading: true, error: null });
    try {
      settle({ data: await load(), loading: false });
    } catch (error) {
      settle({ error, loading: false });
    }
  }, [load]);

  useEffect(() => {
    reload();
    return onReturn(reload);
  }, [reload]);

  const { data, error = null, loading = false } = state.load === load ? state : { loading: Boolean(load) };
  return { data, error, loading, reload };
}
