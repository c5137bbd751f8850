import fs from "node:fs";
import path from "node:path";
import { scratchFolder } from "../support/databases.js";
import { newProduct } from "../support/product.js";
import { listing, TODAY } from "../support/settings.js";

test("imports run at once, with and without a server, in a DATA_DIR with a long name, and `sources` reports them", async () => {
  const SOURCES_FILE = path.join(scratchFolder(), "sources.json");
  fs.writeFileSync(SOURCES_FILE, JSON.stringify([{ name: "Live", city: "bologna", format: "table", file: "live.json" }]));
  fs.writeFileSync(path.join(SOURCES_FILE, "../live.json"), JSON.stringify([listing("live")]));
  const product = await newProduct({ SOURCES_FILE });
  // Far longer than the path of a socket may be.
  const longFolder = path.join(scratchFolder(), "città e dati ".repeat(15), "d".repeat(200));
  fs.cpSync(product.env.DATA_DIR, longFolder, { recursive: true });
  product.env.DATA_DIR = longFolder;
  const both = (...ids) => Promise.all(ids.map((id) => product.import([listing(id)], { source: id })));
  try {
    await both("uno", "due");
    const anna = await (await product.serve(["--live"])).member("anna");
    for (const { stderr } of await both("tre", "quattro")) expect(stderr).toContain("1 added");
    expect((await anna.listEvents({ city: "bologna", day: TODAY })).events).toHaveLength(5);
    expect((await product.run(["sources"])).stdout).toMatch(/Live \(bologna; table feed, on\)\n {2}last read .*1 added[^]*tre \(bologna; imported\)/);
  } finally {
    await product.close();
  }
}, 120_000);
