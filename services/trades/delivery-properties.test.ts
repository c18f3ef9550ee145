import fc from "fast-check";
import { CAPTIVE_PORTAL_RESPONSE, createErrorResponse } from "@/dev/fakes/http-responses";
import { createTestDraft, getTestInquiry } from "@/dev/testing/test-inquiries";
import { createTestServices } from "@/dev/testing/test-services";
import { openServices } from "@/services/services";
import { sendDraft } from "@/services/trades/inquiries";
import { getInquiryQueue } from "@/services/trades/inquiry-queue";

const FAILURES = {
  connectionLost: () => Promise.reject(new Error("The connection was lost.")),
  serverError: () => createErrorResponse("internal_error"),
  captivePortal: () => CAPTIVE_PORTAL_RESPONSE,
  /** The process ends, so the code that waits for the response never continues. */
  termination: () => new Promise(() => undefined),
};

const faultArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant({ kind: "none" }) },
  { weight: 1, arbitrary: fc.constantFrom({ kind: "rateLimit" }, { kind: "diskFull" }) },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constantFrom(...Object.keys(FAILURES)),
      isProcessed: fc.boolean(),
    }),
  },
);

const waitUntilIdle = () => new Promise((resolve) => setImmediate(resolve));

/** Makes each request of services consume the first of faults. */
function injectFaults({ httpClient, simulation }, faults, onTermination) {
  for (const methodName of ["sendRequest", "uploadPhoto"]) {
    const forwardRequest = httpClient[methodName];
    httpClient[methodName] = async (request) => {
      const { kind, isProcessed } = faults.shift() ?? { kind: "none" };
      if (kind === "rateLimit") return createErrorResponse("rate_limited");
      if (kind === "diskFull") simulation.setState({ isStorageFull: true });
      if (kind === "none" || kind === "diskFull") return forwardRequest(request);

      if (isProcessed) await forwardRequest(request);
      if (kind === "termination") onTermination();
      return FAILURES[kind]();
    };
  }
}

/** Sends one inquiry through faults, and calls inspectState after each pass of the queue. */
async function runDelivery(photoCount, faults, inspectState) {
  let services = await createTestServices();
  const { backend } = services.httpClient;
  let isTerminated = false;
  injectFaults(services, [...faults], () => (isTerminated = true));
  const inquiryId = createTestDraft(services, { photoCount });

  sendDraft(services, inquiryId);
  sendDraft(services, inquiryId);
  await waitUntilIdle();
  for (let passIndex = 0; passIndex < faults.length; passIndex++) {
    services.simulation.setState({ isStorageFull: false });
    if (isTerminated) {
      isTerminated = false;
      services.connection.close();
      services = await openServices(services);
    }
    inspectState?.(getTestInquiry(services, inquiryId), backend);
    void getInquiryQueue(services).flush();
    await waitUntilIdle();
  }

  const inquiry = getTestInquiry(services, inquiryId);
  services.connection.close();
  return { inquiry, backend };
}

function assertProperty(predicate) {
  const faultsArbitrary = fc.array(faultArbitrary, { maxLength: 16, size: "max" });
  return fc.assert(fc.asyncProperty(fc.integer({ min: 0, max: 5 }), faultsArbitrary, predicate), {
    seed: 7,
    numRuns: 40,
  });
}

test("after any failures and restarts, the server has one inquiry with all its photos", () =>
  assertProperty(async (photoCount, faults) => {
    const { inquiry, backend } = await runDelivery(photoCount, faults);

    expect(backend.inquiries.map(({ remoteId }) => remoteId)).toEqual([inquiry.remoteId]);
    const receivedPhotos = [...backend.inquiries[0].photos.values()].map((bytes) =>
      new TextDecoder().decode(bytes),
    );
    expect(receivedPhotos).toEqual(
      Array.from({ length: photoCount }, (_, index) => `photo ${index}`),
    );
    expect(inquiry.photos.filter(({ uploadState }) => uploadState !== "uploaded")).toEqual([]);
  }));

test("an inquiry that the server has never counts as not sent", () =>
  assertProperty(async (photoCount, faults) => {
    await runDelivery(photoCount, faults, (inquiry, backend) => {
      const isShownAsNotSent = !inquiry.remoteId && !inquiry.hasUnconfirmedAttempt;
      expect(isShownAsNotSent && backend.inquiries.length > 0).toBe(false);
    });
  }));
