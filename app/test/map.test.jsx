import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { SCENE_SLOT } from "@mood-events/core/map";
import { EventMap } from "@/components/map";
import { loadMapFiles } from "@/components/map/files";
import { i18n } from "@/i18n";
import { coarsePosition } from "@/services/location";
import { useNotices } from "@/stores/notices";

jest.mock("@/components/map/files", () => ({ loadMapFiles: jest.fn() }));
jest.mock("@/services/location", () => ({ coarsePosition: jest.fn() }));

const event = { city_id: "bologna", lat: 44.495, lon: 11.345, venue_name: "Sala di Prova", address: null };
const webView = () => screen.UNSAFE_getByType("WebView").props;
const scene = () => JSON.parse(webView().source.html);

beforeEach(async () => {
  await i18n.changeLanguage("en");
  loadMapFiles.mockReset().mockResolvedValue({ template: SCENE_SLOT, land: [], places: [], pack: null });
  coarsePosition.mockReset();
});

test("the phone's web view gets the page inline, and may go nowhere else", async () => {
  render(<EventMap event={event} />);
  await screen.findByText(/Natural Earth/);
  expect(screen.getByRole("img", { name: "Map with a pin on Sala di Prova" })).toBeTruthy();
  expect(scene()).toMatchObject({ pin: { lat: 44.495, lon: 11.345 }, you: null });
  expect(["about:blank", "https://example.org/"].map((url) => webView().onShouldStartLoadWithRequest({ url }))).toEqual([true, false]);
  expect(coarsePosition).not.toHaveBeenCalled();
});

test("an event with no coordinates has no map, and loads none", () => {
  render(<EventMap event={{ ...event, lat: null, lon: null }} />);
  expect(screen.toJSON()).toBeNull();
  expect(loadMapFiles).not.toHaveBeenCalled();
});

test.each([
  [null, /not available/],
  [{ lat: 51.5, lon: -0.1 }, /off this map/],
])("a position of %j leaves the map on the pin, and says why", async (position, message) => {
  coarsePosition.mockResolvedValue(position);
  render(<EventMap event={event} />);
  fireEvent.press(await screen.findByLabelText("Centre the map on my position"));
  await waitFor(() => expect(useNotices.getState().toast?.message).toMatch(message));
  expect(scene().you).toBeNull();
});
