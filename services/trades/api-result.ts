import type { z } from "zod";
import type { HttpResponse } from "@/services/device/http-client";
import type { ErrorResponse } from "@/services/trades/api-types";
import { errorSchema } from "@/services/trades/response-schemas";

export type RetryableFailure =
  /** The server did not process the request. */
  | { outcome: "rateLimited"; retryAfterMs: number }
  /** No response, a 5xx or a foreign response. The server may have processed the request. */
  | { outcome: "unreachable" };

type ApiFailure =
  /** The server refused the request, and would refuse it again. */
  { outcome: "rejected"; error: ErrorResponse } | RetryableFailure;

export type ApiResult<Body> = { outcome: "success"; body: Body } | ApiFailure;

/** The server's limits are hourly. */
const MAX_RETRY_AFTER_SECONDS = 3600;

function parseBody<Body>(schema: z.ZodType<Body>, text: string): Body | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function classifyFailure(response: HttpResponse | null): ApiFailure {
  const isClientError = response && response.status >= 400 && response.status < 500;
  const error = isClientError && parseBody(errorSchema, response.text);
  if (!error) return { outcome: "unreachable" };
  if (error.code !== "rate_limited") return { outcome: "rejected", error };
  const retryAfterSeconds = Math.min(Number(response.retryAfter) || 0, MAX_RETRY_AFTER_SECONDS);
  return { outcome: "rateLimited", retryAfterMs: retryAfterSeconds * 1000 };
}

/** Waits for pendingResponse and classifies it. Never rejects. */
export async function readApiResult<Body>(
  pendingResponse: Promise<HttpResponse>,
  bodySchema: z.ZodType<Body>,
): Promise<ApiResult<Body>> {
  const response = await pendingResponse.catch(() => null);
  const body = response && response.status < 300 ? parseBody(bodySchema, response.text) : null;
  return body ? { outcome: "success", body } : classifyFailure(response);
}

/** Like readApiResult, for a route that answers 204 No Content. */
export async function readEmptyResult(
  pendingResponse: Promise<HttpResponse>,
): Promise<ApiResult<null>> {
  const response = await pendingResponse.catch(() => null);
  return response?.status === 204 ? { outcome: "success", body: null } : classifyFailure(response);
}
