import { DAY_MS, HOUR_MS, MINUTE_MS } from "@mood-events/core";
import { i18n } from "@/i18n";

/** How old a stored day is, such as "Updated 3 h ago". */
export function ageText(fetchedAt, now) {
  const age = now - Math.floor(fetchedAt / MINUTE_MS) * MINUTE_MS;
  if (age < 2 * MINUTE_MS) return i18n.t("discover.age.now");
  const [unit, length] = age < HOUR_MS ? ["minutes", MINUTE_MS] : age < 2 * DAY_MS ? ["hours", HOUR_MS] : ["days", DAY_MS];
  return i18n.t(`discover.age.${unit}`, { count: Math.floor(age / length) });
}
