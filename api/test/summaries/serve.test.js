import { answer, standInSummaries, startModelServer } from "../support/model-server.js";
import { newProduct } from "../support/product.js";
import { listing, TODAY } from "../support/settings.js";
import { until } from "./until.js";

test("with SUMMARY_URL the server summarises another process's import, and exits cleanly while the model is stuck", async () => {
  const model = await startModelServer((description) =>
    description.startsWith("Cori") ? answer(standInSummaries(description)) : new Promise(() => {}),
  );
  const product = await newProduct({ SUMMARY_URL: model.url, SUMMARY_MODEL: "piccolo" });
  try {
    const server = await product.serve();
    const member = await server.member("ben", { language: "en" });
    await product.import([
      listing("a", { description: "Cori di montagna." }),
      listing("b", { description: "Bande di paese.", starts_at: `${TODAY}T22:00` }),
    ]);
    await until(() => model.requests.length === 2);
    const { events } = await member.listEvents({ city: "bologna", day: TODAY });
    expect(events.map((event) => event.ai_summary)).toEqual(["In short: Cori di montagna.", null]);
    expect(model.requests[0].body.model).toBe("piccolo");
    expect(await server.stop()).toMatchObject({ code: 0, stderr: "" });
  } finally {
    await Promise.all([product.close(), model.close()]);
  }
});
