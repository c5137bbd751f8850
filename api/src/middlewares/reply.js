// A long reply is put together in a buffer that is used again, since fresh memory of that size costs more than ranking does.
const SPARE_BYTES = 1024 * 1024;
const MOST_SPARES = 32;
const spares = [];

export function sendJson(res, status, json) {
  res.writeHead(status, {
    "Content-Type": "application/json; charset=utf-8",
    "Content-Length": Buffer.byteLength(json),
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
  });
  res.end(json);
}

function sendPieces(res, pieces) {
  // A character takes at most three bytes.
  const room = pieces.reduce((sum, piece) => sum + piece.length * (typeof piece === "string" ? 3 : 1), 0);
  const buffer = (room <= SPARE_BYTES && spares.pop()) || Buffer.allocUnsafeSlow(Math.max(room, SPARE_BYTES));
  let length = 0;
  for (const piece of pieces) {
    if (typeof piece === "string") length += buffer.write(piece, length);
    else {
      buffer.set(piece, length);
      length += piece.length;
    }
  }
  // By "finish" the system has taken every byte. A reply that is cut off keeps its buffer.
  if (room <= SPARE_BYTES) res.on("finish", () => spares.length < MOST_SPARES && spares.push(buffer));
  sendJson(res, 200, buffer.subarray(0, length));
}

/** `data` is an object, or its JSON as an array of strings and Buffers. */
export const sendData = (res, data) =>
  Array.isArray(data) ? sendPieces(res, ['{"ok":true,"data":', ...data, "}"]) : sendJson(res, 200, JSON.stringify({ ok: true, data }));
