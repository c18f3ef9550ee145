import { REQUEST_TIMEOUT_MS } from "@/config/server";
import type { Simulation } from "@/dev/fakes/environment";
import { CAPTIVE_PORTAL_RESPONSE, createErrorResponse } from "@/dev/fakes/http-responses";
import type { HttpClient, HttpResponse } from "@/services/device/http-client";

/** Wraps httpClient, so that simulation.network decides what becomes of each request. */
export function injectNetworkFaults(httpClient: HttpClient, simulation: Simulation): HttpClient {
  async function applyCondition(
    forwardRequest: () => Promise<HttpResponse>,
  ): Promise<HttpResponse> {
    switch (simulation.getState().network) {
      case "online":
        return forwardRequest();
      case "offline":
        throw new Error("The request failed with simulated network=offline.");
      case "serverError":
        return createErrorResponse("unavailable");
      case "captivePortal":
        return CAPTIVE_PORTAL_RESPONSE;
      case "slow":
        // The server processes the request, but its response comes too late.
        await forwardRequest();
        await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
        throw new Error("The request timed out with simulated network=slow.");
    }
  }

  return {
    isConfigured: httpClient.isConfigured,
    sendRequest: (request) => applyCondition(() => httpClient.sendRequest(request)),
    uploadPhoto: (upload) => applyCondition(() => httpClient.uploadPhoto(upload)),
  };
}
