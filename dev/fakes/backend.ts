import { createId } from "@/database/ids";
import type { FakeFileStore } from "@/dev/fakes/file-store";
import { createErrorResponse, createJsonResponse } from "@/dev/fakes/http-responses";
import { listFieldErrors } from "@/dev/fakes/request-validation";
import { SAMPLE_COMPANIES } from "@/dev/fakes/sample-companies";
import { getCurrentInstant } from "@/domain/dates";
import type { TradeCategory } from "@/domain/trades/companies";
import { MAX_PHOTO_COUNT } from "@/domain/trades/inquiries";
import type { HttpRequest, HttpResponse, PhotoUpload } from "@/services/device/http-client";
import type {
  CompanyResponse,
  CrashReportRequest,
  InquiryCreatedResponse,
  InquiryRequest,
  InquiryStatusResponse,
  PhotoUploadResponse,
} from "@/services/trades/api-types";

type ServerStatus = InquiryStatusResponse["status"];
type CompanyAnswer = Partial<Pick<InquiryStatusResponse, "appointment" | "companyMessage">>;

interface ReceivedInquiry {
  remoteId: string;
  deviceId: string;
  request: InquiryRequest;
  state: InquiryStatusResponse;
  /** Content by photo key. */
  photos: Map<string, Uint8Array>;
}

/** The trade server's routes, in memory. It validates by the OpenAPI file, and ignores postal codes. */
export interface FakeBackend {
  companies: CompanyResponse[];
  inquiries: ReceivedInquiry[];
  crashReports: CrashReportRequest[];
  serveRequest(request: HttpRequest): HttpResponse;
  serveUpload(upload: PhotoUpload): HttpResponse;
  /** Answers as the company. Throws for a transition that the server forbids. */
  advanceStatus(inquiry: ReceivedInquiry, status: ServerStatus, answer?: CompanyAnswer): void;
}

const NEXT_STATUSES: Record<ServerStatus, ServerStatus[]> = {
  sent: ["accepted", "declined"],
  accepted: ["scheduled"],
  scheduled: ["done"],
  done: [],
  declined: [],
};

function advanceStatus(
  { state }: ReceivedInquiry,
  status: ServerStatus,
  answer?: CompanyAnswer,
): void {
  if (!NEXT_STATUSES[state.status].includes(status)) {
    throw new Error(`status=${state.status} cannot change to status=${status}.`);
  }
  Object.assign(state, { status }, answer);
  state.statusHistory.push({ status, at: getCurrentInstant() });
  if (status === "declined") {
    state.declineReason = state.company ? "declined_by_company" : "no_matching_company";
  }
}

export function createFakeBackend(fileStore: FakeFileStore): FakeBackend {
  function listCompanies(category: TradeCategory): CompanyResponse[] {
    return backend.companies.filter(({ trades }) => trades.includes(category));
  }

  function findOwnedInquiry({
    path,
    headers,
  }: HttpRequest | PhotoUpload): ReceivedInquiry | undefined {
    const requestedId = path.split("/")[2];
    return backend.inquiries.find(
      ({ remoteId, deviceId }) => remoteId === requestedId && deviceId === headers?.["X-Device-Id"],
    );
  }

  function storeInquiry(
    deviceId: string,
    request: InquiryRequest,
    company: CompanyResponse | null,
  ): ReceivedInquiry {
    const inquiry: ReceivedInquiry = {
      remoteId: createId(),
      deviceId,
      request,
      photos: new Map(),
      state: {
        status: "sent",
        statusHistory: [{ status: "sent", at: getCurrentInstant() }],
        company,
        appointment: null,
        companyMessage: null,
        declineReason: null,
      },
    };
    if (!company) advanceStatus(inquiry, "declined");
    backend.inquiries.push(inquiry);
    return inquiry;
  }

  function receiveInquiry(deviceId: string, request: InquiryRequest): HttpResponse {
    const fieldErrors = listFieldErrors("InquiryRequest", request);
    if (fieldErrors.length > 0) return createErrorResponse("validation_failed", fieldErrors);

    const previousInquiry = backend.inquiries.find(
      (inquiry) => inquiry.deviceId === deviceId && inquiry.request.id === request.id,
    );
    const company = listCompanies(request.tradeCategory).find(
      ({ id }) => !request.companyId || id === request.companyId,
    );
    if (!previousInquiry && request.companyId && !company) {
      const message = `No active company has companyId=${request.companyId}.`;
      return createErrorResponse("validation_failed", [
        { field: "companyId", code: "company_unavailable", message },
      ]);
    }
    const { remoteId } = previousInquiry ?? storeInquiry(deviceId, request, company ?? null);
    return createJsonResponse<InquiryCreatedResponse>(201, { remoteId, status: "sent" });
  }

  function receiveCrashReport(report: CrashReportRequest): HttpResponse {
    const fieldErrors = listFieldErrors("CrashReportRequest", report);
    if (fieldErrors.length > 0) return createErrorResponse("validation_failed", fieldErrors);
    backend.crashReports.push(report);
    return { status: 204, text: "" };
  }

  function serveRequest(request: HttpRequest): HttpResponse {
    const [route, category] = request.path.split("?category=");
    if (route === "/companies")
      return createJsonResponse(200, listCompanies(category as TradeCategory));
    if (route === "/crash") return receiveCrashReport(request.body as CrashReportRequest);

    const deviceId = request.headers?.["X-Device-Id"];
    if (!deviceId) return createErrorResponse("validation_failed");
    if (route === "/inquiries") return receiveInquiry(deviceId, request.body as InquiryRequest);
    const inquiry = findOwnedInquiry(request);
    return inquiry ? createJsonResponse(200, inquiry.state) : createErrorResponse("not_found");
  }

  function serveUpload(upload: PhotoUpload): HttpResponse {
    const { photoKey, uri } = upload;
    const photos = findOwnedInquiry(upload)?.photos;
    if (!photos) return createErrorResponse("not_found");
    if (!photos.has(photoKey)) {
      if (photos.size >= MAX_PHOTO_COUNT) return createErrorResponse("conflict");
      photos.set(photoKey, fileStore.readBytesSync(uri));
    }
    return createJsonResponse<PhotoUploadResponse>(201, { photoKey });
  }

  const backend: FakeBackend = {
    companies: Object.values(SAMPLE_COMPANIES),
    inquiries: [],
    crashReports: [],
    serveRequest,
    serveUpload,
    advanceStatus,
  };
  return backend;
}
