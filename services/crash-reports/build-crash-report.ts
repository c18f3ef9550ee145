import type { DeviceInfo } from "@/services/device/device-info";
import type { CrashReportRequest } from "@/services/trades/api-types";

const MAX_FRAME_COUNT = 50;
const MAX_FRAME_LENGTH = 500;
const ERROR_TYPE_PATTERN = /^[A-Za-z]{0,80}(Error|Exception)$/;
/** The frames of Hermes and V8: "at name (location:line:column)", or the location alone. */
const FRAME_PATTERN = /^ {4}at (?:([^(]+) \()?(.+):(\d+:\d+)\)?$/;

function getErrorType(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  return ERROR_TYPE_PATTERN.test(error.name) ? error.name : "Error";
}

function listStackFrames(error: unknown): string[] {
  if (!(error instanceof Error) || !error.stack) return [];
  // The stack starts with the message, which can quote the user's text in lines that resemble frames.
  const stackLines = error.stack.replace(`: ${error.message}`, "").split("\n");
  return stackLines
    .flatMap((line) => {
      const match = FRAME_PATTERN.exec(line);
      if (!match) return [];
      const [, functionName = "anonymous", location, position] = match;
      // The bundle's directory identifies the installation.
      const fileName = location
        .split(/\/*[?&]/)[0]
        .split("/")
        .pop();
      return `${functionName} (${fileName}:${position})`.slice(0, MAX_FRAME_LENGTH);
    })
    .slice(0, MAX_FRAME_COUNT);
}

/** Describes error without its message, which can contain the user's content. */
export function buildCrashReport(
  error: unknown,
  { appVersion, systemName, systemVersion }: DeviceInfo,
): CrashReportRequest {
  return {
    errorType: getErrorType(error),
    stackFrames: listStackFrames(error),
    appVersion,
    systemVersion: `${systemName} ${systemVersion}`,
  };
}
