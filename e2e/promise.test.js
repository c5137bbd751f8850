import { button, card, heart, mapDrawn, moodChip } from "./support/discover.js";
import { seen, startProduct, TODAY } from "./support/index.js";

const TITLE = "Concerto con mappa";
const POSITION = { latitude: 45.5812, longitude: 9.2744 };
// Rounded to two decimals, it is still a position.
const COORDINATES = /45\.58|9\.27/;

let product;
beforeAll(async () => {
  const listing = { id: "1", title: TITLE, starts_at: `${TODAY}T21:00`, venue_name: "Sala di Prova", lat: 44.4985, lon: 11.3555 };
  product = await startProduct({ listings: [listing] });
});
afterAll(() => product.stop());

test("a journey through the app contacts this server alone, and never sends the user's position", async () => {
  const sent = [];
  function beforeLoad(page) {
    page
      .context()
      .on("request", (request) => sent.push({ url: request.url(), content: [request.postData(), Object.values(request.headers())].join() }));
    page.on("websocket", (socket) => {
      sent.push({ url: socket.url(), content: "" });
      socket.on("framesent", ({ payload }) => sent.push({ url: socket.url(), content: String(payload) }));
    });
  }
  const page = await product.open(await product.member(), { beforeLoad, permissions: ["geolocation"], geolocation: POSITION });

  await heart(page, TITLE).click();
  await card(page, TITLE).click();
  await mapDrawn(page);
  await button(page, "Centre the map on my position").click();
  await button(page, "Centre the map on the event").waitFor();
  await page.goBack();

  await moodChip(page, "A lively room").click();
  await button(page, "City: Bologna").click();
  await button(page, /^Near me/).click();
  await button(page, "Show Milan").click();
  await seen(page, "No listings for Milan yet").waitFor();

  for (const name of ["Saved", "Plans", "Friends", "Settings"]) {
    await page.getByRole("tab", { name }).click();
    await page.getByRole("tab", { name, selected: true }).waitFor();
  }

  const requests = sent.filter(({ url }) => !/^(data|blob):/.test(url));
  expect([...new Set(requests.map(({ url }) => new URL(url).host))]).toEqual([new URL(product.origin).host]);
  expect(requests.filter(({ url, content }) => COORDINATES.test(url + content))).toEqual([]);
});
