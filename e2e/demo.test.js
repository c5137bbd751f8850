import { eventually, expectAccessible, screenshot, seen, soon, startProduct } from "./support/index.js";

let product;
beforeAll(async () => {
  product = await startProduct();
});
afterEach(() => product.closePhones());
afterAll(() => product.stop());

const button = (page, name) => page.getByRole("button", { name, exact: true });
const stored = (page) => page.evaluate(() => ({ local: { ...localStorage }, session: { ...sessionStorage }, cookie: document.cookie }));
const titles = (page) => page.getByTestId("event-title").allTextContents();

/** Waits until the card has slid into place. */
async function onCard(page, title) {
  await eventually(async () => expect((await seen(page, title).boundingBox()).x).toBe(16));
}

async function checkCard(page, title, name) {
  await onCard(page, title);
  await expectAccessible(page);
  await screenshot(page, `demo-${name}`);
}

async function mouseDrag(page, from, to) {
  await page.mouse.move(from, 260);
  await page.mouse.down();
  await page.mouse.move(to, 260, { steps: 10 });
  await page.mouse.up();
}

test("a visitor completes the tour with the server away, and nothing is sent or stored", async () => {
  const requests = [];
  // The browser fetches the tab's icon when it likes.
  const record = (request) => request.url().endsWith("/favicon.ico") || requests.push(request);
  const page = await product.open(null, { beforeLoad: (blank) => blank.on("request", record) });
  await button(page, "Try the demo").waitFor();
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  const [before, loaded] = [await stored(page), requests.splice(0)];
  expect(loaded.filter((request) => request.resourceType() === "fetch").map((request) => request.url())).toEqual([]);
  await page.route("**/*", (route) => route.abort());

  await button(page, "Try the demo").click();
  await button(page, "Close listening").click();
  await checkCard(page, "Pick an atmosphere", "mood");
  await button(page, "Next").click();
  await page.getByRole("button", { name: /^Save.*Jazz trio/ }).click();
  await checkCard(page, "See what's on", "results");
  await soon(() => titles(page)).toEqual(["Jazz trio in the cellar", "Silent films with piano"]);
  await seen(page, "Silent films with piano").click();
  await seen(page, "Three comedies from the 1920s, accompanied live.").waitFor();
  await checkCard(page, "Decide at a glance", "detail");
  await button(page, "Next").click();
  const voteFor = page.getByRole("button", { name: /Meet at 20:00/ }).first();
  await voteFor.click();
  await soon(() => voteFor.textContent()).toBe("2");
  await checkCard(page, "Plan it with friends", "plan");
  await button(page, "Exit").click();

  await button(page, "Try the demo").waitFor();
  expect(requests.map((request) => request.url())).toEqual([]);
  expect(await stored(page)).toEqual(before);
});

test("swipes and dots turn the cards, the Mood changes the results, and the tour ends at sign-up", async () => {
  const page = await product.open(null, { path: "/demo" });
  await onCard(page, "Pick an atmosphere");
  await mouseDrag(page, 320, 80);
  await onCard(page, "See what's on");
  await soon(() => titles(page)).toHaveLength(9);
  await mouseDrag(page, 80, 320);
  await onCard(page, "Pick an atmosphere");
  await button(page, "Hands-on").click();
  await button(page, "Card 2 of 4").click();
  await soon(() => titles(page)).toEqual(["Tagliatelle for families", "Swing night"]);
  await button(page, "Card 4 of 4").click();
  await button(page, "Sign up").click();
  await page.getByRole("textbox", { name: "E-mail", exact: true }).waitFor();
});
