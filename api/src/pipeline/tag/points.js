// Evidence is counted in points, which add up. A tag's strength, from 0 to 1, grows with its points and levels off.

/** What one phrase is worth at the head of a listing, by how far it can be trusted. */
export const POINTS = { sure: 3, likely: 1.1, hint: 0.35 };

/** "Teatro" is a hint in a sentence, and a statement when a source files the event under it. */
export const LABEL_GAIN = 2;

export const strengthOf = (points) => 1 - Math.exp(-points);

export const addPoints = (points, key, amount) => points.set(key, (points.get(key) ?? 0) + amount);

/** The sum of the points whose key passes the test. */
export function pointsWhere(points, test) {
  let sum = 0;
  for (const [key, amount] of points) if (test(key)) sum += amount;
  return sum;
}
