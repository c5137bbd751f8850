// Single values that forms and the server both check. Each failure's message is a code, which the app translates.
import { z } from "zod";
import { CATEGORY_IDS } from "../categories.js";
import { CITY_IDS } from "../cities.js";
import { isDay } from "../days.js";
import { LIMITS } from "../limits.js";
import { MOOD_IDS } from "../moods.js";

export const LANGUAGES = ["it", "en"];
export const TASTE_KEYS = [...MOOD_IDS.map((id) => `mood:${id}`), ...CATEGORY_IDS.map((id) => `category:${id}`)];

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text of `min` to `max` characters, where an emoji counts as one. */
export const boundedText = (min, max, code) =>
  z
    .string(code)
    .trim()
    .refine((text) => {
      const { length } = [...text];
      return length >= min && length <= max && !UNSTORABLE.test(text);
    }, code)
    .meta({ minLength: min, maxLength: max });

export const Id = z.guid("bad_id").toLowerCase();
export const Instant = z.iso.datetime({ offset: true });
export const Language = z.enum(LANGUAGES);
export const CityId = z.enum(CITY_IDS, "bad_city");
export const MoodId = z.enum(MOOD_IDS, "bad_mood");
export const CategoryId = z.enum(CATEGORY_IDS);
export const Day = z.string("bad_day").refine(isDay, "bad_day").meta({ format: "date" });
export const Email = z.string("bad_email").trim().toLowerCase().max(LIMITS.email, "bad_email").check(z.email("bad_email"));
export const Password = z.string("bad_password").min(LIMITS.passwordMin, "bad_password").max(LIMITS.passwordMax, "bad_password");
export const Nickname = z
  .string("bad_nickname")
  .trim()
  .toLowerCase()
  .regex(new RegExp(`^[a-z0-9_.]{${LIMITS.nicknameMin},${LIMITS.nicknameMax}}$`), "bad_nickname");
export const Query = boundedText(LIMITS.queryMin, LIMITS.queryMax, "bad_query");
export const Tastes = z.partialRecord(z.enum(TASTE_KEYS), z.int().min(-1).max(1));
export const Nothing = z.object({});
