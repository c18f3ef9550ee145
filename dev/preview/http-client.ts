import type { FakeEnvironment } from "@/dev/fakes/environment";
import { createDevHttpClient, getDevServerUrl } from "@/dev/network/dev-server";
import type { HttpClient, HttpResponse, PhotoUpload } from "@/services/device/http-client";
import { createRequestSender } from "@/services/device/request-sender";

/** Reaches the real dev server. Uploads use the browser's FormData. */
export function createPreviewHttpClient({ fileStore, simulation }: FakeEnvironment): HttpClient {
  const sendRequest = createRequestSender(getDevServerUrl(window.location.hostname));

  async function uploadPhoto({ path, headers, photoKey, uri }: PhotoUpload): Promise<HttpResponse> {
    const content = new Uint8Array(await fileStore.readBytes(uri));
    const body = new FormData();
    body.append("photoKey", photoKey);
    body.append("file", new File([content], "photo.jpg", { type: "image/jpeg" }));
    return sendRequest({ method: "POST", path, headers, body });
  }

  return createDevHttpClient({ isConfigured: true, sendRequest, uploadPhoto }, simulation);
}
