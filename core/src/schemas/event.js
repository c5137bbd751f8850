import { z } from "zod";
import { CategoryId, CityId, Id, Instant, Language } from "./fields.js";

export const EVENT_STATUSES = ["active", "changed", "cancelled", "expired"];

/** Who wrote a summary: a language model, or the built-in summariser that picks sentences. */
export const SUMMARY_KINDS = ["model", "extract"];

export const Source = z.object({ name: z.string(), url: z.string().nullable(), licence: z.string().nullable() });

const Rank = z.object({ score: z.number(), mood: z.number(), taste: z.number(), time: z.number() });

export const Event = z.object({
  id: Id,
  title: z.string(),
  description: z.string(),
  category: CategoryId,
  tags: z.array(z.string()),
  city_id: CityId,
  venue_name: z.string().nullable(),
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  starts_at: Instant,
  ends_at: Instant.nullable(),
  time_known: z.boolean(),
  listed_until: Instant.describe("When it leaves Discover. Where `ends_at` is null this is a guess, which is never shown."),
  source_id: z.string(),
  source_name: z.string(),
  source_url: z.string().nullable(),
  source_checked_at: Instant,
  sources: z.array(Source),
  ai_summary: z.string().nullable(),
  ai_summary_lang: Language.nullable(),
  summary_kind: z.enum(SUMMARY_KINDS).nullable(),
  status: z.enum(EVENT_STATUSES),
  changed_at: Instant.nullable(),
  moods: z.record(z.string(), z.number()),
  mood_evidence: z.record(z.string(), z.array(z.string())).describe("For each Mood that it is listed under, the tags that count most."),
  sample: z.boolean(),
});

export const RankedEvent = Event.extend({ rank: Rank });

export const FoundEvent = RankedEvent.extend({ match: z.enum(["all", "some", "near"]), matched_words: z.array(z.string()) });

export const SavedEvent = Event.extend({ saved_at: Instant });
