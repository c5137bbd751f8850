import { modelSummaries } from "../../src/pipeline/summarise/model.js";
import { languageModel, ModelError } from "../../src/third-parties/language-model.js";
import { answer, completion, refusal, startModelServer } from "../support/model-server.js";

const GOOD = { it: "Quattro cori cantano le canzoni del lavoro e della montagna.", en: "Four choirs sing the songs of work and of the mountains." };

let server;
afterEach(() => server.close());

const summarise = ({ address = server.url, timeoutMs = 30_000, description = "Una serata di cori." } = {}) =>
  modelSummaries(languageModel({ address, model: "piccolo", timeoutMs }), { title: "Titolo segreto", description }, new AbortController().signal);

test("sends the description alone, with the nested schema, and gives both languages", async () => {
  server = await startModelServer(() => answer(GOOD));
  expect(await summarise()).toEqual([
    { language: "it", text: GOOD.it, kind: "model" },
    { language: "en", text: GOOD.en, kind: "model" },
  ]);
  const [{ body, description }] = server.requests;
  expect(description).toBe("Una serata di cori.");
  expect(JSON.stringify(body)).not.toContain("segreto");
  expect(body).toMatchObject({
    model: "piccolo",
    response_format: { type: "json_schema", json_schema: { strict: true, schema: { required: ["it", "en"] } } },
  });
});

test("takes the server's root, its /v1 or the call itself, and a password in the address", async () => {
  server = await startModelServer();
  for (const path of ["", "/", "/v1", "/v1/", "/v1/chat/completions"]) await summarise({ address: server.url + path });
  expect(new Set(server.requests.map(({ path }) => path))).toEqual(new Set(["/v1/chat/completions"]));
  await summarise({ address: `${server.url.replace("//", "//utente:p%40ss@")}/modello` });
  expect(server.requests.at(-1)).toMatchObject({ path: "/modello/v1/chat/completions", headers: { authorization: `Basic ${btoa("utente:p@ss")}` } });
});

test("sends at most 4,000 characters", async () => {
  server = await startModelServer();
  await summarise({ description: "cori ".repeat(2000) });
  expect(server.requests[0].description).toHaveLength(4000);
});

test("accepts a code fence and exactly 60 words, and stores plain text", async () => {
  const it = "canzoni della sera ".repeat(20).trim();
  server = await startModelServer(() => ({ body: completion(`\`\`\`json\n${JSON.stringify({ it, en: "<b>Four</b>\n\0choirs." })}\n\`\`\`\n`) }));
  expect((await summarise()).map(({ text }) => text)).toEqual([it, "Four choirs."]);
});

test.each([
  ["an error status", refusal(503), /status 503/],
  ["a redirect", { status: 307, headers: { location: "/altrove/v1/chat/completions" }, body: "" }, /status 307/],
  ["a web page", { body: "<html></html>" }, /not a chat completion/],
  ["a huge reply", { body: completion("a".repeat(70_000)) }, /larger than 64 KB/],
  ["a cut-off answer", { body: completion(JSON.stringify(GOOD), "length") }, /cut off/],
  ["prose", { body: completion("Ecco il riassunto.") }, /not the JSON/],
  ["one language", answer({ it: GOOD.it }), /not the JSON/],
  ["an empty summary", answer({ ...GOOD, en: " ... " }), /"en" summary is empty/],
  ["61 words", answer({ ...GOOD, it: "coro ".repeat(61) }), /"it" summary is too long/],
  ["one endless word", answer({ ...GOOD, it: "o".repeat(900) }), /too long/],
  ["Italian twice", answer({ ...GOOD, en: GOOD.it }), /"en" summary is in another language/],
  ["a link", answer({ ...GOOD, en: "See https://example.org now." }), /link or a contact/],
  ["a phone number", answer({ ...GOOD, it: "Chiama il 333 0000000." }), /link or a contact/],
])("refuses %s", async (_name, reply, cause) => {
  server = await startModelServer(() => reply);
  const error = await summarise().catch((thrown) => thrown);
  expect(error).toBeInstanceOf(ModelError);
  expect(error).toMatchObject({ message: expect.stringMatching(cause), unreachable: false });
  expect(server.requests).toHaveLength(1);
});

test("gives up on a model that never answers, and tells an absent one apart", async () => {
  server = await startModelServer(() => new Promise(() => {}));
  await expect(summarise({ timeoutMs: 50 })).rejects.toMatchObject({ message: "it did not answer within 0.05 s", unreachable: false });
  await server.close();
  server = await startModelServer();
  await server.close();
  await expect(summarise()).rejects.toMatchObject({ message: "the connection failed (ECONNREFUSED)", unreachable: true });
});
