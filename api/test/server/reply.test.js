import { EventEmitter } from "node:events";
import { sendData } from "../../src/middlewares/reply.js";

/** A response that holds on to what it was given, as one to a slow phone does. */
function send(pieces) {
  const res = new EventEmitter();
  res.writeHead = (_status, headers) => (res.length = headers["Content-Length"]);
  res.end = (body) => (res.body = body);
  sendData(res, pieces);
  return res;
}
const dataOf = ({ body }) => JSON.parse(body).data;

test("a reply that is still under way keeps its own bytes", () => {
  send(['"a longer, earlier reply"']).emit("finish");
  const [slow, quick] = [send([Buffer.from('"anna"')]), send([Buffer.from('"bruno"')])];
  quick.emit("finish");
  expect([dataOf(send(['"carla"'])), dataOf(slow)]).toEqual(["carla", "anna"]);
});

test.each([1, 400_000])("%i repeats of wide characters are sent whole", (count) => {
  const text = "€è🎷".repeat(count);
  const res = send(['["', text, '",', Buffer.from(JSON.stringify(text)), "]"]);
  expect(dataOf(res).map((each) => each === text)).toEqual([true, true]);
  expect(res.length).toBe(res.body.length);
});
