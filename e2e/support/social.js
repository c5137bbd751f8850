// Friends and Plans set up through the API, for tests that are about what comes next.
import { TODAY } from "./index.js";

export const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" }).last();

export const press = (page, name) => button(page, name).click();

export const tab = (page, name) => page.getByRole("tab", { name, exact: true });

export async function befriend(one, other) {
  await one.call("POST", `/v1/friends/${other.id}`);
  await other.call("PUT", `/v1/friends/${one.id}`, { status: "accepted" });
}

/** Today's events in Bologna, by the id in their source. */
export async function eventsOf(member) {
  const { events } = await member.call("GET", `/v1/events?city=bologna&day=${TODAY}`);
  return Object.fromEntries(events.map((event) => [event.source_id, event]));
}

/** Gives the id of a new Plan of `owner`'s, which each of the `guests` has accepted. */
export async function planWith(event, owner, ...guests) {
  const { id } = await owner.call("POST", "/v1/plans", { event_id: event.id, title: "Friday out" });
  for (const guest of guests) {
    await befriend(owner, guest);
    await owner.call("POST", `/v1/plans/${id}/members`, { user_id: guest.id });
    await guest.call("PUT", `/v1/plans/${id}/members/me`, { state: "accepted" });
  }
  return id;
}
