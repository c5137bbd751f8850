import { reconnectAll, sessionRoom, socketsIn, userRoom } from "./rooms.js";

const CHECK_EVERY_MS = 5000;

/** Passes the database's announcements on to this process's sockets. Every process hears them for itself. Returns `stop`. */
export async function relayNews(io, db) {
  // An empty payload follows a break in listening, during which a session may have ended or a Plan changed.
  const relay = (channel, pass) => db.listen(channel, (payload) => (payload ? pass(...payload.split(" ")) : reconnectAll(io)));

  await relay("plan_changed", (userId, plan_id) => io.local.to(userRoom(userId)).emit("plan:updated", { plan_id }));
  await relay("friends_changed", (userId) => io.local.to(userRoom(userId)).emit("friends:updated"));
  await relay("session_ended", (tokenHash) => socketsIn(io, sessionRoom(tokenHash)).forEach((socket) => socket.disconnect(true)));

  // A broken connection to the database is opened again only when it is used. If it is still away, the next check tries again.
  const timer = setInterval(() => db.caughtUp()?.catch(() => {}), CHECK_EVERY_MS);
  return () => clearInterval(timer);
}
