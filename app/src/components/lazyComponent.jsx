import { useState } from "react";
import { View } from "react-native";
import { useServerData } from "@/stores/useServerData";
import { Pending } from "./States";

/**
 * A component whose code stays out of the web version's first load: `lazyComponent(() => import("./Chat"), "Chat")`.
 * Unlike React's `lazy`, a download that fails can be tried again. `preload()` fetches it ahead, so that it opens offline.
 */
export function lazyComponent(importModule, exportName) {
  let loaded = null;
  const preload = async () => (loaded = await importModule());

  function Lazy(props) {
    const [ready] = useState(loaded);
    const { data = ready, error, reload } = useServerData(ready ? null : preload);
    const Component = data?.[exportName];
    if (Component) return <Component {...props} />;
    return (
      <View className="grow justify-center bg-page p-4">
        <Pending error={error} onRetry={reload} />
      </View>
    );
  }
  return Object.assign(Lazy, { preload });
}
