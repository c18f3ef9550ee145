import { loadCachedDirectory } from "@/database/companies";
import { countUnfinishedInquiries } from "@/database/inquiries";
import { SAMPLE_COMPANIES } from "@/dev/fakes/sample-companies";
import { createSentInquiry, createTestDraft, getTestInquiry } from "@/dev/testing/test-inquiries";
import { createTestServices } from "@/dev/testing/test-services";
import { refreshDirectory } from "@/services/trades/refresh-directory";
import { applyServerStatus, refreshOpenInquiries } from "@/services/trades/refresh-inquiries";

let services, backend;

const listCachedNames = (category) =>
  loadCachedDirectory(services.database, category).companies.map(({ name }) => name);

beforeEach(async () => {
  services = await createTestServices();
  backend = services.httpClient.backend;
});

describe("refreshDirectory", () => {
  test("a company that left the directory leaves the cache", async () => {
    await refreshDirectory(services, "plumbing");
    backend.companies = [SAMPLE_COMPANIES.isarquell];

    await refreshDirectory(services, "plumbing");

    expect(listCachedNames("plumbing")).toEqual(["Isarquell Sanitär"]);
  });

  test("a company that the server refuses leaves the cache", async () => {
    await refreshDirectory(services, "plumbing");
    backend.companies = [SAMPLE_COMPANIES.isarquell];

    await createSentInquiry(services, { companyId: SAMPLE_COMPANIES.funke.id });

    expect(listCachedNames("plumbing")).toEqual(["Isarquell Sanitär"]);
  });

  test.each([
    ["offline", "offline"],
    ["serverError", "unreachable"],
    ["captivePortal", "unreachable"],
  ])("network=%s keeps the cache", async (network, expectedOutcome) => {
    await refreshDirectory(services, "plumbing");
    services.simulation.setState({ network });

    expect(await refreshDirectory(services, "plumbing")).toBe(expectedOutcome);
    expect(listCachedNames("plumbing")).toEqual(["Funke Haustechnik", "Isarquell Sanitär"]);
  });

  test("an empty category differs from one that was never fetched", async () => {
    await refreshDirectory(services, "glazing");

    expect(loadCachedDirectory(services.database, "glazing").fetchedAt).not.toBeNull();
    expect(loadCachedDirectory(services.database, "roofing").fetchedAt).toBeNull();
  });

  test("a company is known offline under all its trades", async () => {
    await refreshDirectory(services, "electrical");

    expect(listCachedNames("plumbing")).toEqual(["Funke Haustechnik"]);
  });

  test("a trade that the app does not know is ignored", async () => {
    backend.companies = [{ ...SAMPLE_COMPANIES.voltwerk, trades: ["electrical", "solar"] }];

    await refreshDirectory(services, "electrical");

    expect(loadCachedDirectory(services.database, "electrical").companies[0].trades).toEqual([
      "electrical",
    ]);
  });
});

describe("refreshOpenInquiries", () => {
  test("it stores the appointment and the company's message", async () => {
    const id = await createSentInquiry(services);
    const answer = { appointment: "2027-01-19T08:30", companyMessage: "Close the main valve." };
    backend.advanceStatus(backend.inquiries[0], "accepted");
    backend.advanceStatus(backend.inquiries[0], "scheduled", answer);

    await refreshOpenInquiries(services);

    expect(getTestInquiry(services, id)).toMatchObject({ status: "scheduled", ...answer });
  });

  test("a 404 keeps the stored history", async () => {
    const inquiry = getTestInquiry(services, await createSentInquiry(services));
    backend.inquiries = [];

    await refreshOpenInquiries(services);

    expect(getTestInquiry(services, inquiry.id)).toEqual({ ...inquiry, isMissingOnServer: true });
  });

  test("an inquiry that the server has deleted no longer counts as open", async () => {
    await createSentInquiry(services);
    backend.inquiries = [];

    await refreshOpenInquiries(services);

    expect(countUnfinishedInquiries(services.database)).toEqual({});
  });

  test("an overtaken response does not move the status back", async () => {
    const id = await createSentInquiry(services);
    const earlierState = structuredClone(backend.inquiries[0].state);
    backend.advanceStatus(backend.inquiries[0], "accepted");
    await refreshOpenInquiries(services);

    applyServerStatus(services.database, id, earlierState);

    expect(getTestInquiry(services, id).status).toBe("accepted");
  });

  test("an unchanged status writes nothing", async () => {
    await createSentInquiry(services);
    const onWrite = jest.fn();
    services.connection.subscribe(onWrite);

    await refreshOpenInquiries(services);

    expect(onWrite).not.toHaveBeenCalled();
  });

  test("drafts and closed inquiries cause no request", async () => {
    createTestDraft(services);
    await createSentInquiry(services, { tradeCategory: "glazing" });
    services.httpClient.requestLog.length = 0;

    await refreshOpenInquiries(services);

    expect(services.httpClient.requestLog).toEqual([]);
  });

  test("it stops after the first batch if the server is down", async () => {
    for (let index = 0; index < 9; index++) await createSentInquiry(services);
    services.simulation.setState({ network: "serverError" });
    services.httpClient.requestLog.length = 0;

    expect(await refreshOpenInquiries(services)).toBe("unreachable");
    expect(services.httpClient.requestLog).toHaveLength(4);
  });
});
