import fs from "node:fs";
import path from "node:path";
import zlib from "node:zlib";
import { sql } from "drizzle-orm";
import { startApi } from "../support/api.js";
import { clientFor, PASSWORD } from "../support/client.js";
import { onPostgres, scratchFolder } from "../support/databases.js";
import { newProduct } from "../support/product.js";
import { listing, TODAY } from "../support/settings.js";

const SLOW = 120_000;
const BODY = 'Alle 21? "Sì" \\ 🎷\nci\u2028vediamo';
const folder = scratchFolder();
const file = path.join(folder, "first.gz");
const linesOf = (name) => zlib.gunzipSync(fs.readFileSync(name)).toString().trimEnd().split("\n");
const gzipped = (lines) => zlib.gzipSync(lines.join("\n"));
let source, token, plan, whileServing;

beforeAll(async () => {
  source = await newProduct();
  const api = await startApi({ DATA_DIR: source.env.DATA_DIR, DATABASE_URL: source.env.DATABASE_URL });
  await api.import([listing("jazz")]);
  const [anna, bruno] = [await api.member("anna"), await api.member("bruno")];
  const [event] = (await anna.listEvents({ city: "bologna", day: TODAY })).events;
  await anna.saveEvent({ event_id: event.id });
  await anna.requestFriend({ user_id: bruno.id });
  await bruno.answerFriend({ user_id: anna.id, status: "accepted" });
  const { id } = await anna.createPlan({ event_id: event.id, title: "Venerdì" });
  await anna.inviteMember({ id, user_id: bruno.id });
  await bruno.answerInvite({ id, state: "accepted" });
  await api.db.asOwner(async (tx) => {
    await tx.execute(sql`insert into messages (plan_id, seq, author_id, body) select ${id}, n, ${bruno.id}, ${BODY} from generate_series(1, 1100) n`);
    await tx.execute(sql`update plans set last_seq = 1100`);
  });
  [token, plan] = [anna.token, await anna.getPlan({ id })];
  whileServing = await source.run(["backup", path.join(folder, "while-serving.gz")]);
  await api.close();
  const { stderr } = await source.run(["backup", file]);
  if (stderr) throw new Error(stderr);
}, SLOW);

test(
  "a restored database has every row, and people carry on where they were",
  async () => {
    const target = await newProduct({}, { empty: true });
    expect(await target.run(["restore", file])).toMatchObject({ code: 0, stderr: "" });
    const again = path.join(folder, "again.gz");
    await target.run(["backup", again]);
    expect(linesOf(again).sort()).toEqual(linesOf(file).sort());

    const api = await startApi({ DATA_DIR: target.env.DATA_DIR, DATABASE_URL: target.env.DATABASE_URL });
    try {
      const anna = clientFor(api.url, token);
      expect(await anna.getPlan({ id: plan.id })).toEqual(plan);
      expect((await anna.listSaves()).events).toMatchObject([{ id: plan.event_id }]);
      expect((await anna.listMessages({ id: plan.id, after: 1099 })).messages).toMatchObject([{ seq: 1100, body: BODY, author_nickname: "bruno" }]);
      expect((await api.visitor.signIn({ email: "bruno@example.org", password: PASSWORD })).profile.nickname).toBe("bruno");
      // A trigger seats the owner.
      expect((await anna.createPlan({ event_id: plan.event_id, title: "Sabato" })).members).toHaveLength(1);
    } finally {
      await api.close();
    }
  },
  SLOW,
);

(onPostgres ? test : test.skip)(
  "a backup moves from a PostgreSQL server to the embedded database, and back",
  async () => {
    let carried = file;
    for (const embedded of [true, false]) {
      const target = await newProduct({}, { empty: true, embedded });
      expect(await target.run(["restore", carried])).toMatchObject({ code: 0, stderr: "" });
      carried = path.join(scratchFolder(), "carried.gz");
      await target.run(["backup", carried]);
      expect(linesOf(carried).sort()).toEqual(linesOf(file).sort());
    }
  },
  SLOW,
);

test("a running server stops a backup only on the embedded database", () => {
  expect(whileServing.stderr).toMatch(onPostgres ? /^$/ : /Another mood-events process/);
  expect(fs.existsSync(path.join(folder, "while-serving.gz"))).toBe(onPostgres);
});

test(
  "a backup is private, and neither command overwrites anything",
  async () => {
    const bytes = fs.readFileSync(file);
    expect(fs.statSync(file).mode & 0o777).toBe(0o600);
    expect(await source.run(["backup", file])).toMatchObject({ code: 1, stderr: expect.stringContaining("already exists") });
    expect(fs.readFileSync(file).equals(bytes)).toBe(true);
    expect(await source.run(["restore", file])).toMatchObject({ code: 1, stderr: expect.stringContaining("not empty") });
  },
  SLOW,
);

test(
  "a missing file is named in the error",
  async () => {
    const target = await newProduct({}, { empty: true, embedded: true });
    expect((await target.run(["restore", path.join(folder, "missing")])).stderr).toContain("missing cannot be read (ENOENT)");
  },
  SLOW,
);

test.each([
  ["cut", () => fs.readFileSync(file).subarray(0, -200), "cut short or damaged"],
  ["unended", () => gzipped(linesOf(file).slice(0, -1)), "cut short or damaged"],
  ["plain", () => "id,title\n", "not a mood-events backup"],
  ["foreign", () => gzipped(linesOf(file).slice(1)), "not a mood-events backup"],
  ["newer", () => gzipped(['{"format":"mood-events-backup","migrations":9999}', '{"end":0}']), "made by a newer"],
])(
  "a file that is %s is refused before the database is touched",
  async (name, content, message) => {
    const target = await newProduct({}, { empty: true, embedded: true });
    fs.writeFileSync(path.join(folder, name), content());
    const { code, stderr } = await target.run(["restore", path.join(folder, name)]);
    expect([code, stderr.trimEnd().split("\n")]).toEqual([1, [expect.stringContaining(message)]]);
    expect(fs.readdirSync(target.env.DATA_DIR)).toEqual([]);
  },
  SLOW,
);
