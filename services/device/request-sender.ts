import axios from "axios";
import { REQUEST_TIMEOUT_MS } from "@/config/server";
import type { HttpClient } from "@/services/device/http-client";

/** Creates the app's one axios instance. */
export function createRequestSender(serverUrl: string | null): HttpClient["sendRequest"] {
  const instance = axios.create({
    baseURL: serverUrl ?? undefined,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: "text",
    validateStatus: () => true,
  });
  return async ({ method, path, headers, body }) => {
    const response = await instance.request<string>({ method, url: path, headers, data: body });
    return {
      status: response.status,
      text: response.data,
      retryAfter: response.headers["retry-after"],
    };
  };
}
