// There is no room for a Plan. Leaving one is not instant across processes, so a removed member could still get a message from it.
export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;

/** This process's sockets in a room. */
export const socketsIn = (io, room) => [...(io.sockets.adapter.rooms.get(room) ?? [])].flatMap((id) => io.sockets.sockets.get(id) ?? []);

/** Cuts the connection as a network fault would. The client connects again by itself, signs in afresh and fetches what it missed. */
export function reconnectAll(io) {
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
}
