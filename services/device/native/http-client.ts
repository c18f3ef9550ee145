import ReactNativeBlobUtil from "react-native-blob-util";
import { SERVER_URL, UPLOAD_TIMEOUT_MS } from "@/config/server";
import { toFilePath } from "@/services/device/file-store";
import type { HttpClient, HttpResponse, PhotoUpload } from "@/services/device/http-client";
import { createRequestSender } from "@/services/device/request-sender";

export function createNativeHttpClient(serverUrl: string | null = SERVER_URL): HttpClient {
  async function uploadPhoto({ path, headers, photoKey, uri }: PhotoUpload): Promise<HttpResponse> {
    const task = ReactNativeBlobUtil.fetch(
      "POST",
      `${serverUrl}${path}`,
      { ...headers, "Content-Type": "multipart/form-data" },
      [
        { name: "photoKey", data: photoKey },
        {
          name: "file",
          filename: "photo.jpg",
          type: "image/jpeg",
          data: ReactNativeBlobUtil.wrap(toFilePath(uri)),
        },
      ],
    );
    // The library's own timeout only limits idle time.
    const timer = setTimeout(() => task.cancel(), UPLOAD_TIMEOUT_MS);
    try {
      const response = await task;
      const { status, headers: responseHeaders } = response.info();
      return {
        status,
        text: await response.text(),
        retryAfter: responseHeaders["Retry-After"] ?? responseHeaders["retry-after"],
      };
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    isConfigured: serverUrl !== null,
    sendRequest: createRequestSender(serverUrl),
    uploadPhoto,
  };
}
