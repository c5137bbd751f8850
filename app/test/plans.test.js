import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { ApiError, configureApi } from "@/services/api";
import { useNetwork } from "@/services/network";
import { createLocalPush } from "@/services/push";
import { configureSocket } from "@/services/socket";
import { useBadges } from "@/stores/badges";
import { chatOf } from "@/stores/chats";
import { useFriends } from "@/stores/friends";
import { startNotifications, useNotificationSetting } from "@/stores/notifications";
import { changePlan, findPlan, markRead, usePlans } from "@/stores/plans";
import { goLive } from "@/stores/realtime";
import { endSession, restoreSession, startSession } from "@/stores/session";
import { ADA, BEA, createChatServer, invite, PLAN, plan, profile, settled } from "./support/social";

let server, calls, stops;

const refuse = (status, code) => () => Promise.reject(new ApiError(status, code));

async function enter({ granted = false } = {}) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false });
  await startSession({ token: "token", profile });
  stops = [goLive("token"), startNotifications(ADA)];
  await settled();
  calls.length = 0;
}

async function hear(name, payload) {
  server.emit(name, payload);
  await settled();
}

beforeEach(() => {
  jest.clearAllMocks();
  useNetwork.setState({ online: true });
  server = Object.assign(createChatServer(), {
    plans: [plan],
    incoming: [],
    listPlans: () => ({ plans: server.plans }),
    getPlan: ({ id }) => server.plans.find((each) => each.id === id) ?? refuse(403, "no_access")(),
    markRead: () => ({}),
    listFriends: () => ({ friends: [], incoming: server.incoming, outgoing: [] }),
  });
  [calls, stops] = [[], []];
  configureSocket({ open: server.open });
  configureApi({
    async transport({ call, input }) {
      calls.push(call.name);
      return server[call.name](input);
    },
  });
});

afterEach(async () => {
  stops.forEach((stop) => stop());
  await endSession();
  await AsyncStorage.clear();
});

const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);

describe.each([false, true])("with permission granted: %s", (granted) => {
  it("puts an invite and a message on the badge, and notifies only with permission", async () => {
    await enter({ granted });
    server.plans = [invite, plan];
    await hear("plan:updated", { plan_id: invite.id });
    await hear("message:new", server.store("alle otto?"));
    await hear("message:new", server.store("va bene", ADA));

    expect(useBadges.getState().Plans).toBe(2);
    expect(calls).toEqual(["getPlan"]);
    const expected = [
      { title: "Sabato", body: "bea invites you" },
      { title: "Venerdì", body: "bea: alle otto?" },
    ];
    expect(shown()).toEqual(granted ? expected : []);
    await markRead(PLAN, 2);
    expect(useBadges.getState().Plans).toBe(1);
  });
});

it("stops notifying when the setting is turned off", async () => {
  await enter({ granted: true });
  const { result, unmount } = renderHook(useNotificationSetting);
  expect(result.current).toMatchObject({ enabled: true, permission: "granted" });
  await act(() => result.current.setEnabled(false));
  unmount();
  await hear("message:new", server.store("alle otto?"));
  expect([shown(), useBadges.getState().Plans]).toEqual([[], 1]);
});

it("has a PushService that receives only while a token is registered", () => {
  const push = createLocalPush();
  const received = [];
  push.onReceive((notification) => received.push(notification));
  push.fire("before");
  push.register("token");
  push.fire("during");
  push.unregister();
  push.fire("after");
  expect(received).toEqual(["during"]);
});

it("clears the badge when the latest message has gone with its author's account", async () => {
  server.plans = [{ ...plan, unread: 1, last_seq: 2 }];
  await enter();
  server.markRead = () => Object.assign(server.plans[0], { unread: 0 });
  await markRead(PLAN, 1);
  expect(useBadges.getState().Plans).toBe(0);
});

it("learns what happened during a drop of the connection", async () => {
  await enter();
  server.cut();
  Object.assign(server, { plans: [{ ...plan, unread: 3, last_seq: 3 }], incoming: [{ id: BEA, nickname: "bea" }] });
  server.restore();
  await settled();
  expect(useBadges.getState()).toEqual({ Plans: 3, Friends: 1 });
});

it("drops a Plan and its conversation on a 403, and on no other refusal", async () => {
  await enter();
  chatOf(PLAN).setDraft("mezza frase");
  for (const status of [409, 422, 500]) {
    server.vote = refuse(status, "any");
    await expect(changePlan("vote", { id: PLAN })).rejects.toMatchObject({ status });
    expect(findPlan(PLAN)).toEqual(plan);
  }
  expect(chatOf(PLAN).state.getState().draft).toBe("mezza frase");
  server.vote = refuse(403, "no_access");
  await expect(changePlan("vote", { id: PLAN })).rejects.toMatchObject({ status: 403 });
  expect(findPlan(PLAN)).toBeUndefined();
  expect(chatOf(PLAN).state.getState().draft).toBe("");
  expect(await AsyncStorage.getItem(`plans:${ADA}`)).toBe("[]");
});

it("reads Plans and friends from the device after a restart, refuses changes offline, and forgets them at sign-out", async () => {
  server.incoming = [{ id: BEA, nickname: "bea" }];
  await enter();
  useNetwork.setState({ online: false });
  for (const store of [usePlans, useFriends]) store.setState({ data: null });
  await restoreSession();
  expect([usePlans.getState().data, useFriends.getState().data.incoming]).toEqual([[plan], server.incoming]);
  await expect(changePlan("inviteMember", { id: PLAN, user_id: BEA })).rejects.toMatchObject({ code: "offline" });
  expect(calls).toEqual([]);

  await endSession();
  expect((await AsyncStorage.getAllKeys()).filter((key) => /^(plans|friends):/.test(key))).toEqual([]);
  expect(useBadges.getState()).toEqual({ Plans: 0, Friends: 0 });
});
