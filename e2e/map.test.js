import { CITIES, cityById } from "../core/src/index.js";
import { mapPage, mapScene } from "../core/src/map/index.js";
import { buildPack } from "../api/src/map/pack.js";
import { readStreets } from "../api/src/map/streets.js";
import { CROSSING, CROSSROADS } from "../api/test/map/streets.js";
import { landRings } from "../app/scripts/map/land.mjs";
import { pageTemplate } from "../app/scripts/map/template.mjs";
import { mapDrawn } from "./support/discover.js";
import { eventually, expectAccessible, screenshot, seen, soon, startProduct, TODAY } from "./support/index.js";

let product;
beforeAll(async () => (product = await startProduct()));
afterEach(() => product.closePhones());
afterAll(() => product.stop());

describe("the map's page", () => {
  const SIZE = { width: 360, height: 220 };
  const colours = { land: "#eeeeee", water: "#0000ff", street: "#ffffff", line: "#888888", ring: "#888888", text: "#000000", pin: "#ff0000" };
  const { html } = pageTemplate();
  const land = landRings();

  async function draw(options) {
    const page = await (await product.browser.newContext({ viewport: SIZE })).newPage();
    const trouble = [];
    page.on("request", (request) => trouble.push(request.url()));
    page.on("console", (message) => message.type() === "error" && trouble.push(message.text()));
    page.on("pageerror", (error) => trouble.push(error.message));
    await page.evaluate(() => {
      window.written = [];
      CanvasRenderingContext2D.prototype.fillText = (text) => window.written.push(text);
    });
    await page.setContent(mapPage(html, { ...mapScene({ land, places: [], landmarks: CITIES, ...options }), colours }));
    await page.locator(".pin").waitFor();
    return { page, trouble };
  }

  /** Whether the street tiles are painted white at a point of the view. */
  const isStreet = (page, point) =>
    page.evaluate(([x, y]) => {
      return [...document.querySelectorAll("canvas")].some((tile) => {
        const { left, top } = tile.getBoundingClientRect();
        return tile
          .getContext("2d")
          .getImageData(x - left, y - top, 1, 1)
          .data.every((channel) => channel === 255);
      });
    }, point);

  test("stands the pin on its crossing and names the street, with no request", async () => {
    const pack = buildPack(readStreets(CROSSROADS, cityById("bologna")).streets, null);
    const { page, trouble } = await draw({ pin: CROSSING, pack });
    const { x, y, width, height } = await page.locator(".pin").boundingBox();
    const [tipX, tipY] = [x + width / 2, y + height - 1];

    const offsets = [-20, 0, 20];
    await eventually(async () => {
      const grid = await Promise.all(offsets.map((down) => Promise.all(offsets.map((right) => isStreet(page, [tipX + right, tipY + down])))));
      expect(grid.map((row) => row.map((street) => (street ? "#" : ".")).join(""))).toEqual([".#.", "###", ".#."]);
    });
    await soon(() => page.evaluate(() => window.written)).toContain("Via di Prova");
    expect(await page.locator(".leaflet-control-scale").innerText()).toBe("100 m");
    expect(trouble).toEqual([]);
  });

  const isLand = (page, point) =>
    page.evaluate(([x, y]) => [...document.querySelectorAll('path[fill="#eeeeee"]')].some((shape) => shape.isPointInFill(new DOMPoint(x, y))), point);

  test("with no pack, Naples has its gulf to the south, and a pin off the coarse coast is still on land", async () => {
    const { page, trouble } = await draw({ pin: { lat: 40.8283, lon: 14.2476 } });
    await soon(() => Promise.all([10, 110, 210].map((y) => isLand(page, [180, y])))).toEqual([true, true, false]);
    expect(trouble).toEqual([]);
  });

  test("a place's name stays text", async () => {
    const name = "</script><b>Sala</b>";
    const { page, trouble } = await draw({ pin: CROSSING, places: [{ name, lat: CROSSING.lat + 0.004, lon: CROSSING.lon - 0.006 }] });
    await soon(() => page.locator(".place").allTextContents()).toEqual([name]);
    expect(trouble).toEqual([]);
  });
});

describe("an event's detail", () => {
  const listing = { starts_at: `${TODAY}T21:00`, description: "Una serata di musica da camera, con brani per archi e pianoforte. ".repeat(4) };
  const MAP_FILES = /\/(base|bologna)-[0-9a-f]+\.js$/;
  const HERE = { latitude: 44.5012, longitude: 11.3517 };
  let member;

  beforeAll(async () => {
    await product.importListings([
      { ...listing, title: "Concerto con mappa", venue_name: "Sala di Prova", address: "Via di Prova 1", lat: 44.4985, lon: 11.3555 },
      { ...listing, title: "Concerto senza mappa", address: "Via Introvabile 9" },
    ]);
    member = await product.member();
  });

  async function openDiscover(options) {
    const requests = [];
    const beforeLoad = (page) => page.on("request", (request) => requests.push(`${request.url()}${request.postData() ?? ""}`));
    const page = await product.open(member, { beforeLoad, ...options });
    await seen(page, "Concerto con mappa").waitFor();
    return { page, requests };
  }

  test("loads its map only once it opens, from this server alone, and lets the page scroll", async () => {
    const { page, requests } = await openDiscover({ viewport: { width: 390, height: 600 } });
    expect(requests.filter((url) => MAP_FILES.test(url))).toEqual([]);

    await seen(page, "Concerto con mappa").click();
    await mapDrawn(page);
    expect(requests.filter((url) => MAP_FILES.test(url))).toHaveLength(2);
    expect(requests.filter((url) => !url.startsWith(product.origin))).toEqual([]);
    expect(await page.locator("iframe").getAttribute("sandbox")).toBe("allow-scripts");
    await expectAccessible(page);

    const map = page.getByRole("img", { name: "Map with a pin on Sala di Prova" });
    await map.scrollIntoViewIfNeeded();
    await screenshot(page, "map");
    const { x, y } = await map.boundingBox();
    await page.mouse.move(x + 100, y + 100);
    await eventually(async () => {
      await page.mouse.wheel(0, 20);
      expect((await map.boundingBox()).y).toBeLessThan(y);
    });
  });

  test("centres on the user only at a tap, and sends their position nowhere", async () => {
    const { page, requests } = await openDiscover({ geolocation: HERE, permissions: ["geolocation"] });
    await seen(page, "Concerto con mappa").click();
    await mapDrawn(page);
    expect(await page.frameLocator("iframe").locator(".you").count()).toBe(0);
    const steps = await page.evaluate(() => history.length);

    await page.getByRole("button", { name: "Centre the map on my position" }).click();
    await page.frameLocator("iframe").locator(".you").waitFor({ state: "attached" });
    await screenshot(page, "map-you");
    const traces = [...requests, await page.evaluate(() => JSON.stringify(localStorage))];
    expect(traces.filter((text) => text.includes(HERE.latitude) || text.includes(HERE.longitude))).toEqual([]);

    await page.getByRole("button", { name: "Centre the map on the event" }).click();
    await page.frameLocator("iframe").locator(".you").waitFor({ state: "detached" });
    expect(await page.evaluate(() => history.length)).toBe(steps);
  });

  test("shows the address alone when there are no coordinates", async () => {
    const { page, requests } = await openDiscover();
    await seen(page, "Concerto senza mappa").click();
    await seen(page, "Details can change").waitFor();
    expect(await seen(page, "Via Introvabile").count()).toBe(1);
    expect(await page.getByRole("img", { name: /^Map/ }).count()).toBe(0);
    expect(requests.filter((url) => MAP_FILES.test(url))).toEqual([]);
  });

  test("works when the map cannot be downloaded, and has it the next time", async () => {
    const { page } = await openDiscover();
    await page.route(MAP_FILES, (route) => route.abort());
    await seen(page, "Concerto con mappa").click();
    await seen(page, "Via di Prova 1").waitFor();
    await page.getByRole("img", { name: /^Map/ }).waitFor({ state: "detached" });
    expect(await seen(page, "Details can change").count()).toBe(1);

    await page.unroute(MAP_FILES);
    await page.goBack();
    await seen(page, "Concerto con mappa").click();
    await mapDrawn(page);
  });
});
