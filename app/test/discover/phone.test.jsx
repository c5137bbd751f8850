// The browser tests never load the phone's own pager, sheet and haptics. This draws Discover with them.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { App } from "@/App";
import { eventOf, newPhone, NOW, server } from "./server";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn(async () => {}) }));

test("a Mood from the sheet filters the list, and a heart gives a tap", async () => {
  await newPhone();
  const rank = { score: 0.6, mood: 0.5, taste: 0.5, time: 1 };
  const events = [eventOf(1, { rank }), eventOf(2, { rank, moods: { "open-air": 0.7 } })];
  server.handlers.listEvents = () => ({ events, after_midnight: [], mood_counts: {}, next_cursor: null, now: NOW });
  render(<App />);
  await screen.findByText("Serata 1", {}, { timeout: 30_000 });

  fireEvent.press(screen.getByRole("button", { name: "All Moods" }));
  fireEvent.press(screen.getByRole("radio", { name: /^In the open air, 1 event/ }));
  expect(screen.queryByText("Serata 1")).toBeNull();
  // The rest of the list follows a paint.
  await act(() => new Promise((painted) => requestAnimationFrame(() => setTimeout(painted))));
  fireEvent.press(screen.getByRole("button", { name: "Save: Serata 2" }));
  await screen.findByRole("button", { name: "Save: Serata 2", selected: true });
  expect(impactAsync).toHaveBeenCalledTimes(1);
}, 90_000);
