export interface HttpRequest {
  method: "GET" | "POST";
  /** Relative to the server's origin, with its query string. */
  path: string;
  headers?: Record<string, string>;
  body?: object;
}

/** A multipart POST with the parts `photoKey` and `file`. */
export interface PhotoUpload {
  path: string;
  headers: Record<string, string>;
  photoKey: string;
  /** URI of an existing JPEG file. */
  uri: string;
}

export interface HttpResponse {
  status: number;
  text: string;
  /** The value of the Retry-After header. */
  retryAfter?: string;
}

/** Reaches the trade server. A call resolves for every status, and rejects without a response. */
export interface HttpClient {
  /** False in a build without a server URL. */
  isConfigured: boolean;
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  uploadPhoto(upload: PhotoUpload): Promise<HttpResponse>;
}
