// Discover, as a person uses it.
import { expectStored } from "./checks.js";

export const button = (page, name) => page.getByRole("button", { name });

export const moodChip = (page, label) => button(page, new RegExp(`^${label}(, \\d+ event.?)?$`));

export const card = (page, title) => button(page, new RegExp(`^${title} `));

export const heart = (page, title) => button(page, `Save: ${title}`);

/** The titles that are drawn, in order, outside the "After midnight" strip. */
export const listedTitles = (page) =>
  page.locator('[data-testid="event-list"] [data-testid="event-title"]:not([data-testid="after-midnight"] *)').allTextContents();

/** Waits until the app has fetched all that it does at its start, of which the last day is 20 May. */
export const caughtUp = (page) => expectStored(page, "bologna:2027-05-20", "saves:", "tastes:", "plans:", "friends:");

/** Waits for the detail's map. Chromium does not draw a sandboxed frame that is off the screen. */
export async function mapDrawn(page) {
  await page.locator("iframe").scrollIntoViewIfNeeded();
  await page.frameLocator("iframe").locator(".pin").waitFor();
}
