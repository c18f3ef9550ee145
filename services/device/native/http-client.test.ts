import axios from "axios";
import ReactNativeBlobUtil from "react-native-blob-util";
import { createNativeHttpClient } from "@/services/device/native/http-client";

jest.mock("axios", () => ({ create: jest.fn() }));
jest.mock("react-native-blob-util", () => ({
  fetch: jest.fn(),
  wrap: (path) => `ReactNativeBlobUtil-file://${path}`,
}));

const SERVER_URL = "https://trades.example.com";
const UPLOAD = {
  path: "/inquiries/1/photos",
  headers: { "X-Device-Id": "device" },
  photoKey: "key",
  uri: "file:///My%20Data/photo.jpg",
};

function mockResponse(status, headers) {
  ReactNativeBlobUtil.fetch.mockResolvedValue({
    info: () => ({ status, headers }),
    text: () => "{}",
  });
}

afterEach(() => jest.useRealTimers());

test("requests time out after ten seconds", () => {
  createNativeHttpClient(SERVER_URL);

  expect(axios.create).toHaveBeenCalledWith(
    expect.objectContaining({ baseURL: SERVER_URL, timeout: 10_000 }),
  );
});

test("without a server URL the client is not configured", () => {
  expect(createNativeHttpClient(null).isConfigured).toBe(false);
});

test("the file part has a name and a decoded path without a scheme", async () => {
  mockResponse(201, {});

  await createNativeHttpClient(SERVER_URL).uploadPhoto(UPLOAD);

  expect(ReactNativeBlobUtil.fetch).toHaveBeenLastCalledWith(
    "POST",
    `${SERVER_URL}/inquiries/1/photos`,
    { "X-Device-Id": "device", "Content-Type": "multipart/form-data" },
    [
      { name: "photoKey", data: "key" },
      {
        name: "file",
        filename: "photo.jpg",
        type: "image/jpeg",
        data: "ReactNativeBlobUtil-file:///My Data/photo.jpg",
      },
    ],
  );
});

test.each(["Retry-After", "retry-after"])(
  "an upload passes on the status and %s",
  async (headerName) => {
    mockResponse(429, { [headerName]: "30" });

    expect(await createNativeHttpClient(SERVER_URL).uploadPhoto(UPLOAD)).toEqual({
      status: 429,
      text: "{}",
      retryAfter: "30",
    });
  },
);

test("a stalled upload is canceled after two minutes", async () => {
  jest.useFakeTimers();
  let rejectTask;
  const task = new Promise((_resolve, reject) => (rejectTask = reject));
  ReactNativeBlobUtil.fetch.mockReturnValue(
    Object.assign(task, { cancel: () => rejectTask(new Error("canceled")) }),
  );

  const upload = createNativeHttpClient(SERVER_URL).uploadPhoto(UPLOAD);
  jest.advanceTimersByTime(120_000);

  await expect(upload).rejects.toThrow("canceled");
});
