/** An error's kind, code and stack frames. Its message is left out, since drivers and parsers quote their input in it. */
function describe(error) {
  const code = (error.cause ?? error).code;
  const frames = String(error.stack)
    .replace(error.message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "));
  return [code ? `${error.name} ${code}` : error.name, ...frames].join("\n");
}

/** Give it fixed words, route patterns and counts, and never anything that a user sent. */
export const createLog = (write = (line) => process.stdout.write(line)) => ({
  info: (text) => write(`${text}\n`),
  error: (text, error) => write(`${text}: ${describe(error)}\n`),
});
