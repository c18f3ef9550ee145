import { createTextBuffer } from "@/domain/export/text-buffer";

test.each([0, 1, 256, 1000])("a text buffer returns %i parts in order", (partCount) => {
  const parts = Array.from({ length: partCount }, (_, index) => `${index};`);
  const buffer = createTextBuffer();
  for (const part of parts) buffer.append(part);

  expect(buffer.getText()).toBe(parts.join(""));
});
