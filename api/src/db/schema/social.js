import { sql } from "drizzle-orm";
import { bigserial, check, customType, index, integer, pgEnum, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { LIMITS, MEMBER_STATES, PLAN_STATUSES, PROPOSAL_KINDS } from "#core";
import { profiles } from "./accounts.js";
import { events } from "./catalogue.js";
import { instant, partOf, randomId, stamp } from "./columns.js";

export const friendshipStatus = pgEnum("friendship_status", ["pending", "accepted", "declined"]);
export const planStatus = pgEnum("plan_status", PLAN_STATUSES);
export const memberState = pgEnum("member_state", MEMBER_STATES);
export const proposalKind = pgEnum("proposal_kind", PROPOSAL_KINDS);

const lengthUpTo = (name, column, max) => check(name, sql`char_length(${column}) between 1 and ${sql.raw(String(max))}`);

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
    // Counted here and not from the messages, so that a number is never given again after its message has gone.
    last_seq: integer().notNull().default(0),
  },
  (table) => [
    index("plans_by_owner").on(table.owner_id),
    index("plans_by_event").on(table.event_id),
    lengthUpTo("title_length", table.title, LIMITS.planTitle),
  ],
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
    event_id: uuid().references(() => events.id, { onDelete: "set null" }),
    created_at: stamp(),
  },
  (table) => [
    unique("event_proposed_once").on(table.plan_id, table.event_id),
    index("proposals_by_author").on(table.author_id),
    index("proposals_by_event").on(table.event_id),
    lengthUpTo("value_length", table.value, LIMITS.proposal),
  ],
).enableRLS();

export const votes = pgTable("votes", { proposal_id: partOf(proposals), user_id: partOf(profiles), value: integer().notNull() }, (table) => [
  primaryKey({ columns: [table.proposal_id, table.user_id] }),
  index("votes_by_user").on(table.user_id),
  check("for_or_against", sql`${table.value} in (1, -1)`),
]).enableRLS();

export const messages = pgTable(
  "messages",
  {
    id: randomId(),
    plan_id: partOf(plans),
    seq: integer().notNull(),
    author_id: partOf(profiles),
    body: text().notNull(),
    client_id: text(),
    created_at: stamp(),
  },
  (table) => [
    unique("messages_in_order").on(table.plan_id, table.seq),
    unique("sent_once").on(table.author_id, table.plan_id, table.client_id),
    lengthUpTo("body_length", table.body, LIMITS.message),
  ],
).enableRLS();

/** How far each member has read, for their own badge. It is apart from `plan_members`, which the others can see. */
export const readMarks = pgTable("read_marks", { plan_id: partOf(plans), user_id: partOf(profiles), seq: integer().notNull() }, (table) => [
  primaryKey({ columns: [table.user_id, table.plan_id] }),
  index("read_marks_by_plan").on(table.plan_id),
]).enableRLS();

/** Socket.IO's adapter passes what is too long for NOTIFY through this table, and empties it within a minute. */
export const socketAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).primaryKey(),
  created_at: stamp(),
  payload: customType({ dataType: () => "bytea" })(),
}).enableRLS();
