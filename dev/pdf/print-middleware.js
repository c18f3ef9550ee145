const { text: readText } = require("node:stream/consumers");

const { PRINT_ENDPOINT_PATH } = require("./print-endpoint");
const { printHtml } = require("./print-html");

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];

/** Metro listens on every interface, and a web page of another origin could post to it. */
function isLocalPreviewRequest(request) {
  return (
    LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress) &&
    request.headers["sec-fetch-site"] === "same-origin"
  );
}

async function handlePrintRequest(request, response) {
  if (!isLocalPreviewRequest(request)) {
    response.writeHead(403).end("Only same-origin requests from a loopback address are printed.");
    return;
  }
  try {
    const pdf = await printHtml(await readText(request));
    response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
  } catch (error) {
    response.writeHead(500, { "Content-Type": "text/plain" }).end(String(error));
  }
}

/** Wraps Metro's middleware with an endpoint that answers posted HTML with its PDF. */
function addPrintEndpoint(metroMiddleware) {
  return (request, response, next) =>
    request.method === "POST" && request.url === PRINT_ENDPOINT_PATH
      ? handlePrintRequest(request, response)
      : metroMiddleware(request, response, next);
}

module.exports = { addPrintEndpoint };
