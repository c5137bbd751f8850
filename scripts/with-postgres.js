// Usage: node scripts/with-postgres.js COMMAND…
// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL server, whose user is not a superuser.
import { spawnSync } from "node:child_process";
import { startPostgres } from "../api/test/support/postgres-server.js";

const server = await startPostgres();
// Ctrl-C ends the command, and this process lives on to remove the server.
process.on("SIGINT", () => {});
const [command, ...args] = process.argv.slice(2);
const { status } = spawnSync(command, args, { stdio: "inherit", env: { ...process.env, TEST_DATABASE_URL: server.url } });
server.remove();
process.exit(status ?? 1);
