import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { createRequestSender } from "@/services/device/request-sender";

let server;

async function startServer(requestListener) {
  server = createServer(requestListener).listen(0, "127.0.0.1");
  await once(server, "listening");
  return createRequestSender(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test("the body is sent as JSON, with the headers", async () => {
  const sendRequest = await startServer(async (request, response) => {
    response.end(`${request.url} ${request.headers["x-device-id"]} ${await text(request)}`);
  });

  const response = await sendRequest({
    method: "POST",
    path: "/inquiries",
    headers: { "X-Device-Id": "device" },
    body: { siteAddress: "Straße" },
  });

  expect(response.text).toBe('/inquiries device {"siteAddress":"Straße"}');
});

test("an error status resolves, with the unparsed body and Retry-After", async () => {
  const sendRequest = await startServer((_request, response) => {
    response.writeHead(429, { "Content-Type": "application/json", "Retry-After": "30" }).end("{}");
  });

  expect(await sendRequest({ method: "GET", path: "/" })).toEqual({
    status: 429,
    text: "{}",
    retryAfter: "30",
  });
});

test("a dropped connection rejects", async () => {
  const sendRequest = await startServer((request) => request.socket.destroy());

  await expect(sendRequest({ method: "GET", path: "/" })).rejects.toThrow("socket hang up");
});
