import { asciiJson } from "../ascii-json.js";

export function sendJson(res, status, json) {
  res.writeHead(status, {
    "Content-Type": "application/json; charset=utf-8",
    "Content-Length": json.length,
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
  });
  res.end(json, "latin1");
}

/** `data` is an object, or a string that is already `asciiJson`. */
export const sendData = (res, data) => sendJson(res, 200, `{"ok":true,"data":${typeof data === "string" ? data : asciiJson(data)}}`);
