import { startApi } from "../support/api.js";
import { listing, TODAY } from "../support/settings.js";

let api, anna;
const search = (q, where) => anna.try.searchEvents({ city: "bologna", day: TODAY, q, ...where });

beforeAll(async () => {
  api = await startApi();
  await api.import([
    listing("today", { title: "Caffè e jazz all'aperto" }),
    listing("tomorrow", { title: "Jazz all'aperto", starts_at: "2027-05-15T21:00" }),
  ]);
  await api.import([listing("elsewhere", { title: "Jazz all'aperto" })], { city: "torino" });
  anna = await api.member("anna");
});
afterAll(() => api.close());

test.each(["caffe", "Jazz", "aperto jazz", "caffe'", "jazz all’aperto"])("%s finds it in the chosen city and day only", async (q) => {
  const { events } = await anna.searchEvents({ city: "bologna", day: TODAY, q });
  expect(events.map(({ source_id, match }) => [source_id, match])).toEqual([["today", "all"]]);
});

test("the matched words come back as text", async () => {
  expect((await search('"Caffè"},')).data.events[0].matched_words).toEqual(["caffè"]);
});

test("a query has 2 to 120 characters, counted after trimming", async () => {
  const statuses = async (queries) => Promise.all(queries.map(async (q) => (await search(q)).status));
  expect(await statuses(["ab", ` ${"a".repeat(120)} `, "🎷".repeat(120)])).toEqual([200, 200, 200]);
  expect(await statuses([" a ", "a".repeat(121), undefined, 7])).toEqual([400, 400, 400, 400]);
  expect(await search("a")).toMatchObject({ code: "bad_query", error: "q must have 2 to 120 characters." });
});

test("a day outside the 14 is refused", async () => expect((await search("jazz", { day: "2027-05-28" })).code).toBe("day_out_of_range"));
