const UNITS = new Set(["anni", "mesi", "years", "jahre", "jahren"]);
const RANGE = /(?:^| )(\d\d?) (?:mesi |anni )?(?:a |ai |agli |e |e i |e gli |to |bis )?(\d\d?) (\w+)$/;
const FROM = /(?:^| )(?:dai|dagli|eta|ab|aged) (\d\d?) \w+$/;
const OLDEST_CHILD = 13;

/** Older ages are a scope, which cancels the "per ragazzi" before them. */
const TEENAGERS = { before: 8, only: ["audience"], factor: 0 };

function audienceOf(words) {
  const [, youngest, oldest, unit] = words.match(RANGE) ?? [];
  if (oldest && (unit === "mesi" || Number(youngest) < Number(oldest))) {
    if (unit === "mesi" || Number(oldest) <= OLDEST_CHILD) return { tag: "children", trust: "sure" };
    return Number(youngest) <= 8 ? { tag: "families", trust: "sure" } : TEENAGERS;
  }
  const from = Number(words.match(FROM)?.[1]);
  if (from <= 6) return { tag: "children", trust: "sure" };
  return from <= 9 ? { tag: "families", trust: "likely" } : from >= 11 ? TEENAGERS : null;
}

/** Ages in a text ("da 4 a 6 anni", "dai 16 anni"), in the shape of found phrases. "Da 10 anni" is no age. */
export function findAges(tokens) {
  const found = [];
  tokens.forEach((token, at) => {
    const cue = UNITS.has(token) && audienceOf(tokens.slice(Math.max(0, at - 6), at + 1).join(" "));
    if (cue) found.push({ from: Math.max(0, at - 2), to: at + 1, meanings: [cue] });
  });
  return found;
}
