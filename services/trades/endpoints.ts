import type { TradeCategory } from "@/domain/trades/companies";
import type { HttpClient, PhotoUpload } from "@/services/device/http-client";
import { readApiResult, readEmptyResult, type ApiResult } from "@/services/trades/api-result";
import type {
  CompanyResponse,
  CrashReportRequest,
  DeviceHeaders,
  InquiryCreatedResponse,
  InquiryRequest,
  InquiryStatusResponse,
  PhotoUploadResponse,
} from "@/services/trades/api-types";
import {
  companyListSchema,
  inquiryCreatedSchema,
  inquiryStatusSchema,
  photoUploadSchema,
} from "@/services/trades/response-schemas";

function createDeviceHeaders(deviceId: string): DeviceHeaders {
  return { "X-Device-Id": deviceId };
}

export function fetchCompanies(
  httpClient: HttpClient,
  category: TradeCategory,
): Promise<ApiResult<CompanyResponse[]>> {
  const response = httpClient.sendRequest({
    method: "GET",
    path: `/companies?category=${category}`,
  });
  return readApiResult(response, companyListSchema);
}

export function postInquiry(
  httpClient: HttpClient,
  deviceId: string,
  body: InquiryRequest,
): Promise<ApiResult<InquiryCreatedResponse>> {
  const response = httpClient.sendRequest({
    method: "POST",
    path: "/inquiries",
    headers: createDeviceHeaders(deviceId),
    body,
  });
  return readApiResult(response, inquiryCreatedSchema);
}

export function postPhoto(
  httpClient: HttpClient,
  deviceId: string,
  remoteId: string,
  photo: Pick<PhotoUpload, "photoKey" | "uri">,
): Promise<ApiResult<PhotoUploadResponse>> {
  const response = httpClient.uploadPhoto({
    path: `/inquiries/${remoteId}/photos`,
    headers: createDeviceHeaders(deviceId),
    ...photo,
  });
  return readApiResult(response, photoUploadSchema);
}

export function fetchInquiryStatus(
  httpClient: HttpClient,
  deviceId: string,
  remoteId: string,
): Promise<ApiResult<InquiryStatusResponse>> {
  const response = httpClient.sendRequest({
    method: "GET",
    path: `/inquiries/${remoteId}`,
    headers: createDeviceHeaders(deviceId),
  });
  return readApiResult(response, inquiryStatusSchema);
}

/** The request carries no device id. */
export function postCrashReport(
  httpClient: HttpClient,
  body: CrashReportRequest,
): Promise<ApiResult<null>> {
  return readEmptyResult(httpClient.sendRequest({ method: "POST", path: "/crash", body }));
}
