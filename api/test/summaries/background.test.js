import { startModelSummaries } from "../../src/pipeline/summarise/background.js";
import { startApi } from "../support/api.js";
import { answer, refusal, standInSummaries, startModelServer } from "../support/model-server.js";
import { CLOCK, listing, TODAY } from "../support/settings.js";
import { until } from "./until.js";

const PACE = { tickMs: 10, sweepMs: 3_600_000, firstPauseMs: 1 };

/** Long enough for a built-in summary, and told apart by its first words. */
const about = (subject) =>
  `${subject} in concerto per una serata dedicata ai canti del lavoro e della migrazione. Ogni gruppo porta un brano raccolto nella propria valle e ne ` +
  "racconta la storia prima di cantarlo. Nel finale le ottanta voci si uniscono in un canone scritto apposta per questa occasione, accompagnate dal vecchio organo.";
const at = (id, time, subject = id, fields = {}) => listing(id, { starts_at: `${TODAY}T${time}`, description: about(subject), ...fields });

let api, italian, english, server, jobs;

beforeAll(async () => {
  api = await startApi();
  [italian, english] = [await api.member("anna", { language: "it" }), await api.member("ben", { language: "en" })];
});
afterAll(() => api.close());
beforeEach(() => (jobs = []));
afterEach(async () => {
  await Promise.all(jobs.map((job) => job.stop()));
  await server.close();
  await api.db.asOwner((tx) => tx.execute("delete from events"));
  api.setClock(CLOCK);
});

async function startJob(pace) {
  jobs.push(await startModelSummaries({ ...api, config: { summaryUrl: server.url } }, { ...PACE, ...pace }));
}

const shown = async (id, reader = italian) =>
  (await reader.listEvents({ city: "bologna", day: TODAY })).events.find((event) => event.source_id === id);
const summarised = (id) => until(async () => (await shown(id))?.summary_kind === "model");
const asked = () => server.requests.map(({ description }) => description.split(" ")[0]);

/** A stand-in that answers only once `release` is called. */
async function startSlowServer() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  server = await startModelServer((description) => released.then(() => answer(standInSummaries(description))));
  return release;
}

test("an import wakes it, and each reader gets the model's summary in their language", async () => {
  server = await startModelServer();
  await startJob();
  await api.import([at("Cori", "21:00")]);
  await summarised("Cori");
  expect(await shown("Cori")).toMatchObject({ ai_summary: "In breve: Cori in concerto", ai_summary_lang: "it" });
  expect(await shown("Cori", english)).toMatchObject({ ai_summary: "In short: Cori in concerto", ai_summary_lang: "en", summary_kind: "model" });
});

test("asks soonest first, once for each description, and not about cancelled or undescribed events", async () => {
  server = await startModelServer();
  const rows = [
    at("Tardi", "23:00"),
    at("Presto", "19:00"),
    at("replica", "22:00", "Presto"),
    at("Annullato", "18:30", "Annullato", { status: "cancelled" }),
    listing("vuoto"),
  ];
  await api.import(rows);
  await startJob();
  await summarised("Tardi");
  await api.import([...rows, at("aggiunta", "20:00", "Presto")]);
  await summarised("aggiunta");
  expect(asked()).toEqual(["Presto", "Tardi"]);
  for (const id of ["Presto", "replica", "aggiunta"]) expect((await shown(id)).ai_summary).toBe("In breve: Presto in concerto");
});

test("a changed description drops the old summaries at once, and gets new ones", async () => {
  server = await startModelServer();
  await api.import([at("a", "21:00", "Cori")]);
  await startJob();
  await summarised("a");
  await jobs[0].stop();
  await api.import([at("a", "21:00", "Bande")]);
  expect(await shown("a", english)).toMatchObject({ summary_kind: "extract", ai_summary: expect.stringMatching(/^Bande/) });
  await startJob();
  await summarised("a");
  expect((await shown("a")).ai_summary).toBe("In breve: Bande in concerto");
});

test("a slow model holds up no import, and its reply for a description that has changed is discarded", async () => {
  const release = await startSlowServer();
  await api.import([at("a", "21:00", "Cori")]);
  await startJob();
  await until(() => asked().length === 1);
  await api.import([at("a", "21:00", "Bande")]);
  expect((await shown("a")).summary_kind).toBe("extract");
  release();
  await summarised("a");
  expect((await shown("a")).ai_summary).toBe("In breve: Bande in concerto");
  expect(asked()).toEqual(["Cori", "Bande"]);
});

test("a description that always fails keeps its built-in summary, blocks no other, and rests until it is due", async () => {
  server = await startModelServer((description) => (description.startsWith("Guasto") ? refusal(500) : answer(standInSummaries(description))));
  await api.import([at("Guasto", "19:00"), at("Cori", "21:00")]);
  await startJob({ sweepMs: 10 });
  await summarised("Cori");
  await api.import([at("Guasto", "19:00"), at("Cori", "21:00"), at("Bande", "22:00")]);
  await summarised("Bande");
  expect(asked()).toEqual(["Guasto", "Cori", "Bande"]);
  api.setClock(`${TODAY}T18:02:00+02:00`);
  await until(() => asked().length === 4);
  expect((await shown("Guasto")).summary_kind).toBe("extract");
  expect(api.logged.join("")).toContain("status 500");
  expect(api.logged.join("")).not.toContain("Guasto");
});

test("an absent model leaves the built-in summary, and is used once it starts", async () => {
  server = await startModelServer();
  await server.close();
  await api.import([at("Cori", "21:00")]);
  await startJob();
  await until(() => api.logged.join("").includes("ECONNREFUSED"));
  expect((await shown("Cori")).summary_kind).toBe("extract");
  server = await startModelServer(undefined, new URL(server.url).port);
  await summarised("Cori");
});

test("of two jobs on one database only one asks, and the other takes over when it stops mid-question", async () => {
  const release = await startSlowServer();
  await api.import([at("Cori", "19:00"), at("Bande", "21:00")]);
  await startJob();
  await until(() => asked().length === 1);
  let refusals = 0;
  const db = { ...api.db, ifFree: async (...lock) => (await api.db.ifFree(...lock)) || refusals++ };
  jobs.push(await startModelSummaries({ ...api, db, config: { summaryUrl: server.url } }, { ...PACE, sweepMs: 10 }));
  await until(() => refusals > 2);
  expect(asked()).toEqual(["Cori"]);
  await jobs[0].stop();
  release();
  await summarised("Bande");
  expect(asked()).toEqual(["Cori", "Cori", "Bande"]);
});
