import type { HttpResponse } from "@/services/device/http-client";
import type { ErrorResponse } from "@/services/trades/api-types";

const STATUS_BY_ERROR_CODE: Record<ErrorResponse["code"], number> = {
  bad_request: 400,
  not_found: 404,
  method_not_allowed: 405,
  conflict: 409,
  content_too_large: 413,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export const CAPTIVE_PORTAL_RESPONSE: HttpResponse = {
  status: 200,
  text: "<!doctype html><title>Hotel Wi-Fi</title><h1>Sign in to continue</h1>",
};

export function createJsonResponse<Body>(status: number, body: Body): HttpResponse {
  return { status, text: JSON.stringify(body) };
}

export function createErrorResponse(
  code: ErrorResponse["code"],
  fieldErrors: ErrorResponse["fieldErrors"] = [],
): HttpResponse {
  return createJsonResponse<ErrorResponse>(STATUS_BY_ERROR_CODE[code], {
    code,
    message: `Request failed with code=${code}.`,
    fieldErrors,
  });
}
