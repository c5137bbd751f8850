import { Server } from "socket.io";
import { LIMITS, MINUTE_MS, refusal } from "#core";
import { toRefusal } from "../middlewares/errors.js";
import { addressOf } from "../middlewares/rate-limits.js";
import { serveChat } from "./chat.js";
import { joinCluster } from "./cluster.js";
import { localLimit } from "./limits.js";
import { relayNews } from "./news.js";
import { sessionRoom, userRoom } from "./rooms.js";

const HANDSHAKES_PER_ADDRESS = { limit: 1000, windowMs: MINUTE_MS };
const EVENTS_PER_USER = { limit: 30, windowMs: 10_000 };
const SOCKETS_PER_USER = 20;

export async function startRealtime(context) {
  const { config, db, log, authenticate } = context;
  const io = new Server({ serveClient: false, maxHttpBufferSize: LIMITS.bodyBytes, connectTimeout: 10_000 });
  if (db.shared) await joinCluster(io, context);
  const stopNews = await relayNews(io, db);
  const handshakes = localLimit(config, HANDSHAKES_PER_ADDRESS);
  const events = localLimit(config, EVENTS_PER_USER);

  async function admit(socket) {
    await handshakes.spend(addressOf(socket.request));
    const { id, tokenHash } = await authenticate(socket.handshake.auth.token);
    if (config.rateLimits && io.sockets.adapter.rooms.get(userRoom(id))?.size >= SOCKETS_PER_USER)
      throw refusal("rate_limited", `One person can have at most ${SOCKETS_PER_USER} connections.`);
    // In the same tick as the count, which handshakes that arrive together would otherwise all pass.
    socket.join(userRoom(id));
    socket.data = { userId: id, tokenHash };
  }

  io.use((socket, next) =>
    admit(socket).then(next, (error) => {
      const { status, code, message } = toRefusal(error);
      if (status >= 500) log.error("Socket handshake", error);
      next(Object.assign(new Error(message), { data: { status, code } }));
    }),
  );

  io.on("connection", (socket) => {
    socket.join(sessionRoom(socket.data.tokenHash));
    serveChat(socket, context, events.spend);
    // A session that ended during the handshake was announced before the socket was in its room.
    authenticate(socket.handshake.auth.token).catch(() => socket.conn.close());
  });

  return {
    attach: (httpServer) => io.attach(httpServer),
    close() {
      stopNews();
      handshakes.close();
      events.close();
      return io.close();
    },
  };
}
