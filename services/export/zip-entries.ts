import JSZip from "jszip";

export interface ZipEntry {
  fileName: string;
  content: Uint8Array;
}

/** Compresses entries, and pauses for onProgress after each output chunk. Its rejection cancels. */
export function zipEntries(
  entries: ZipEntry[],
  onProgress: (fraction: number) => Promise<void>,
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const { fileName, content } of entries) zip.file(fileName, content);
  // generateAsync cannot pause, and its setImmediate is a microtask in React Native.
  const stream = zip.generateInternalStream({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: { level: 1 },
    streamFiles: true,
  });
  return new Promise((resolve, reject) => {
    stream
      .accumulate(({ percent }) => {
        stream.pause();
        onProgress(percent / 100).then(() => stream.resume(), reject);
      })
      .then(resolve, reject);
  });
}
