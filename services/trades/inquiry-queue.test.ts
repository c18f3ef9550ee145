import { createId } from "@/database/ids";
import { resetQueuedInquiries } from "@/database/inquiry-queue";
import { createErrorResponse } from "@/dev/fakes/http-responses";
import {
  createQueuedInquiry,
  createSentInquiry,
  createTestDraft,
  getTestInquiry,
} from "@/dev/testing/test-inquiries";
import { createTestServices } from "@/dev/testing/test-services";
import { deleteBuilding } from "@/services/buildings/buildings";
import { deleteAllData } from "@/services/storage/delete-all-data";
import { getFileUri } from "@/services/storage/stored-files";
import { sendDraft } from "@/services/trades/inquiries";
import { getInquiryQueue } from "@/services/trades/inquiry-queue";

let services, queue, httpClient, backend;
const onError = jest.fn();

const getInquiry = (id) => getTestInquiry(services, id);
const listUploadStates = (id) => getInquiry(id).photos.map((photo) => photo.uploadState);
const setNetwork = (network) => services.simulation.setState({ network });
const countSubmissions = () =>
  httpClient.requestLog.filter((entry) => entry === "POST /inquiries").length;

beforeEach(async () => {
  services = await createTestServices();
  queue = getInquiryQueue(services);
  httpClient = services.httpClient;
  backend = httpClient.backend;
  onError.mockClear();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("sending", () => {
  test("the server gets the reviewed fields and nothing else", async () => {
    const id = await createSentInquiry(services, { floorLabel: "Basement", photoCount: 2 });

    expect(backend.inquiries[0].request).toEqual({
      id,
      tradeCategory: "plumbing",
      companyId: null,
      description: "A pipe has burst in the cellar.",
      urgency: "urgent",
      preferredDates: [],
      siteAddress: "Seeweg 4",
      postalCode: "82319",
      floorLabel: "Basement",
      contactName: "Marlene Vogt",
      contactPhone: "089 99998 200",
      photoCount: 2,
    });
  });

  test("a sent inquiry names the company that the server picked", async () => {
    const id = await createSentInquiry(services);

    expect(getInquiry(id)).toMatchObject({
      status: "sent",
      remoteId: backend.inquiries[0].remoteId,
      companyName: "Funke Haustechnik",
    });
  });

  test("a double tap makes one request", async () => {
    const id = createTestDraft(services);

    sendDraft(services, id);
    sendDraft(services, id);
    await queue.flush();

    expect(countSubmissions()).toBe(1);
  });

  test("an inquiry queued during a pass is sent too", async () => {
    sendDraft(services, createTestDraft(services));
    sendDraft(services, createTestDraft(services));
    await jest.advanceTimersByTimeAsync(0);

    expect(backend.inquiries).toHaveLength(2);
  });

  test("offline, the inquiry stays queued without an attempt", async () => {
    setNetwork("offline");

    const id = await createSentInquiry(services);

    expect(getInquiry(id)).toMatchObject({ status: "queued", hasUnconfirmedAttempt: false });
  });

  test("a build without a server URL makes no request", async () => {
    httpClient.isConfigured = false;

    await createSentInquiry(services);

    expect(httpClient.requestLog).toEqual([]);
  });

  test.each(["slow", "serverError", "captivePortal"])(
    "network=%s leaves the inquiry queued and unconfirmed",
    async (network) => {
      setNetwork(network);
      const id = createQueuedInquiry(services);

      void queue.flush();
      await jest.advanceTimersByTimeAsync(10_000);

      expect(getInquiry(id)).toMatchObject({ status: "queued", hasUnconfirmedAttempt: true });
    },
  );

  test("a proxy's 403 page is not a rejection", async () => {
    jest
      .spyOn(httpClient, "sendRequest")
      .mockResolvedValue({ status: 403, text: "<h1>Blocked</h1>" });

    expect(getInquiry(await createSentInquiry(services)).status).toBe("queued");
  });

  test("no request starts if the attempt cannot be recorded", async () => {
    createQueuedInquiry(services);
    services.simulation.setState({ isStorageFull: true });

    await queue.flush();

    expect(httpClient.requestLog).toEqual([]);
  });

  test("a failing inquiry does not block the next one", async () => {
    createQueuedInquiry(services, { createdAt: "2026-01-01T00:00:00.000Z" });
    jest.spyOn(backend, "serveRequest").mockReturnValueOnce(createErrorResponse("internal_error"));

    expect(getInquiry(await createSentInquiry(services)).status).toBe("sent");
  });

  test("a validation error returns the inquiry to draft, at the step of its field", async () => {
    const id = await createSentInquiry(services, { companyId: createId() });

    expect(getInquiry(id)).toMatchObject({
      status: "draft",
      draftStep: "contact",
      hasUnconfirmedAttempt: false,
      rejectionReasons: [{ field: "companyId", code: "company_unavailable" }],
    });
  });
});

describe("retrying", () => {
  test("start-up sends what is queued", async () => {
    const id = createQueuedInquiry(services);

    queue.start(onError);
    await jest.advanceTimersByTimeAsync(0);

    expect(getInquiry(id).status).toBe("sent");
  });

  test("a reconnect sends without waiting for the back-off", async () => {
    setNetwork("offline");
    const id = createQueuedInquiry(services);
    queue.start(onError);
    await jest.advanceTimersByTimeAsync(3_600_000);

    setNetwork("online");
    await jest.advanceTimersByTimeAsync(0);

    expect(getInquiry(id).status).toBe("sent");
  });

  test("the delay between attempts doubles", async () => {
    jest.spyOn(Math, "random").mockReturnValue(0);
    const attemptTimes = [];
    jest.spyOn(backend, "serveRequest").mockImplementation(() => {
      attemptTimes.push(Date.now());
      return createErrorResponse("unavailable");
    });
    createQueuedInquiry(services);

    queue.start(onError);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 2000, 6000, 14_000]);
  });

  test("a stopped queue does not retry", async () => {
    setNetwork("serverError");
    createQueuedInquiry(services);

    const stopQueue = queue.start(onError);
    stopQueue();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(countSubmissions()).toBe(1);
  });

  test("a full disk is reported once", async () => {
    createQueuedInquiry(services);
    services.simulation.setState({ isStorageFull: true });

    queue.start(onError);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  describe("after a 429 with Retry-After: 60", () => {
    let id;

    beforeEach(async () => {
      jest
        .spyOn(backend, "serveRequest")
        .mockReturnValueOnce({ ...createErrorResponse("rate_limited"), retryAfter: "60" });
      id = createQueuedInquiry(services);
      queue.start(onError);
      await jest.advanceTimersByTimeAsync(59_000);
    });

    test("the inquiry counts as not sent", () => {
      expect(getInquiry(id)).toMatchObject({ status: "queued", hasUnconfirmedAttempt: false });
    });

    test("even a flush waits", async () => {
      await queue.flush();

      expect(countSubmissions()).toBe(1);
    });

    test("the inquiry is sent afterward", async () => {
      await jest.advanceTimersByTimeAsync(6000);

      expect(getInquiry(id).status).toBe("sent");
    });
  });
});

describe("photos", () => {
  test("a retry uploads only the photos that have not arrived", async () => {
    const { serveUpload } = backend;
    const uploadSpy = jest
      .spyOn(backend, "serveUpload")
      .mockImplementationOnce(serveUpload)
      .mockReturnValueOnce(createErrorResponse("unavailable"));
    const id = await createSentInquiry(services, { photoCount: 2 });
    uploadSpy.mockClear();

    await queue.flush();

    expect(uploadSpy.mock.calls.map(([upload]) => upload.photoKey)).toEqual([
      getInquiry(id).photos[1].id,
    ]);
  });

  test("a new inquiry goes before the pending photos of an older one", async () => {
    jest.spyOn(backend, "serveUpload").mockReturnValue(createErrorResponse("unavailable"));
    await createSentInquiry(services, { photoCount: 1, createdAt: "2026-01-01T00:00:00.000Z" });
    httpClient.requestLog.length = 0;

    await createSentInquiry(services);

    expect(httpClient.requestLog[0]).toBe("POST /inquiries");
  });

  test("a rejected photo never returns a sent inquiry to draft", async () => {
    jest
      .spyOn(backend, "serveUpload")
      .mockReturnValueOnce(createErrorResponse("validation_failed"));

    const id = await createSentInquiry(services, { photoCount: 2 });

    expect(getInquiry(id).status).toBe("sent");
    expect(listUploadStates(id)).toEqual(["failed", "uploaded"]);
  });

  test("a photo without a file is marked as failed", async () => {
    const id = createQueuedInquiry(services, { photoCount: 2 });
    services.fileStore.remove(getFileUri(services, getInquiry(id).photos[0].path));

    await queue.flush();

    expect(listUploadStates(id)).toEqual(["failed", "uploaded"]);
  });
});

describe("deleting and restoring", () => {
  test("deleting the building during the first upload stops the others", async () => {
    const { buildingId } = getInquiry(createQueuedInquiry(services, { photoCount: 3 }));
    const { serveUpload } = backend;
    jest.spyOn(backend, "serveUpload").mockImplementationOnce((upload) => {
      const response = serveUpload(upload);
      deleteBuilding(services, buildingId);
      return response;
    });

    await queue.flush();

    expect(backend.serveUpload).toHaveBeenCalledTimes(1);
  });

  test("deleting all data does not resend under the new device id", async () => {
    setNetwork("slow");
    createQueuedInquiry(services);
    void queue.flush();
    await jest.advanceTimersByTimeAsync(10_000);
    setNetwork("online");

    await Promise.all([queue.flush(), deleteAllData(services)]);

    expect(backend.inquiries).toHaveLength(1);
  });

  test("a restore turns only queued inquiries into drafts", async () => {
    const sentId = await createSentInquiry(services);
    const queuedId = createQueuedInquiry(services);

    resetQueuedInquiries(services.database);

    expect([getInquiry(sentId).status, getInquiry(queuedId).status]).toEqual(["sent", "draft"]);
  });
});
