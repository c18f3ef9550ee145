import type { InitSqlJsStatic, SqlJsStatic } from "sql.js";

declare const initSqlJs: InitSqlJsStatic;
declare const CanvasKitInit: (options: { locateFile: typeof locateFile }) => Promise<unknown>;

/** copy-wasm.js puts these files into public/vendor. */
function locateFile(fileName: string): string {
  return `/vendor/${fileName}`;
}

function loadScript(fileName: string): Promise<unknown> {
  return new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement("script"), {
        src: locateFile(fileName),
        onload,
        onerror,
      }),
    );
  });
}

/** Must finish before any module imports Skia. */
export async function loadCanvasKit(): Promise<void> {
  await loadScript("canvaskit.js");
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit({ locateFile }) });
}

export async function loadSqlJs(): Promise<SqlJsStatic> {
  await loadScript("sql-wasm.js");
  return initSqlJs({ locateFile });
}
