import { once } from "node:events";
import { createHttpServer } from "./app.js";
import { createCatalogue } from "./discovery/catalogue.js";
import { UserError } from "./errors.js";
import { createRateLimiter } from "./middlewares/rate-limits.js";
import { createAuthenticator } from "./middlewares/session.js";
import { startRealtime } from "./realtime/index.js";

const GRACE_MS = 3000;

async function listen(server, { port, host }) {
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    const cause = error.code === "EADDRINUSE" ? "the port is in use. Stop what is using it, or set PORT to another" : error.message;
    throw new UserError(`Cannot listen on ${host}:${port}: ${cause}.`);
  }
  const reachable = ["0.0.0.0", "::"].includes(host) ? "127.0.0.1" : host;
  return `http://${reachable.includes(":") ? `[${reachable}]` : reachable}:${server.address().port}`;
}

/** Serves HTTP and chat from an open database. Gives the `context` that controllers share, whose `url` is where it listens, and `close`. */
export async function startServer({ config, db, clock, log }) {
  const context = {
    config,
    db,
    clock,
    log,
    spend: createRateLimiter(db, config),
    authenticate: await createAuthenticator(db),
    catalogue: await createCatalogue(db),
  };
  context.realtime = await startRealtime(context);
  const server = createHttpServer(context);
  context.realtime.attach(server);

  async function close() {
    const impatient = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await Promise.all([new Promise((closed) => server.close(closed)), context.realtime.close()]);
    clearTimeout(impatient);
  }

  context.url = await listen(server, config).catch(async (error) => {
    await close();
    throw error;
  });
  return { context, close };
}
