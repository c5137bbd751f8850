import { useState } from "react";
import { RefreshControl } from "./RefreshControl";

/** The `refreshControl` of a screen, for a `refresh` that never rejects. */
export function useRefreshControl(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }
  return <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />;
}
