import { candidateOf, explainRank, italianDay, refusal, requireOffered } from "#core";
import { findCard, findSources, toEvent } from "../db/queries/events.js";
import { choicesOf, dayJson, searchJson } from "../discovery/lists.js";
import { routerFor } from "./router.js";

export function eventsRouter(context) {
  const { db, clock, catalogue } = context;
  return routerFor(context, {
    async listEvents({ member, input }) {
      const now = clock.now();
      requireOffered(input.day, now);
      return dayJson(await catalogue.city(input.city, now), choicesOf(member, input, now), member.language, input);
    },

    async searchEvents({ member, input }) {
      const now = clock.now();
      requireOffered(input.day, now);
      return searchJson(await catalogue.city(input.city, now), choicesOf(member, input, now), member.language, input.q);
    },

    async getEvent({ member, input }) {
      const row = await db.asDiscovery(null, (tx) => findCard(tx, input.id));
      if (!row) throw refusal("no_event");
      const now = clock.now();
      const event = toEvent(row, member.language, { whole: true });
      return { ...event, rank: explainRank(candidateOf(event), choicesOf(member, { day: italianDay(now), ...input }, now)).rank };
    },

    listSources: async () => ({ sources: await db.asDiscovery(null, findSources) }),
  });
}
