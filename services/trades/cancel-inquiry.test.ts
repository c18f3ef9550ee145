import { findInquiry } from "@/database/inquiries";
import {
  createQueuedInquiry,
  createSentInquiry,
  getTestInquiry,
} from "@/dev/testing/test-inquiries";
import { createTestServices } from "@/dev/testing/test-services";
import { getFileUri } from "@/services/storage/stored-files";
import { cancelInquiry } from "@/services/trades/inquiries";
import { getInquiryQueue } from "@/services/trades/inquiry-queue";

let services;

beforeEach(async () => {
  services = await createTestServices();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test("a queued inquiry is removed with its photos", () => {
  const inquiry = getTestInquiry(services, createQueuedInquiry(services, { photoCount: 1 }));

  cancelInquiry(services, inquiry);

  expect(findInquiry(services.database, inquiry.id)).toBeUndefined();
  expect(services.fileStore.exists(getFileUri(services, inquiry.photos[0].path))).toBe(false);
});

test("an inquiry canceled while a pass checks the network is not sent", async () => {
  const inquiry = getTestInquiry(services, createQueuedInquiry(services));

  const pass = getInquiryQueue(services).flush();
  cancelInquiry(services, inquiry);
  await pass;

  expect(services.httpClient.requestLog).toEqual([]);
});

test("it is refused while a request is in flight", async () => {
  services.simulation.setState({ network: "slow" });
  const id = createQueuedInquiry(services);
  void getInquiryQueue(services).flush();
  await jest.advanceTimersByTimeAsync(1000);

  expect(() => cancelInquiry(services, getTestInquiry(services, id))).toThrow("cancel.tooLate");
});

test("it is refused if an attempt was made after the user read 'not sent'", async () => {
  services.simulation.setState({ network: "serverError" });
  const shownInquiry = getTestInquiry(services, createQueuedInquiry(services));
  await getInquiryQueue(services).flush();

  expect(() => cancelInquiry(services, shownInquiry)).toThrow("cancel.tooLate");
});

test("it is refused for a sent inquiry", async () => {
  const inquiry = getTestInquiry(services, await createSentInquiry(services));

  expect(() => cancelInquiry(services, inquiry)).toThrow("cancel.tooLate");
});
