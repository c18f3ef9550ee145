import { createId } from "@/database/ids";
import { buildCrashReport } from "@/services/crash-reports/build-crash-report";
import type { DeviceServices } from "@/services/device/device-services";
import { discardFile, joinUri, type FileStore } from "@/services/device/file-store";
import type { Services } from "@/services/services";
import { loadSettings } from "@/services/settings/settings";
import { isOnline } from "@/services/trades/connectivity";
import { postCrashReport } from "@/services/trades/endpoints";

/** Needs no database, which may be the cause of the crash. */
type CrashServices = DeviceServices & Pick<Services, "settings">;

const MAX_PENDING_REPORT_COUNT = 10;
const urisInFlight = new Set<string>();

/** A failure of the reporter is dropped: as an unhandled rejection it would be reported in a loop. */
function ignoreFailure(): void {}

function getReportDirectory(fileStore: FileStore): string {
  return joinUri(fileStore.cacheDirectory, "crash-reports");
}

function listPendingReportUris(fileStore: FileStore): string[] {
  const directory = getReportDirectory(fileStore);
  return fileStore.listFiles(directory).map(({ path }) => joinUri(directory, path));
}

async function sendReport(
  { fileStore, httpClient, settings }: CrashServices,
  uri: string,
): Promise<void> {
  urisInFlight.add(uri);
  try {
    const report = JSON.parse(await fileStore.readText(uri));
    if (!settings.getState().crashReports) return;
    const { outcome } = await postCrashReport(httpClient, report);
    if (outcome === "success" || outcome === "rejected") fileStore.remove(uri);
  } catch {
    // The crash or a full disk truncated the file.
    fileStore.remove(uri);
  } finally {
    urisInFlight.delete(uri);
  }
}

async function sendPendingReports(services: CrashServices): Promise<void> {
  if (!(await isOnline(services))) return;
  const uris = listPendingReportUris(services.fileStore).filter((uri) => !urisInFlight.has(uri));
  await Promise.all(uris.map((uri) => sendReport(services, uri)));
}

/** Writes the report synchronously, so that the next start sends it if the error ends the app. */
async function reportCrash(services: CrashServices, error: unknown): Promise<void> {
  const { deviceInfo, fileStore, settings } = services;
  if (!settings.getState().crashReports) return;
  if (listPendingReportUris(fileStore).length >= MAX_PENDING_REPORT_COUNT) return;
  const uri = joinUri(getReportDirectory(fileStore), `${createId()}.json`);
  fileStore.write(uri, JSON.stringify(buildCrashReport(error, deviceInfo)));
  await sendPendingReports(services);
}

/** For the root error boundary, which renders without the opened services. */
export function reportRenderError(device: DeviceServices, error: unknown): Promise<void> {
  return loadSettings(device)
    .then((settings) => reportCrash({ ...device, settings }, error))
    .catch(ignoreFailure);
}

/** Sends the pending reports, and reports new errors until the returned function is called. */
export function startCrashReporting(services: CrashServices): () => void {
  const sendInBackground = (): void => void sendPendingReports(services).catch(ignoreFailure);
  const unsubscribeFromErrors = services.errorMonitor.subscribe(
    (error) => void reportCrash(services, error).catch(ignoreFailure),
  );
  const unsubscribeFromNetwork = services.networkMonitor.subscribeToReconnect(sendInBackground);
  sendInBackground();
  return () => {
    unsubscribeFromErrors();
    unsubscribeFromNetwork();
  };
}

/** Called while the setting is off, so that a later opt-in sends nothing from before it. */
export function discardPendingReports(fileStore: FileStore): void {
  discardFile(fileStore, getReportDirectory(fileStore));
}
