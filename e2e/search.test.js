import { MOODS, RANK_WEIGHTS } from "#core";
import { button, card, listedTitles, moodChip } from "./support/discover.js";
import { eventually, expectAccessible, screenshot, seen, soon, startProduct, TODAY } from "./support/index.js";
import { WEEK } from "./support/listings.js";

const CAFE = "Caffè e jazz all'aperto";
const SEARCH_CALL = "**/v1/events/search";
const music = (id, title, starts_at) => ({ id, title, starts_at, category: "music", venue_name: `Sala ${id}`, description: "Un trio dal vivo." });

let product;
beforeAll(async () => {
  const jazz = [
    music("a", CAFE, `${TODAY}T21:00`),
    music("b", "Jazz in cantina", `${TODAY}T20:00`),
    music("c", "Jazz all'aperto bis", "2027-05-15T21:00"),
  ];
  product = await startProduct({ listings: [...WEEK, ...jazz] });
  await product.importListings([music("d", "Jazz all'aperto sui Navigli", `${TODAY}T21:00`)], { city: "milano", source: "milano" });
});
afterEach(() => product.closePhones());
afterAll(() => product.stop());

const box = (page) => page.getByRole("textbox", { name: "Search in your own words" });
const found = (page) => page.getByTestId("search-results").getByTestId("event-title").allTextContents();
const expectFound = (page, titles) => soon(() => found(page)).toEqual(titles);
const openSearch = async () => product.open(await product.member(), { path: "/search" });

async function type(page, words) {
  await box(page).fill(words);
  await box(page).press("Enter");
}

const search = (page, words) => Promise.all([page.waitForResponse(SEARCH_CALL), type(page, words)]);

async function expectPoints(page, rank) {
  for (const [name, weight] of Object.entries({ ...RANK_WEIGHTS, score: 1 })) {
    const shown = async () => parseFloat(await page.getByTestId(`points-${name}`).textContent());
    await soon(async () => Math.abs((await shown()) - rank[name] * weight * 100)).toBeLessThan(0.051);
  }
}

test("acceptance 5: results match the text, in the chosen city and day only, however it is spelled", async () => {
  const page = await product.open(await product.member());
  await button(page, "Search in your own words").click();
  await search(page, "jazz all'aperto");
  await expectFound(page, [CAFE, "Jazz in cantina"]);
  expect(await page.getByTestId("search-results").getByRole("heading").allTextContents()).toEqual([
    "With all your words · 1",
    "With some of your words · 1",
  ]);
  await seen(page, "Matched: jazz, aperto").waitFor();
  await screenshot(page, "search");
  await expectAccessible(page);

  for (const [words, titles] of [
    ["caffe", [CAFE]],
    ["Jazz", ["Jazz in cantina", CAFE]],
    ["aperto jazz", [CAFE, "Jazz in cantina"]],
    ["caffe'", [CAFE]],
    ["jazz all’aperto", [CAFE, "Jazz in cantina"]],
  ]) {
    await search(page, words);
    await expectFound(page, titles);
  }
  await search(page, "cantnia");
  await seen(page, "With a near spelling · 1").waitFor();
  await search(page, "jazz");
  await button(page, /^Tomorrow/).click();
  await expectFound(page, ["Jazz all'aperto bis"]);
});

test("every empty search gets the same answer, and its words are kept nowhere", async () => {
  const marker = "xqzmarkerword";
  const page = await openSearch();
  const answers = [];
  for (const words of ["sono triste", marker]) {
    await search(page, words);
    answers.push(await page.getByTestId("nothing-found").textContent());
  }
  expect(answers[0]).toBe(answers[1]);
  expect(await page.getByTestId("nothing-found").getByRole("button", { pressed: false }).allTextContents()).toEqual(
    MOODS.map((mood) => mood.label_en),
  );
  expect(await box(page).getAttribute("autocomplete")).toBe("off");
  const kept = await page.evaluate("JSON.stringify([localStorage, sessionStorage, location.href, history.state, document.title, document.cookie])");
  expect(kept).toContain("/search");
  expect(kept + product.output()).not.toContain(marker);
  await moodChip(page, MOODS[0].label_en).click();
  await button(page, "Clear").first().waitFor();
});

test("a wrong length is explained, a failure keeps the words, and a late reply is ignored", async () => {
  const page = await openSearch();
  for (const words of [" a ", "a".repeat(121)]) {
    await type(page, words);
    await seen(page, "Type 2 to 120 characters").waitFor();
  }
  await page.route(SEARCH_CALL, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await type(page, "cantina");
  await page.getByTestId("search-results").getByRole("alert").getByRole("button").click();
  await expectFound(page, ["Jazz in cantina"]);
  expect(await box(page).inputValue()).toBe("cantina");

  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route(SEARCH_CALL, (route) => hold(route), { times: 1 });
  await type(page, "film");
  const late = await held;
  await search(page, "caffe");
  await Promise.all([page.waitForEvent("requestfinished", (request) => request === late.request()), late.continue()]);
  await page.evaluate("new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))");
  await expectFound(page, [CAFE]);
});

test("Why this order? shows the server's numbers, under a Mood and from a search, which uses none", async () => {
  const member = await product.member();
  await member.call("PUT", "/v1/tastes", { tastes: { "category:music": 1 } });
  const [{ moods, title }] = (await member.call("POST", "/v1/events/search", { city: "bologna", day: TODAY, q: "quartetto" })).events;
  const mood = MOODS.find(({ id }) => moods[id] === Math.max(...Object.values(moods)));
  const page = await product.open(member);
  await moodChip(page, mood.label_en).click();
  await card(page, title).click();
  await button(page, "Why this order?").click();
  await seen(page, "You like: Music").waitFor();
  const { events } = await member.call("GET", `/v1/events?city=bologna&day=${TODAY}&mood=${mood.id}`);
  await expectPoints(page, events.find((event) => event.title === title).rank);
  await screenshot(page, "why-this-order");
  await expectAccessible(page);

  for (const reason of ["No Mood is picked", "You picked"]) {
    await button(page, "Change the Mood").click();
    await page.getByRole("radio", { name: mood.label_en }).click();
    await page.getByText(reason).waitFor();
  }
  await button(page, "Change the day").click();
  await button(page, "Search in your own words").click();
  const [reply] = await search(page, "quartetto");
  await card(page, title).click();
  await button(page, "Why this order?").click();
  await expectPoints(page, (await reply.json()).data.events[0].rank);
});

test("a like changes the order, and the reset restores it", async () => {
  const member = await product.member();
  const page = await product.open(member);
  const expectFirst = (title) => eventually(async () => expect((await listedTitles(page))[0]).toBe(title));
  const expectTastes = (tastes) => soon(() => member.call("GET", "/v1/tastes")).toEqual({ tastes });
  await expectFirst("Quartetto in concerto");
  await page.getByRole("link", { name: "What shapes your results" }).click();
  await button(page, `Dislike: ${MOODS[0].label_en}`).waitFor();
  await screenshot(page, "tastes");
  await expectAccessible(page);
  await button(page, /^Like: Cinema/).click();
  await expectTastes({ "category:cinema": 1 });
  await page.goBack();
  await expectFirst("Film della sera");

  await page.getByRole("link", { name: "What shapes your results" }).click();
  await button(page, "Reset tastes").click();
  await button(page, /^Reset$/).click();
  await expectTastes({});
  await page.goBack();
  await expectFirst("Quartetto in concerto");
});
