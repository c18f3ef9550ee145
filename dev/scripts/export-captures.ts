// Runs RoomPlan JSON files through the app's own import and export services.
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { i18n } from "@/config/i18n";
import { createBuilding } from "@/database/buildings";
import { updateRoom } from "@/database/rooms";
import { createChromiumPdfRenderer } from "@/dev/pdf/chromium-pdf-renderer";
import { createTestServices } from "@/dev/testing/test-services";
import type { ParsedCapture } from "@/domain/capture/types";
import {
  DEFAULT_EXPORT_SECTIONS,
  EXPORT_FORMATS,
  type ExportScope,
} from "@/domain/export/export-options";
import { FLOOR_LEVELS } from "@/domain/floors";
import { addFloor } from "@/services/buildings/floors";
import { joinUri } from "@/services/device/file-store";
import type { PickedFile } from "@/services/device/media-picker";
import { describeError, UserFacingError } from "@/services/errors";
import { createExport } from "@/services/export/create-export";
import { importCaptures, readCaptureFiles } from "@/services/rooms/import-captures";
import type { Services } from "@/services/services";

const USAGE = `Usage: npm run -s export:captures -- --output-directory DIR [options] FILE...

Puts the files on one floor and writes DIR/floor.<format>.

  --formats LIST    any of ${EXPORT_FORMATS.join()} (default: dxf)
  --room-name NAME  gives every room this name
  --keep-estimates  keeps rooms with low wall coverage as estimates
  --levels=LIST     one floor level for each FILE; writes DIR/building.<format>,
                    in which unused levels between them are empty floors`;

const listSchema = z.string().transform((list) => list.split(","));
const optionsSchema = z
  .object({
    "output-directory": z.string().min(1),
    formats: listSchema.pipe(z.array(z.enum(EXPORT_FORMATS))),
    "room-name": z.string().min(1).optional(),
    "keep-estimates": z.boolean(),
    levels: listSchema
      .transform((levels) => levels.map(Number))
      .pipe(z.array(z.literal(FLOOR_LEVELS)))
      .optional(),
    files: z.array(z.string()).min(1, "Expected at least one FILE"),
  })
  .refine(
    ({ levels, files }) => !levels || levels.length === files.length,
    "--levels needs one level for each FILE",
  );

type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    options: {
      "output-directory": { type: "string" },
      formats: { type: "string", default: "dxf" },
      "room-name": { type: "string" },
      "keep-estimates": { type: "boolean", default: false },
      levels: { type: "string" },
    },
    allowPositionals: true,
  });
  const result = optionsSchema.safeParse({ ...values, files: positionals });
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n\n${USAGE}`);
  return result.data;
}

/** npm runs scripts in the project root and keeps the caller's directory in INIT_CWD. */
function resolvePath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", argument);
}

/** Copies the files into the app's cache first, as the file picker does. */
async function readCaptures(services: Services, filePaths: string[]): Promise<ParsedCapture[]> {
  const files: PickedFile[] = [];
  for (const [index, filePath] of filePaths.entries()) {
    const uri = joinUri(services.fileStore.cacheDirectory, `capture-${index}.json`);
    services.fileStore.write(uri, await readFile(resolvePath(filePath)));
    files.push({ uri, name: path.basename(filePath) });
  }
  return readCaptureFiles(services, files);
}

function importBuilding(
  services: Services,
  captures: ParsedCapture[],
  options: Options,
): ExportScope {
  const buildingId = createBuilding(services.database, { name: "Captures", type: "house" }).id;
  const levels = options.levels ?? captures.map(() => 0);
  const floors = FLOOR_LEVELS.filter(
    (level) => level >= Math.min(...levels) && level <= Math.max(...levels),
  ).map((level) => addFloor(services, buildingId, level));
  const rooms = floors.flatMap((floor) => {
    const floorCaptures = captures.filter((_, index) => levels[index] === floor.level);
    return importCaptures(services, floor.id, floorCaptures, {
      keepEstimates: options["keep-estimates"],
    });
  });

  const roomCount = captures.flatMap((capture) => capture.rooms).length;
  if (rooms.length === 0) throw new UserFacingError("capture.incomplete");
  if (rooms.length < roomCount) {
    console.warn(
      i18n.t("capture.import.partlyImported", { importedCount: rooms.length, roomCount }),
    );
  }
  const name = options["room-name"];
  if (name) for (const room of rooms) updateRoom(services.database, room.id, { name });
  return { buildingId, floorId: options.levels ? null : floors[0].id };
}

async function exportCaptures(): Promise<void> {
  const options = parseOptions();
  const fakeServices = await createTestServices();
  const services = { ...fakeServices, pdfRenderer: createChromiumPdfRenderer(fakeServices) };
  const scope = importBuilding(services, await readCaptures(services, options.files), options);

  const outputDirectory = resolvePath(options["output-directory"]);
  await mkdir(outputDirectory, { recursive: true });
  for (const format of options.formats) {
    const { uri } = await createExport(services, {
      ...scope,
      format,
      sections: DEFAULT_EXPORT_SECTIONS,
    });
    const outputPath = path.join(
      outputDirectory,
      `${scope.floorId ? "floor" : "building"}.${format}`,
    );
    await writeFile(outputPath, await services.fileStore.readBytes(uri));
    console.log(outputPath);
  }
}

exportCaptures().catch((error: Error) => {
  console.error(error instanceof UserFacingError ? describeError(i18n.t, error) : error.message);
  process.exitCode = 1;
});
