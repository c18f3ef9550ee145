const PARTS_PER_BLOCK = 256;

export interface TextBuffer {
  append: (text: string) => void;
  getText: () => string;
}

/** Joins its parts in blocks, so that the garbage collector does not trace each until the end. */
export function createTextBuffer(): TextBuffer {
  const blocks: string[] = [];
  let parts: string[] = [];
  return {
    append: (text) => {
      parts.push(text);
      if (parts.length < PARTS_PER_BLOCK) return;
      blocks.push(parts.join(""));
      parts = [];
    },
    getText: () => [...blocks, ...parts].join(""),
  };
}
