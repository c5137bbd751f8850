// The phone's own components, which the browser's tests do not draw.
import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PlanScreen } from "@/scenes/plans/PlanScreen";
import { configureApi } from "@/services/api";
import { configureSocket } from "@/services/socket";
import { goLive } from "@/stores/realtime";
import { endSession, startSession } from "@/stores/session";
import { ADA, BEA, createChatServer, NOW, PLAN, plan, profile, settled } from "./support/social";

const Stack = createStackNavigator();
const memberOf = (user_id, nickname) => ({ user_id, nickname, state: "accepted", invited_at: NOW, responded_at: NOW });

const press = async (name) => {
  fireEvent.press(await screen.findByRole("button", { name }));
  await act(settled);
};

it("draws the chat, offers a retry for a failed send, and drops what a deleted account wrote", async () => {
  const shown = { ...plan, members: [memberOf(BEA, "bea"), memberOf(ADA, "ada")] };
  const server = Object.assign(createChatServer(), {
    listPlans: () => ({ plans: [shown] }),
    getPlan: () => shown,
    listFriends: () => ({ friends: [], incoming: [], outgoing: [] }),
  });
  server.store("alle otto?");
  configureApi({ transport: async ({ call, input }) => server[call.name](input) });
  configureSocket({ open: server.open });
  await startSession({ token: "token", profile });
  const stop = goLive("token");
  await settled();
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Plan" component={PlanScreen} initialParams={{ planId: PLAN }} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const bodies = () => screen.getAllByTestId("message-body").map((text) => text.props.children);

  await press("Chat");
  server.losesAcks = true;
  fireEvent.changeText(screen.getByLabelText("Message"), "va bene");
  await press("Send");
  expect(screen.getByText("Not sent")).toBeTruthy();
  server.losesAcks = false;
  await press("Retry");
  expect(screen.queryByText("Not sent")).toBeNull();
  expect(bodies()).toEqual(["va bene", "alle otto?"]);

  shown.members.shift();
  await act(async () => {
    server.emit("plan:updated", { plan_id: PLAN });
    await settled();
  });
  expect(bodies()).toEqual(["va bene"]);
  screen.unmount();
  stop();
  await endSession();
}, 60_000);
