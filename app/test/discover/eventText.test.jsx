import { render, screen } from "@testing-library/react-native";
import { statusBadges } from "@/components/eventBadges";
import { EventSummary } from "@/components/EventParts";
import { i18n } from "@/i18n";
import { reasonText, whenText } from "@/i18n/eventText";
import { mapsAddress } from "@/services/links";
import { eventOf, NOW } from "./server";

beforeAll(() => i18n.changeLanguage("en"));

const list = { day: "2027-05-14", now: Date.parse(NOW) };
const at = (text) => `2027-${text}:00+02:00`;
const span = (start, end, more) => ({ starts_at: at(start), ends_at: at(end), listed_until: at(end), ...more });
const untimed = { time_known: false };

test.each([
  ["a guessed end is not shown", {}, "21:00"],
  ["nor is an end equal to the start", { ends_at: at("05-14T21:00") }, "21:00"],
  ["a late night is one evening", span("05-14T23:00", "05-15T04:00"), "23:00–04:00"],
  ["midnight ends its own day", span("05-14T22:00", "05-15T00:00"), "22:00–24:00"],
  ["no time is never 00:00", span("05-14T00:00", "05-15T00:00", untimed), "Time not given"],
  ["a run names its last day", span("04-01T00:00", "07-01T00:00", untimed), "Until 30 Jun"],
  ["a run that opens today names its hour", span("05-14T19:00", "05-16T19:00"), "19:00 · Until 16 May"],
  ["a run with no end names none", { ...untimed, starts_at: at("04-01T00:00"), listed_until: "2038-01-01T00:00:00+01:00" }, "Ongoing"],
  ["another day is named", span("05-15T00:30", "05-15T03:00"), "Tomorrow · 00:30–03:00"],
])("%s", (_, fields, text) => expect(whenText(eventOf(1, fields), list)).toBe(text));

test.each([
  [{ status: "cancelled" }, ["Cancelled"]],
  [{ status: "expired", sample: true }, ["Cancelled", "Sample"]],
  [span("05-14T10:00", "05-14T12:00", { status: "changed" }), ["Ended"]],
  [span("05-14T16:00", "05-14T19:00", { status: "changed" }), ["On now", "Details updated"]],
  [span("04-01T10:00", "06-01T19:00"), []],
])("the badges of %j", (fields, labels) => expect(statusBadges(eventOf(1, fields), list).map(({ label }) => label)).toEqual(labels));

test.each([
  [{}, "It starts today at 21:00"],
  [{ mood: "close-listening" }, "Matches your Mood"],
  [{ mood: "open-air" }, "It starts today at 21:00"],
  [{ tastes: { "category:music": 1 } }, "You like “Music”"],
  [{ savesByCategory: { music: 3 } }, "Similar to events you saved"],
  [{ now: Date.parse(at("05-15T09:00")) }, null],
])("the reason for %j", (choices, text) => {
  const event = eventOf(1, { moods: { "close-listening": 0.8 } });
  expect(reasonText(event, { ...list, mood: null, tastes: {}, savesByCategory: {}, ...choices })).toBe(text);
});

test.each([
  [{ ai_summary: "Short.", ai_summary_lang: "en", summary_kind: "model" }, "AI summary", "Short."],
  [{ ai_summary: "Breve.", ai_summary_lang: "it", summary_kind: "extract" }, "Automatic summary", "In Italian only"],
  [{ description: "🎷".repeat(400) }, "From the source", `${"🎷".repeat(300)}…`],
])("a summary's label tells who wrote it (%#)", (fields, label, text) => {
  render(<EventSummary event={eventOf(1, fields)} />);
  expect(screen.getByRole("heading", { name: label })).toBeTruthy();
  expect(screen.getByText(text)).toBeTruthy();
});

test("each phone's maps app gets the coordinates, or else the address", () => {
  const place = { lat: 44.5, lon: 11.3, name: "A & B", query: "Via Zamboni 1, Bologna" };
  expect(mapsAddress(place, "ios")).toBe("maps://?ll=44.5,11.3&q=A%20%26%20B");
  expect(mapsAddress(place, "android")).toBe("geo:44.5,11.3?q=44.5,11.3");
  expect(mapsAddress({ ...place, lat: null, lon: null }, "android")).toBe("geo:0,0?q=Via%20Zamboni%201%2C%20Bologna");
});
