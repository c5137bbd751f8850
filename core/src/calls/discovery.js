import { z } from "zod";
import { LIMITS } from "../limits.js";
import { FoundEvent, RankedEvent, SavedEvent, Source } from "../schemas/event.js";
import { CityId, Day, Id, Instant, MoodId, Nothing, Query, Tastes } from "../schemas/fields.js";

const MoodCounts = z.record(z.string(), z.int());

export const discoveryCalls = {
  listCities: {
    route: "GET /v1/cities",
    summary: "The server's clock, and how many events each city has in the next 14 days",
    public: true,
    input: Nothing,
    reply: z.object({ now: Instant, today: Day, cities: z.array(z.object({ id: CityId, event_count: z.int() })) }),
  },
  listDays: {
    route: "GET /v1/cities/:city/days",
    summary: "How many events each of a city's 14 days has, in all and by Mood",
    input: z.object({ city: CityId }),
    reply: z.object({ days: z.array(z.object({ day: Day, event_count: z.int(), mood_counts: MoodCounts })) }),
  },
  listEvents: {
    route: "GET /v1/events",
    summary: "A day's events in ranked order",
    input: z.object({
      city: CityId,
      day: Day,
      mood: MoodId.optional(),
      limit: z.coerce.number().int().min(1).max(LIMITS.pageMax).default(LIMITS.pageDefault),
      cursor: z.string().max(200).optional(),
    }),
    reply: z.object({
      events: z.array(RankedEvent),
      after_midnight: z.array(RankedEvent),
      mood_counts: MoodCounts,
      next_cursor: z.string().nullable(),
      now: Instant,
    }),
  },
  searchEvents: {
    route: "POST /v1/events/search",
    summary: "A day's events that match some words",
    input: z.object({ city: CityId, day: Day, q: Query }),
    reply: z.object({ events: z.array(FoundEvent) }),
  },
  getEvent: {
    route: "GET /v1/events/:id",
    summary: "One event, with its whole description",
    input: z.object({ id: Id, mood: MoodId.optional(), day: Day.optional() }),
    reply: RankedEvent,
  },
  listSources: {
    route: "GET /v1/sources",
    summary: "The credit and licence of each source of events",
    input: Nothing,
    reply: z.object({ sources: z.array(Source) }),
  },
  listSaves: { route: "GET /v1/saves", summary: "The user's saved events", input: Nothing, reply: z.object({ events: z.array(SavedEvent) }) },
  saveEvent: { route: "PUT /v1/saves/:event_id", summary: "Saves an event", input: z.object({ event_id: Id }), reply: Nothing },
  unsaveEvent: { route: "DELETE /v1/saves/:event_id", summary: "Unsaves an event", input: z.object({ event_id: Id }), reply: Nothing },
  getTastes: { route: "GET /v1/tastes", summary: "The user's likes and dislikes", input: Nothing, reply: z.object({ tastes: Tastes }) },
  setTastes: {
    route: "PUT /v1/tastes",
    summary: "Replaces all the user's likes and dislikes",
    input: z.object({ tastes: Tastes }),
    reply: z.object({ tastes: Tastes }),
  },
};
