// Each file goes through the command, in a process with a small heap. One that is not refused early runs out of that, or of its time.
import fs from "node:fs";
import path from "node:path";
import { scratchFolder } from "../support/databases.js";
import { newProduct } from "../support/product.js";

const HEAP_MB = 256;
const TIME_ALLOWED_MS = 60_000;

const calendar = (body) => `BEGIN:VCALENDAR\n${body}END:VCALENDAR\n`;
const series = (count, rule) =>
  calendar(
    Array.from({ length: count }, (_, uid) => `BEGIN:VEVENT\nUID:${uid}\nSUMMARY:a\nDTSTART:20270501T210000\nRRULE:${rule}\nEND:VEVENT\n`).join(""),
  );

let product;
beforeAll(async () => (product = await newProduct({ NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` }, { empty: true, embedded: true })));
afterEach(() => product.close());

test.each([
  ["too many bytes", "table", () => Buffer.alloc(101 * 2 ** 20), /larger than the limit of 100 MB/],
  ["too many lines", "table", () => `title,starts_at${"\n".repeat(2e7)}`, /more than 3000000 lines/],
  ["too many rows", "table", () => `title,starts_at\n${"a,b\n".repeat(2e6)}`, /more than 250000 rows/],
  ["millions of short rows", "table", () => `title,starts_at,id\n${",\n".repeat(2e6)}`, /do not have the header's 3 cells/],
  ["deep JSON", "firenze", () => "[".repeat(2e7), /nested more than 32/],
  ["wide JSON", "gancio", () => `[${"0,".repeat(2e7)}0]`, /more than 250000 items/],
  ["an endless object", "table", () => `[{${'"a":0,'.repeat(5e6)}"b":0}]`, /more than 1000 items/],
  ["an endless list in a cell", "bologna", () => `title,start,date_multiple\na,2027-06-01,${"2027-06-01|".repeat(1e6)}\n`, /a list of more than/],
  ["endless excluded dates", "ics", () => series(1, `FREQ=DAILY${`\nEXDATE:${"20270601,".repeat(1e5)}`.repeat(30)}`), /more than 1000 dates/],
  ["a deep calendar", "ics", () => calendar(Array.from({ length: 1e5 }, (_, level) => `BEGIN:X${level}\n`).join("")), /nested more than 8/],
  ["too many rules", "ics", () => series(50_000, "FREQ=DAILY"), /more than 5000 rules/],
  ["contrived rules", "ics", () => series(4000, "FREQ=YEARLY;BYDAY=MO,TU,WE,TH,FR,SA,SU;BYSETPOS=400"), /take too long/],
])(
  "a file with %s is refused",
  async (_what, format, content, cause) => {
    const file = path.join(scratchFolder(), "file");
    fs.writeFileSync(file, content());
    const result = await product.run(["import", file, "--city", "bologna", "--source", "Prova", "--format", format]);
    fs.rmSync(file);
    expect(result).toMatchObject({ code: 1, stderr: expect.stringMatching(cause) });
    expect(fs.readdirSync(product.env.DATA_DIR)).toEqual([]);
  },
  TIME_ALLOWED_MS,
);
