// Conversations stay in memory, with their drafts and unsent messages, for as long as the user is in their Plan.
import { create } from "zustand";
import { api } from "@/services/api";
import { createChat } from "@/services/chat";
import { link } from "@/services/socket";
import { dropPlan, findPlan, usePlans } from "./plans";

const chats = new Map();

export function chatOf(planId) {
  if (!chats.has(planId)) chats.set(planId, createChat({ planId, api, link, onLost: () => dropPlan(planId) }));
  return chats.get(planId);
}

/** The Plan whose chat is on screen, which needs no notification. */
export const useOpenChat = create(() => ({ planId: null }));

usePlans.subscribe(() => {
  for (const planId of chats.keys()) if (findPlan(planId)?.state !== "accepted") chats.delete(planId);
});
