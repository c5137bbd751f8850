import { sql } from "drizzle-orm";
import { check, index, integer, pgEnum, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { profiles } from "./accounts.js";
import { events } from "./catalogue.js";
import { instant, partOf, randomId, stamp } from "./columns.js";

export const friendshipStatus = pgEnum("friendship_status", ["pending", "accepted", "declined"]);
export const planStatus = pgEnum("plan_status", ["open", "confirmed", "cancelled"]);
export const memberState = pgEnum("member_state", ["invited", "accepted", "declined", "removed"]);
export const proposalKind = pgEnum("proposal_kind", ["time", "place", "note"]);

export const friendships = pgTable(
  "friendships",
  { requester_id: partOf(profiles), addressee_id: partOf(profiles), status: friendshipStatus().notNull().default("pending"), created_at: stamp() },
  (table) => [
    primaryKey({ columns: [table.requester_id, table.addressee_id] }),
    index("friendships_by_addressee").on(table.addressee_id),
    check("two_people", sql`${table.requester_id} <> ${table.addressee_id}`),
  ],
).enableRLS();

export const plans = pgTable(
  "plans",
  {
    id: randomId(),
    owner_id: partOf(profiles),
    event_id: uuid()
      .notNull()
      .references(() => events.id),
    title: text().notNull(),
    status: planStatus().notNull().default("open"),
    created_at: stamp(),
    updated_at: stamp(),
  },
  (table) => [index("plans_by_owner").on(table.owner_id), index("plans_by_event").on(table.event_id)],
).enableRLS();

export const planMembers = pgTable(
  "plan_members",
  {
    plan_id: partOf(plans),
    user_id: partOf(profiles),
    state: memberState().notNull().default("invited"),
    invited_at: stamp(),
    responded_at: instant(),
  },
  (table) => [primaryKey({ columns: [table.plan_id, table.user_id] }), index("members_by_user").on(table.user_id)],
).enableRLS();

export const proposals = pgTable(
  "proposals",
  {
    id: randomId(),
    plan_id: partOf(plans),
    author_id: partOf(profiles),
    kind: proposalKind().notNull(),
    value: text().notNull(),
    created_at: stamp(),
  },
  (table) => [index("proposals_by_plan").on(table.plan_id), index("proposals_by_author").on(table.author_id)],
).enableRLS();

export const votes = pgTable("votes", { proposal_id: partOf(proposals), user_id: partOf(profiles), value: integer().notNull() }, (table) => [
  primaryKey({ columns: [table.proposal_id, table.user_id] }),
  index("votes_by_user").on(table.user_id),
  check("for_or_against", sql`${table.value} in (1, -1)`),
]).enableRLS();

export const messages = pgTable(
  "messages",
  { id: randomId(), plan_id: partOf(plans), seq: integer().notNull(), author_id: partOf(profiles), body: text().notNull(), created_at: stamp() },
  (table) => [unique("messages_in_order").on(table.plan_id, table.seq), index("messages_by_author").on(table.author_id)],
).enableRLS();
