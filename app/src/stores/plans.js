import { PlanOrInvite } from "@mood-events/core";
import { z } from "zod";
import { api } from "@/services/api";
import { useBadges } from "./badges";
import { createMirror } from "./mirror";

const fetchAll = async () => (await api.listPlans()).plans;

const mirror = createMirror({ name: "plans", schema: z.array(PlanOrInvite), fetchAll });

/** `data` holds the user's invites and whole Plans. */
export const usePlans = mirror.useMirror;

export const refreshPlans = mirror.refresh;

export const isInvite = (plan) => plan.state === "invited";

const byId = (plans, id) => plans?.find((plan) => plan.id === id);

export const findPlan = (id) => byId(usePlans.getState().data, id);

export const usePlan = (id) => usePlans(({ data }) => byId(data, id));

// Before the first list there is nothing to add to, and one Plan alone would pass for the whole list.
function withPlan(plans, plan) {
  if (!plans) return fetchAll();
  return byId(plans, plan.id) ? plans.map((each) => (each.id === plan.id ? plan : each)) : [plan, ...plans];
}

export const dropPlan = (id) => mirror.update((plans) => plans?.filter((plan) => plan.id !== id) ?? null);

const droppedIfLost = (id, exchange) =>
  exchange.catch(async (error) => {
    if (error.status === 403) await dropPlan(id);
    throw error;
  });

// What fails here is mended by the next full refresh, which follows every reconnection.
const quietly = (id, exchange) => droppedIfLost(id, mirror.update(exchange)).catch(() => {});

const fetchInto = async (plans, id) => withPlan(plans, await api.getPlan({ id }));

export const refreshPlan = (id) => quietly(id, (plans) => fetchInto(plans, id));

/** Makes one of the calls on a Plan, and gives its reply once the list shows the result. A refusal rejects, and a 403 also drops the Plan. */
export async function changePlan(call, input) {
  let reply;
  const exchange = async (plans) => {
    reply = await api[call](input);
    return reply.id ? withPlan(plans, reply) : plans;
  };
  await droppedIfLost(input.id, mirror.change(exchange));
  if (!reply?.id) await refreshPlan(input.id);
  return reply;
}

/** Counts a message that has just arrived. The server is asked only when one before it was missed. */
export const countMessage = ({ plan_id, seq }, { own }) =>
  quietly(plan_id, (plans) => {
    const plan = byId(plans, plan_id);
    if (seq <= plan?.last_seq) return plans;
    return seq === plan?.last_seq + 1 ? withPlan(plans, { ...plan, last_seq: seq, unread: plan.unread + (own ? 0 : 1) }) : fetchInto(plans, plan_id);
  });

export const markRead = (id, seq) =>
  quietly(id, async (plans) => {
    const plan = byId(plans, id);
    if (!plan?.unread || !seq) return plans;
    await api.markRead({ id, seq });
    // Later numbers may be unread messages, or ones that went with their author's account.
    return seq < plan.last_seq ? fetchInto(plans, id) : withPlan(plans, { ...plan, last_seq: seq, unread: 0 });
  });

usePlans.subscribe(({ data }) => useBadges.setState({ Plans: (data ?? []).reduce((news, plan) => news + (isInvite(plan) ? 1 : plan.unread), 0) }));
