import { startTransition, useEffect, useState } from "react";

/** `value` as it was at the last paint. React's `useDeferredValue` starts its second render at once, which holds that paint up. */
export function usePainted(value) {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    if (painted === value) return undefined;
    let timer;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => startTransition(() => setPainted(value)))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value, painted]);
  return painted;
}
