// What the server's live events do to the app.
import { Message } from "@mood-events/core";
import { AppState } from "react-native";
import { i18n } from "@/i18n";
import { isOnline, onReturn, useNetwork } from "@/services/network";
import { PushService } from "@/services/push";
import { link } from "@/services/socket";
import { useOpenChat } from "./chats";
import { refreshFriends } from "./friends";
import { countMessage, findPlan, refreshPlan, refreshPlans } from "./plans";
import { currentUserId, refreshProfile } from "./session";

async function hearPlan({ plan_id: planId }) {
  const known = findPlan(planId);
  await refreshPlan(planId);
  const plan = findPlan(planId);
  if (!known && plan?.state === "invited")
    PushService.fire({ planId, title: plan.title, body: i18n.t("plans.invitedBy", { name: plan.owner_nickname }) });
}

async function hearMessage(payload) {
  const { data: message } = Message.safeParse(payload);
  if (!message) return;
  const own = message.author_id === currentUserId();
  await countMessage(message, { own });
  const plan = findPlan(message.plan_id);
  const inView = AppState.currentState === "active" && useOpenChat.getState().planId === message.plan_id;
  if (plan && !own && !inView) PushService.fire({ planId: plan.id, title: plan.title, body: `${message.author_nickname}: ${message.body}` });
}

const refreshAll = () => Promise.all([refreshPlans(), refreshFriends()]);

/** Keeps a member's Plans and friends in step with the server. Returns the function that stops it. */
export function goLive(token) {
  function resume() {
    refreshAll();
    if (isOnline() && !link.status.getState().connected) link.start(token);
  }
  const stops = [
    link.on("connect", refreshAll),
    link.on("plan:updated", hearPlan),
    link.on("message:new", hearMessage),
    link.on("friends:updated", refreshFriends),
    // An ordinary call ends the session if its token is really refused.
    link.on("unauthorised", () => refreshProfile().catch(() => {})),
    // A socket can take most of a minute to notice that its network has gone.
    useNetwork.subscribe(({ online }) => online || link.stop()),
    onReturn(resume),
    link.stop,
  ];
  resume();
  return () => stops.forEach((stop) => stop());
}
