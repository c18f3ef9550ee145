import { Readable } from "node:stream";
import { PRINT_ENDPOINT_PATH } from "@/dev/pdf/print-endpoint";
import { printHtml } from "@/dev/pdf/print-html";
import { addPrintEndpoint } from "@/dev/pdf/print-middleware";

jest.mock("./print-html", () => ({ printHtml: jest.fn(async (html) => `PDF of ${html}`) }));

const metroMiddleware = jest.fn();

beforeEach(() => jest.clearAllMocks());

/** Calls the middleware with a request of the local preview, modified by changes. */
async function callMiddleware(changes = {}) {
  const request = Object.assign(Readable.from(["<p>Report</p>"]), {
    method: "POST",
    url: PRINT_ENDPOINT_PATH,
    socket: { remoteAddress: "127.0.0.1" },
    headers: { "sec-fetch-site": "same-origin" },
    ...changes,
  });
  let result;
  const response = { writeHead: (status) => ({ end: (body) => (result = { status, body }) }) };
  await addPrintEndpoint(metroMiddleware)(request, response);
  return result;
}

test("the local preview gets the PDF of its HTML", async () => {
  expect(await callMiddleware()).toEqual({ status: 200, body: "PDF of <p>Report</p>" });
});

test.each([
  ["a page of another site", { headers: { "sec-fetch-site": "cross-site" } }],
  ["a page on another local port", { headers: { "sec-fetch-site": "same-site" } }],
  ["a client without Sec-Fetch-Site", { headers: {} }],
  ["another host", { socket: { remoteAddress: "192.0.2.7" } }],
])("%s is refused", async (_, changes) => {
  expect(await callMiddleware(changes)).toMatchObject({ status: 403 });
  expect(printHtml).not.toHaveBeenCalled();
});

test("a print failure is answered with its message", async () => {
  printHtml.mockRejectedValueOnce(new Error("Chromium not found"));

  expect(await callMiddleware()).toEqual({ status: 500, body: "Error: Chromium not found" });
});

test("another path is passed to Metro", async () => {
  await callMiddleware({ url: "/symbolicate" });

  expect(metroMiddleware).toHaveBeenCalledTimes(1);
});
