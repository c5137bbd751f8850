import { MOOD_THRESHOLD, MOODS } from "#core";
import { button, card, caughtUp, heart, listedTitles, moodChip } from "./support/discover.js";
import { drag, eventually, expectStored, screenshot, seen, soon, startProduct, TODAY } from "./support/index.js";
import { WEEK } from "./support/listings.js";

let product;
beforeAll(async () => (product = await startProduct({ listings: WEEK })));
afterEach(() => product.closePhones());
afterAll(() => product.stop());

const TALL = { viewport: { width: 390, height: 1700 } };

async function discover(options, member) {
  const page = await product.open(member ?? (await product.member()), options);
  await page.getByTestId("event-card").first().waitFor();
  return page;
}

const pressed = (page, group) => page.getByRole("group", { name: group }).getByRole("button", { pressed: true });
const expectMood = (page, label) =>
  eventually(async () =>
    expect(await pressed(page, "What atmosphere do you want?").allTextContents()).toEqual(label ? [expect.stringContaining(label)] : []),
  );

test("acceptance 2: each Mood lists only events that score 0.3 or more, in the server's order", async () => {
  const member = await product.member();
  await member.call("PUT", "/v1/tastes", { tastes: { "category:cinema": -1 } });
  const page = await discover(TALL, member);
  await expectMood(page, null);
  let listed = 0;
  for (const mood of MOODS) {
    const { events } = await member.call("GET", `/v1/events?city=bologna&day=${TODAY}&mood=${mood.id}`);
    await button(page, new RegExp(`^${mood.label_en}, ${events.length} event`)).click();
    await soon(() => listedTitles(page)).toEqual(events.map(({ title }) => title));
    expect(events.filter(({ moods }) => !(moods[mood.id] >= MOOD_THRESHOLD))).toEqual([]);
    listed += events.length;
  }
  expect(listed).toBeGreaterThanOrEqual(8);
  await moodChip(page, MOODS.at(-1).label_en).click();
  await soon(() => listedTitles(page)).toHaveLength(8);
});

test("acceptance 3: a save on the detail shows in Saved, and outlives a restart", async () => {
  const page = await discover();
  await card(page, "Film della sera").click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.goBack();
  await page.getByRole("tab", { name: "Saved" }).click();
  await card(page, "Film della sera").waitFor();
  await expectStored(page, "save-queue:");
  await page.goto("/");
  await soon(() => heart(page, "Film della sera").getAttribute("aria-pressed")).toBe("true");
});

test("cards say what is known of the time, and long runs can be hidden", async () => {
  const page = await discover(TALL);
  expect(await card(page, "Commedia degli specchi").textContent()).toContain("21:00–23:00");
  expect(await card(page, "Presentazione del libro").textContent()).toContain("Time not given");
  expect(await card(page, "Conferenza sulle stelle").textContent()).toContain("On now");
  expect(await card(page, "Mostra di fotografia").textContent()).toContain("Until 30 Jun");
  expect(await page.getByTestId("after-midnight").textContent()).toContain("DJ set notturno");
  expect(await page.getByTestId("event-count").textContent()).toBe("8 events");
  await screenshot(page, "every-kind-of-card");

  await page.getByRole("switch", { name: "Hide long runs" }).click();
  await seen(page, "7 events").waitFor();
  expect(await listedTitles(page)).not.toContain("Mostra di fotografia");
  await moodChip(page, "Lights down").click();
  await page.getByTestId("after-midnight").waitFor({ state: "detached" });
});

test("a third save does not move the list under the finger, and counts after a pull to refresh", async () => {
  const page = await discover(TALL);
  await caughtUp(page);
  await soon(() => listedTitles(page)).toHaveLength(8);
  const before = await listedTitles(page);
  const plays = ["Commedia degli specchi", "Monologo del faro", "Tragedia del ponte"];
  for (const title of plays) await Promise.all([page.waitForResponse(/\/v1\/saves\//), heart(page, title).click()]);
  expect(await listedTitles(page)).toEqual(before);
  expect(before.slice(0, 3)).not.toEqual(plays);

  await drag(page, [200, 400], [200, 600]);
  await eventually(async () => expect((await listedTitles(page)).slice(0, 3)).toEqual(plays));
  await card(page, plays[0]).click();
  await seen(page, "Similar to events you saved").waitFor();
});

test("an empty Mood offers to clear it, and the next day that has it", async () => {
  const page = await discover();
  await moodChip(page, "Hands-on").click();
  await seen(page, "No events match this day and mood").waitFor();
  await button(page, "Clear the Mood").click();
  await expectMood(page, null);
  await moodChip(page, "Hands-on").click();
  await button(page, "Tuesday 25 May: 1 event").click();
  await card(page, "Laboratorio di ceramica").waitFor();
  await expectMood(page, "Hands-on");
});

test("swiping the list moves between Moods, and swiping the header between tabs", async () => {
  const page = await discover();
  const [left, right] = [() => drag(page, [350, 620], [40, 620]), () => drag(page, [40, 620], [350, 620])];
  await left();
  await expectMood(page, MOODS[0].label_en);
  await left();
  await expectMood(page, MOODS[1].label_en);
  await right();
  await expectMood(page, MOODS[0].label_en);
  expect(page.url()).toBe(`${product.origin}/`);

  await moodChip(page, MOODS.at(-1).label_en).click();
  await expectMood(page, MOODS.at(-1).label_en);
  await drag(page, [350, 85], [40, 85]);
  await left();
  await expectMood(page, null);
  await card(page, "Quartetto in concerto").waitFor();
  expect(page.url()).toBe(`${product.origin}/`);
  await drag(page, [350, 158], [40, 158]);
  await page.waitForURL("**/saved");
});

test("the list is virtualised, and keeps its place through a visit to the detail, and starts again for another Mood", async () => {
  const page = await discover();
  await button(page, "Sun 16 May").click();
  await seen(page, "61 events").waitFor();
  const list = page.getByTestId("event-list");
  await eventually(async () => {
    await list.evaluate((scroller) => (scroller.scrollTop = 3000));
    expect(await card(page, "Incontro numero 126").count()).toBe(1);
    expect(await list.evaluate((scroller) => scroller.scrollTop)).toBe(3000);
  });
  await soon(async () => (await listedTitles(page)).length).toBeLessThan(45);
  await card(page, "Incontro numero 126").click({ trial: true });
  const before = await card(page, "Incontro numero 126").boundingBox();
  await card(page, "Incontro numero 126").click();
  await seen(page, "Why it may suit you").waitFor();
  await page.goBack();
  await soon(() => card(page, "Incontro numero 126").boundingBox()).toEqual(before);

  await moodChip(page, "Food for thought").click();
  await seen(page, "60 events").waitFor();
  await eventually(async () => {
    expect(await list.evaluate((scroller) => scroller.scrollTop)).toBe(0);
    expect((await listedTitles(page)).slice(0, 7)).toEqual([101, 102, 103, 104, 105, 106, 107].map((number) => `Incontro numero ${number}`));
  });
});

test("the detail gives an honest reason, its source and the notice, and survives a reload", async () => {
  const page = await discover({ permissions: ["clipboard-read", "clipboard-write"] });
  await moodChip(page, "Lights down").click();
  await card(page, "Commedia degli specchi").click();
  for (const text of [
    "Matches your Mood",
    "Friday 14 May",
    "Via Zamboni 1",
    "From the source",
    "Details can change; check the source",
    /Last checked: Today, 17:0/,
  ]) {
    await seen(page, text).waitFor();
  }
  await page.evaluate(() => (window.open = (url) => (window.opened = [...(window.opened ?? []), url])));
  await page.getByRole("link", { name: "Agenda di prova" }).click();
  await button(page, "Open in Maps").click();
  await soon(() => page.evaluate(() => window.opened)).toEqual([
    "https://example.org/commedia-degli-specchi",
    expect.stringContaining("mlat=44.495&mlon=11.348"),
  ]);
  await button(page, "Share").click();
  await seen(page, "Copied to the clipboard").waitFor();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split("\n")).toEqual([
    "Commedia degli specchi",
    "Friday 14 May · 21:00–23:00",
    "Sala specchi",
    "https://example.org/commedia-degli-specchi",
  ]);

  await page.reload();
  await seen(page, "It starts today at 21:00").waitFor();
  await button(page, "Back").click();
  await expectMood(page, null);
});

test("with no time given, the detail's date leads to the source", async () => {
  const page = await discover(TALL);
  await card(page, "Presentazione del libro").click();
  await page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await page.getByRole("link", { name: "Friday 14 May, Time not given · see the source" }).click();
  await soon(() => page.evaluate(() => window.opened)).toBe("https://example.org/presentazione-del-libro");
});

test("the question folds away on a scroll, and is back for another city", async () => {
  const page = await discover();
  const moodRowTop = async () => (await button(page, "All Moods").boundingBox()).y;
  const open = await moodRowTop();
  await button(page, "Sun 16 May").click();
  await seen(page, "61 events").waitFor();
  await eventually(async () => {
    await page.getByTestId("event-list").evaluate((scroller) => (scroller.scrollTop += 200));
    expect(await moodRowTop()).toBeLessThan(open);
  });
  await button(page, "City: Bologna").click();
  await page.getByRole("radio", { name: /^Milan/ }).click();
  await soon(() => moodRowTop()).toBe(open);
});

test("a link to no event says so", async () => {
  const page = await product.open(await product.member(), { path: "/event/00000000-0000-4000-8000-000000000000" });
  await soon(() => page.getByRole("main").innerText()).toContain("This event is no longer available");
});

test("Near me only suggests a city, a refusal changes nothing, and browsing keeps the default city", async () => {
  const member = await product.member();
  const refusing = await discover({}, member);
  const devtools = await refusing.context().newCDPSession(refusing);
  const { targetInfo } = await devtools.send("Target.getTargetInfo");
  await devtools.send("Browser.setPermission", {
    permission: { name: "geolocation" },
    setting: "denied",
    browserContextId: targetInfo.browserContextId,
  });
  await button(refusing, "City: Bologna").click();
  await button(refusing, /^Near me/).click();
  await seen(refusing, "Your location isn't available. Staying in Bologna.").waitFor();

  const page = await discover({ permissions: ["geolocation"], geolocation: { latitude: 45.5812, longitude: 9.2744 } }, member);
  const sent = [];
  page.on("request", (request) => sent.push(request.url() + request.postData()));
  await button(page, "City: Bologna").click();
  await page.getByRole("radio", { name: "Milan, No listings" }).waitFor();
  await button(page, /^Near me/).click();
  await seen(page, "The nearest city is Milan").waitFor();
  expect(await page.getByRole("radio", { checked: true }).textContent()).toBe("Bologna");
  await button(page, "Show Milan").click();
  await seen(page, "No listings for Milan yet").waitFor();
  expect(sent.join()).not.toMatch(/45\.58|9\.27/);
  expect((await member.call("GET", "/v1/me")).default_city_id).toBe("bologna");
});

test("a phone in New York reads Italian time, and the day turns at Italian midnight", async () => {
  const page = await discover({ timezoneId: "America/New_York", beforeLoad: (blank) => blank.clock.install() });
  expect(await card(page, "Film della sera").textContent()).toContain("19:00");
  await soon(() => pressed(page, "Day").getAttribute("aria-label")).toBe("Today 14 May");
  await caughtUp(page);

  // The server's clock cannot be moved on, so from here the phone goes by what it last heard.
  await page.route("**/v1/**", (route) => route.abort());
  await page.clock.fastForward("07:05:00");
  await soon(() => pressed(page, "Day").getAttribute("aria-label")).toBe("Today 15 May");
  expect(await card(page, "DJ set notturno").textContent()).toContain("00:30");
  expect(await listedTitles(page)).not.toContain("Film della sera");
});
