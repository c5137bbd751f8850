import { DAY_MS, MINUTE_MS } from "#core";
import { createBackOff } from "../../src/pipeline/summarise/back-off.js";

let now;
let backOff;
beforeEach(() => {
  now = 0;
  backOff = createBackOff({ clock: { now: () => now }, firstPauseMs: 1000 });
});

test("an absent model doubles the pause up to five minutes, and blames no description", () => {
  const pauses = Array.from({ length: 11 }, () => backOff.failed("a", { unreachable: true }) / 1000);
  expect(pauses).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  expect(backOff.resting()).toEqual([]);
  backOff.succeeded("a");
  expect(backOff.failed("a", { unreachable: true })).toBe(1000);
});

test("a description that always fails is tried 7 times in its first day and then daily, without slowing the others", () => {
  const tried = [];
  for (; now < 3 * DAY_MS; now += MINUTE_MS) {
    if (backOff.resting().includes("a")) continue;
    tried.push(now / MINUTE_MS);
    expect(backOff.failed("a", { unreachable: false })).toBe(1000);
  }
  expect(tried).toEqual([0, 1, 5, 21, 85, 341, 1365, 2805, 4245]);
});
