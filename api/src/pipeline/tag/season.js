import { DAY_MS, italianDay } from "#core";

/** How much of Italian cultural life moves outdoors in each month, from January. */
const WARMTH = [0, 0, 0, 0.15, 0.6, 1, 1, 1, 0.85, 0.2, 0, 0];

/** From 0 in winter to 1 in summer. A run is judged a little way in, so that a season which opens in late April counts as summer. */
export function warmthOf({ starts_at, listed_until = starts_at, hints }) {
  if (hints?.summer_programme) return 1;
  const instant = starts_at + Math.min((listed_until - starts_at) / 2, 20 * DAY_MS);
  return WARMTH[Number(italianDay(instant).slice(5, 7)) - 1];
}
