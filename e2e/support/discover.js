// Discover, as a person uses it.
export const button = (page, name) => page.getByRole("button", { name });

export const moodChip = (page, label) => button(page, new RegExp(`^${label}(, \\d+ event.?)?$`));

export const card = (page, title) => button(page, new RegExp(`^${title},`));

export const heart = (page, title) => button(page, `Save: ${title}`);

/** The titles that are drawn, in order, outside the "After midnight" strip. */
export const listedTitles = (page) =>
  page.locator('[data-testid="event-list"] [data-testid="event-title"]:not([data-testid="after-midnight"] *)').allTextContents();

/** One finger, from one point to another. */
export async function drag(page, [fromX, fromY], [toX, toY]) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  const steps = 12;
  await touch("touchStart", { x: fromX, y: fromY });
  for (let step = 1; step <= steps; step++) {
    await touch("touchMove", { x: fromX + ((toX - fromX) * step) / steps, y: fromY + ((toY - fromY) * step) / steps });
  }
  await touch("touchEnd");
  await devtools.detach();
}

/** Waits until the device holds a day, such as "bologna:2027-05-15". */
export const dayStored = (page, place) => page.waitForFunction((part) => Object.keys(localStorage).some((key) => key.includes(part)), place);
