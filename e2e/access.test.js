import { button, card } from "./support/discover.js";
import { accessViolations, expectAccessible, screenshot, seen, setOffline, soon, startProduct } from "./support/index.js";
import { WEEK } from "./support/listings.js";

let product;
beforeAll(async () => (product = await startProduct({ listings: WEEK })));
afterEach(() => product.closePhones());
afterAll(() => product.stop());

const WORDS = {
  en: { moods: "All Moods", city: "City: Bologna", empty: /^Hands-on/, offline: "You're offline", why: "Why it may suit you" },
  it: { moods: "Tutti i Mood", city: "Città: Bologna", empty: /^Mani in pasta/, offline: "Sei offline", why: "Perché potrebbe fare per te" },
};

async function smallControls(page) {
  const controls = ["button", "link", "switch", "radio", "tab"].map((role) => page.getByRole(role)).reduce((all, more) => all.or(more));
  return controls.evaluateAll((nodes) =>
    nodes
      .filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44 || !(node.ariaLabel ?? node.textContent))
      .map((node) => node.outerHTML.slice(0, 120)),
  );
}

/** Text that runs past the screen's edge, outside the rows that scroll sideways. */
const spillingText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll(".plain-text")]
      .filter((node) => !node.closest('[role="group"], [aria-hidden="true"]') && node.getBoundingClientRect().right > innerWidth + 1)
      .map((node) => node.textContent),
  );

/** Calls `check(name)` on Discover, each of its sheets, its empty and offline states, and the detail. */
async function everyState(page, words, check) {
  await card(page, "Film della sera").waitFor();
  await check("discover");
  for (const sheet of ["moods", "city"]) {
    await button(page, words[sheet]).click();
    await page.getByRole("dialog").waitFor();
    await check(sheet);
    await page.keyboard.press("Escape");
    await page.getByRole("dialog").waitFor({ state: "detached" });
  }
  // Scrolling to the card folds the header, which would move it from under a click.
  await card(page, "Film della sera").press("Enter");
  await seen(page, words.why).waitFor();
  await check("detail");
  await page.goBack();
  await button(page, words.empty).press("Enter");
  await setOffline(page, true);
  await seen(page, words.offline).waitFor();
  await check("empty-offline");
}

test.each(["it", "en"])("in %s, axe finds nothing serious, and every control has a label and 44 px", async (language) => {
  const page = await product.open(await product.member({ language }));
  await everyState(page, WORDS[language], async (state) => {
    await screenshot(page, `${language}-${state}`);
    await soon(async () => [state, await accessViolations(page), await smallControls(page)]).toEqual([state, [], []]);
  });
  expect(await page.getAttribute("html", "lang")).toBe(language);
});

test("a card that the screen's edge cuts is still named by what shows of it", async () => {
  const page = await product.open(await product.member(), { viewport: { width: 390, height: 600 } });
  await card(page, "Film della sera").waitFor();
  for (const top of [100, 130, 160, 190]) {
    await page.getByTestId("event-list").evaluate((list, to) => (list.scrollTop = to), top);
    await expectAccessible(page);
  }
});

test("at 320 px with text at 200%, nothing runs off the screen", async () => {
  const page = await product.open(await product.member({ language: "it" }), { viewport: { width: 320, height: 700 } });
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await everyState(page, WORDS.it, async (state) => {
    await screenshot(page, `large-${state}`);
    await soon(async () => [state, await spillingText(page)]).toEqual([state, []]);
  });
});

test("on a desktop it is a centred column that the keyboard can work", async () => {
  const page = await product.open(await product.member(), { viewport: { width: 1280, height: 800 }, hasTouch: false });
  await card(page, "Film della sera").press("Enter");
  await seen(page, "Why it may suit you").waitFor();
  expect(await page.getByRole("main").boundingBox()).toMatchObject({ x: 360, width: 560 });
});
