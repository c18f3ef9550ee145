import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { File } from "expo-file-system";
import { joinUri } from "@/services/device/file-store";
import { createNativeFileStore } from "@/services/device/native/file-store";

// Like the native classes, these create no parent directory and refuse to copy over a file.
jest.mock("expo-file-system", () => {
  const nodeFs = jest.requireActual("node:fs");
  const nodePath = jest.requireActual("node:path");
  class Entry {
    constructor(uri) {
      this.uri = uri;
      this.path = decodeURIComponent(uri.replace("file://", ""));
      this.name = nodePath.basename(this.path);
    }
    get stats() {
      return nodeFs.statSync(this.path, { throwIfNoEntry: false });
    }
    delete() {
      nodeFs.rmSync(this.path, { recursive: true });
    }
  }
  class Directory extends Entry {
    get exists() {
      return this.stats?.isDirectory() ?? false;
    }
    create({ intermediates }) {
      nodeFs.mkdirSync(this.path, { recursive: intermediates });
    }
    list() {
      return nodeFs
        .readdirSync(this.path, { withFileTypes: true })
        .map(
          (entry) =>
            new (entry.isDirectory() ? Directory : File)(
              `${this.uri}/${encodeURIComponent(entry.name)}`,
            ),
        );
    }
  }
  class File extends Entry {
    get exists() {
      return this.stats?.isFile() ?? false;
    }
    get size() {
      return this.stats?.size ?? null;
    }
    get parentDirectory() {
      return new Directory(nodePath.dirname(this.uri));
    }
    write(content) {
      nodeFs.writeFileSync(this.path, content);
    }
    // Like Android's "rw" mode, this creates a missing file.
    open() {
      nodeFs.appendFileSync(this.path, "");
      return {
        readBytes: (byteCount) =>
          new Uint8Array(nodeFs.readFileSync(this.path)).slice(0, byteCount),
        close: () => undefined,
      };
    }
    copy(target) {
      nodeFs.copyFileSync(this.path, target.path, nodeFs.constants.COPYFILE_EXCL);
    }
  }
  return { File, Directory, Paths: { document: {}, cache: {} } };
});

const fileStore = createNativeFileStore();
let rootUri: string;
const getUri = (relativePath: string) => joinUri(rootUri, relativePath);

beforeEach(() => {
  rootUri = `file://${fs.mkdtempSync(path.join(os.tmpdir(), "file-store-"))}`;
});
afterEach(() => fileStore.remove(rootUri));

test("a file written into a new directory is listed by its relative path", () => {
  fileStore.write(getUri("a/b/Küche #1.txt"), "abc");

  expect(fileStore.listFiles(rootUri)).toEqual([{ path: "a/b/Küche #1.txt", sizeBytes: 3 }]);
});

test("copy replaces an existing target", () => {
  fileStore.write(getUri("source"), "abc");
  fileStore.write(getUri("target"), "a");

  fileStore.copy(getUri("source"), getUri("target"));

  expect(fileStore.getSize(getUri("target"))).toBe(3);
});

test.each(["a", "a/file"])("remove deletes %s", (relativePath) => {
  fileStore.write(getUri("a/file"), "abc");

  fileStore.remove(getUri(relativePath));

  expect(fileStore.listFiles(rootUri)).toEqual([]);
});

test("remove accepts a missing file", () => {
  expect(() => fileStore.remove(getUri("missing"))).not.toThrow();
});

test("a missing directory has no files", () => {
  expect(fileStore.listFiles(getUri("missing"))).toEqual([]);
});

test("listDirectories returns only the direct subdirectories", () => {
  fileStore.write(getUri("first/nested/a.txt"), "a");
  fileStore.write(getUri("b.txt"), "b");

  expect(fileStore.listDirectories(rootUri)).toEqual(["first"]);
});

test("a missing file has size 0", () => {
  expect(fileStore.getSize(getUri("missing"))).toBe(0);
});

test("readHeader returns the first bytes", () => {
  fileStore.write(getUri("file"), new Uint8Array([1, 2, 3]));

  expect([...fileStore.readHeader(getUri("file"), 2)]).toEqual([1, 2]);
});

test("readHeader does not create a missing file", () => {
  expect(() => fileStore.readHeader(getUri("missing"), 2)).toThrow();

  expect(fileStore.exists(getUri("missing"))).toBe(false);
});

test("copying a missing file keeps the target", () => {
  fileStore.write(getUri("target"), "abc");

  expect(() => fileStore.copy(getUri("missing"), getUri("target"))).toThrow();

  expect(fileStore.getSize(getUri("target"))).toBe(3);
});

test("a partial write fails with ENOSPC", () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (content) {
    fs.writeFileSync(this.path, content.slice(0, 1));
  });

  expect(() => fileStore.write(getUri("file"), new Uint8Array(3))).toThrow(/ENOSPC/);
});
