import { createFakeBackend, type FakeBackend } from "@/dev/fakes/backend";
import type { FakeEnvironment } from "@/dev/fakes/environment";
import { injectNetworkFaults } from "@/dev/network/network-faults";
import type { HttpClient } from "@/services/device/http-client";

export interface FakeHttpClient extends HttpClient {
  backend: FakeBackend;
  /** Every attempted request, failed ones included, as "METHOD path". */
  requestLog: string[];
}

export function createFakeHttpClient({ fileStore, simulation }: FakeEnvironment): FakeHttpClient {
  const backend = createFakeBackend(fileStore);
  const requestLog: string[] = [];
  const network = injectNetworkFaults(
    {
      isConfigured: true,
      sendRequest: async (request) => backend.serveRequest(request),
      uploadPhoto: async (upload) => backend.serveUpload(upload),
    },
    simulation,
  );
  return {
    backend,
    requestLog,
    isConfigured: true,
    sendRequest(request) {
      requestLog.push(`${request.method} ${request.path}`);
      return network.sendRequest(request);
    },
    uploadPhoto(upload) {
      requestLog.push(`POST ${upload.path}`);
      return network.uploadPhoto(upload);
    },
  };
}
