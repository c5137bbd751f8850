// A cursor names the last place in the order, so an event that ends or arrives between two pages shifts no other.
import { compareTied } from "./ranking.js";
import { refusal } from "./refusals.js";

const CURSOR = /^([\d.]+)_(-?\d+)_([0-9a-f-]{36})$/;

function after(ranked, cursor) {
  const [, score, tieTime, id] = CURSOR.exec(cursor) ?? [];
  if (!id) throw refusal("bad_cursor");
  const last = { tieTime: Number(tieTime), id };
  return ranked.filter(({ rank, candidate }) => (Number(score) - rank.score || compareTied(candidate, last)) > 0);
}

export function pageOf(ranked, { cursor, limit }) {
  const rest = cursor ? after(ranked, cursor) : ranked;
  if (rest.length <= limit) return { page: rest, nextCursor: null };
  const { rank, candidate } = rest[limit - 1];
  return { page: rest.slice(0, limit), nextCursor: `${rank.score}_${candidate.tieTime}_${candidate.id}` };
}
