import { z } from "zod";
import openApiDocument from "@/server/openapi.json";
import type { ErrorResponse } from "@/services/trades/api-types";

// Zod resolves references only under $defs.
const definitions = JSON.parse(
  JSON.stringify(openApiDocument.components.schemas).replaceAll("/components/schemas/", "/$defs/"),
);

/** Returns the violations of the server's OpenAPI schema schemaName in body. */
export function listFieldErrors(
  schemaName: "InquiryRequest" | "CrashReportRequest",
  body: unknown,
): ErrorResponse["fieldErrors"] {
  const schema = z.fromJSONSchema({ ...definitions[schemaName], $defs: definitions });
  const issues = schema.safeParse(body).error?.issues ?? [];
  return issues.map(({ path, code, message }) => ({ field: String(path[0]), code, message }));
}
