/** The event clock, which CLOCK can start at another instant. Sessions, links and rate limits keep to real time. */
export function createClock({ clockStart }) {
  const shift = clockStart === undefined ? 0 : clockStart - Date.now();
  return { now: () => Date.now() + shift };
}
