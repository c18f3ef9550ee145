import { createErrorResponse } from "@/dev/fakes/http-responses";
import { listCacheFiles } from "@/dev/testing/test-files";
import { createTestServices } from "@/dev/testing/test-services";
import { buildCrashReport } from "@/services/crash-reports/build-crash-report";
import { reportRenderError, startCrashReporting } from "@/services/crash-reports/crash-reports";
import { updateSettings } from "@/services/settings/settings";

let services;

const waitUntilIdle = () => new Promise((resolve) => setImmediate(resolve));
const listReportedTypes = () =>
  services.httpClient.backend.crashReports.map(({ errorType }) => errorType);

beforeEach(async () => {
  services = await createTestServices();
});

describe("buildCrashReport", () => {
  function createError(message, ...frames) {
    return Object.assign(new TypeError(message), {
      stack: [`TypeError: ${message}`, ...frames].join("\n"),
    });
  }

  test("a report has the type, the frames without directories, and the versions", () => {
    const error = createError(
      "undefined is not a function",
      "    at saveRoom (address at /var/containers/Bundle/Application/1F2E/Raumfolio.app/main.jsbundle:1:4711)",
      "    at forEach (native)",
      "    at http://192.168.1.5:8081/index.bundle//&platform=ios&dev=true:120:7",
    );

    expect(buildCrashReport(error, services.deviceInfo)).toEqual({
      errorType: "TypeError",
      stackFrames: ["saveRoom (main.jsbundle:1:4711)", "anonymous (index.bundle:120:7)"],
      appVersion: "1.0.0",
      systemVersion: "ios 18.0",
    });
  });

  test.each([
    ["a message", createError("Failed query, params: Marlene")],
    ["a message line that resembles a frame", createError("Note:\n    at Marlene (home:18:30)")],
    ["a name", Object.assign(new Error("Failed"), { name: "Marlene" })],
    ["a thrown string", "Marlene"],
    ["a thrown object", { name: "Marlene", stack: "    at Marlene (home:18:30)" }],
  ])("the user's text in %s is left out", (_description, error) => {
    expect(JSON.stringify(buildCrashReport(error, services.deviceInfo))).not.toContain("Marlene");
  });
});

test("a render error before the opt-in is never sent", async () => {
  await reportRenderError(services, new RangeError("Before"));

  await updateSettings(services, { crashReports: true });
  startCrashReporting(services);
  await waitUntilIdle();

  expect(services.httpClient.requestLog).toEqual([]);
});

describe("after the opt-in", () => {
  beforeEach(() => updateSettings(services, { crashReports: true }));

  test("simultaneous errors are each sent once", async () => {
    startCrashReporting(services);

    services.errorMonitor.emitError(new TypeError("First"));
    services.errorMonitor.emitError(new RangeError("Second"));
    await waitUntilIdle();

    expect(listReportedTypes()).toEqual(["TypeError", "RangeError"]);
  });

  test("a report carries no device id", async () => {
    const requestSpy = jest.spyOn(services.httpClient, "sendRequest");

    await reportRenderError(services, new Error("Failed"));

    expect(Object.keys(requestSpy.mock.calls[0][0])).toEqual(["method", "path", "body"]);
  });

  test("a report that a captive portal intercepted is sent at the next start", async () => {
    services.simulation.setState({ network: "captivePortal" });
    await reportRenderError(services, new TypeError("Failed"));
    services.simulation.setState({ network: "online" });

    startCrashReporting(services);
    await waitUntilIdle();

    expect(listReportedTypes()).toEqual(["TypeError"]);
  });

  test.each([
    ["validation_failed", 0],
    ["rate_limited", 1],
  ])("code=%s leaves %i pending reports", async (code, expectedCount) => {
    jest.spyOn(services.httpClient, "sendRequest").mockResolvedValue(createErrorResponse(code));

    await reportRenderError(services, new Error("Failed"));

    expect(listCacheFiles(services)).toHaveLength(expectedCount);
  });

  test("opting out stops a report that is about to be sent", async () => {
    startCrashReporting(services);

    services.errorMonitor.emitError(new Error("Failed"));
    await updateSettings(services, { crashReports: false });
    await waitUntilIdle();

    expect(services.httpClient.requestLog).toEqual([]);
  });

  test("at most ten reports wait for a connection", async () => {
    services.simulation.setState({ network: "offline" });
    startCrashReporting(services);
    for (let index = 0; index < 30; index++) services.errorMonitor.emitError(new Error("Failed"));

    services.simulation.setState({ network: "online" });
    await waitUntilIdle();

    expect(listReportedTypes()).toHaveLength(10);
  });

  test("a report truncated by a full disk is dropped", async () => {
    services.simulation.setState({ isStorageFull: true });
    await reportRenderError(services, new TypeError("Truncated"));
    services.simulation.setState({ isStorageFull: false });

    await reportRenderError(services, new RangeError("Complete"));

    expect(listReportedTypes()).toEqual(["RangeError"]);
    expect(listCacheFiles(services)).toEqual([]);
  });
});
