import type { components, operations } from "@/services/trades/api-schema.generated";

type Schemas = components["schemas"];

export type CompanyResponse = Schemas["CompanyResponse"];
export type CrashReportRequest = Schemas["CrashReportRequest"];
export type ErrorResponse = Schemas["ErrorResponse"];
export type InquiryCreatedResponse = Schemas["InquiryCreatedResponse"];
export type InquiryRequest = Schemas["InquiryRequest"];
export type InquiryStatusResponse = Schemas["InquiryStatusResponse"];
export type PhotoUploadResponse = Schemas["PhotoUploadResponse"];
export type DeviceHeaders = operations["create_inquiry"]["parameters"]["header"];
