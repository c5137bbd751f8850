import { Contacts } from "@mood-events/core";
import { api } from "@/services/api";
import { useBadges } from "./badges";
import { createMirror } from "./mirror";

const mirror = createMirror({ name: "friends", schema: Contacts, fetchAll: api.listFriends });

/** `data` is `{friends, incoming, outgoing}`. */
export const useFriends = mirror.useMirror;

export const refreshFriends = mirror.refresh;

/** Makes one of the calls on a friend, and rejects if it is refused. */
export async function changeFriend(call, input) {
  try {
    await mirror.change((contacts) => api[call](input).then(() => contacts));
  } finally {
    await refreshFriends();
  }
}

useFriends.subscribe(({ data }) => useBadges.setState({ Friends: data?.incoming.length ?? 0 }));
