import { SERVER_URL } from "@/config/server";
import { DEMO_INQUIRY_STATUSES } from "@/dev/demo/inquiry-statuses";
import type { Simulation } from "@/dev/fakes/environment";
import { createJsonResponse } from "@/dev/fakes/http-responses";
import { injectNetworkFaults } from "@/dev/network/network-faults";
import type { HttpClient } from "@/services/device/http-client";

const DEV_SERVER_PORT = 8000;

/** The dev server runs beside Metro, unless EXPO_PUBLIC_SERVER_URL names another one. */
export function getDevServerUrl(metroHostname: string): string {
  return SERVER_URL ?? `http://${metroHostname}:${DEV_SERVER_PORT}`;
}

/** Adds the dev menu's faults to serverClient, and answers for the demo inquiries, which no server has. */
export function createDevHttpClient(serverClient: HttpClient, simulation: Simulation): HttpClient {
  const demoAwareClient: HttpClient = {
    ...serverClient,
    async sendRequest(request) {
      const demoStatus = DEMO_INQUIRY_STATUSES[request.path.replace("/inquiries/", "")];
      return demoStatus ? createJsonResponse(200, demoStatus) : serverClient.sendRequest(request);
    },
  };
  return injectNetworkFaults(demoAwareClient, simulation);
}
