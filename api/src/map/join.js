const endKey = ({ name, kind }, [lon, lat]) => `${kind}|${name}|${lon}|${lat}`;

/** Joins pieces of one street that meet end to end. Files cut a street at every junction, into pieces too short to carry its name. */
export function joinStreets(streets) {
  const endingAt = new Map();
  for (const street of streets) {
    for (const end of [street.line[0], street.line.at(-1)]) {
      const key = endKey(street, end);
      if (!endingAt.has(key)) endingAt.set(key, []);
      endingAt.get(key).push(street);
    }
  }

  const used = new Set();
  function takeNext(key) {
    const waiting = endingAt.get(key);
    while (used.has(waiting.at(-1))) waiting.pop();
    return waiting.pop();
  }
  function extend(street, line) {
    for (;;) {
      const key = endKey(street, line.at(-1));
      const next = takeNext(key);
      if (!next) return line;
      used.add(next);
      const onward = endKey(next, next.line[0]) === key ? next.line : next.line.toReversed();
      for (const position of onward.slice(1)) line.push(position);
    }
  }

  const joined = [];
  for (const street of streets) {
    if (used.has(street)) continue;
    used.add(street);
    joined.push({ ...street, line: extend(street, extend(street, [...street.line]).reverse()) });
  }
  return joined;
}
