import { createDocument } from "@/database/documents";
import type { NewDocument } from "@/database/schema/documents";
import { DEMO_IDS } from "@/dev/demo/ids";
import { createLetterPdf } from "@/dev/demo/letter-pdf";
import { renderPicture } from "@/dev/pictures";
import { FILE_EXTENSIONS } from "@/domain/file-signature";
import { formatAmountDigits } from "@/domain/money";
import type { Services } from "@/services/services";
import { buildFilePath, storeFiles } from "@/services/storage/stored-files";

/** A document without a sender is a photographed paper. */
type DemoDocument = Pick<NewDocument, "title" | "category" | "date"> &
  Partial<NewDocument> & { sender?: string; currency?: string };

const { lakeHouse, lakeHouseBasement, lakeHouseGround, cityFlat } = DEMO_IDS;

const DOCUMENTS = {
  boilerService: {
    title: "Boiler service",
    category: "invoice",
    date: "2026-11-12",
    amountMinor: 18445,
    floorId: lakeHouseBasement,
    sender: "Huber Heizungsbau GmbH",
  },
  energyCertificate: {
    title: "Energy certificate",
    category: "energyCertificate",
    date: "2026-10-06",
    validUntil: "2036-10-05",
    sender: "Energieberatung Fünfseenland",
  },
  insurance: {
    title: "Building insurance",
    category: "insurance",
    date: "2026-07-01",
    amountMinor: 41280,
    sender: "Würmtal Versicherung",
  },
  oakFloor: {
    title: "Oak parquet",
    category: "invoice",
    date: "2026-05-22",
    amountMinor: 386750,
    floorId: lakeHouseGround,
  },
  boiler: {
    title: "Condensing boiler",
    category: "invoice",
    date: "2026-03-16",
    amountMinor: 1149000,
    floorId: lakeHouseBasement,
    sender: "Huber Heizungsbau GmbH",
  },
  fittings: {
    title: "Shower fittings",
    category: "invoice",
    date: "2025-03-18",
    amountMinor: 64000,
    currency: "CHF",
    sender: "Badwelt Rüegg AG",
  },
  tiles: {
    title: "Bathroom tiles",
    category: "invoice",
    date: "2025-03-03",
    amountMinor: 352050,
    floorId: lakeHouseGround,
    sender: "Fliesen Gruber",
  },
  kitchen: {
    title: "Einbauküche",
    category: "invoice",
    date: "2019-09-27",
    amountMinor: 1268000,
    floorId: lakeHouseGround,
    sender: "Küchenstudio Brandl",
  },
  roofWarranty: {
    title: "Roof warranty",
    category: "other",
    date: "2017-08-30",
    validUntil: "2022-08-29",
    sender: "Dachdeckerei Seidl",
  },
  purchase: {
    title: "Purchase contract",
    category: "contract",
    date: "2016-01-11",
    sender: "Notariat Dr. Lindner",
  },
  sinkRepair: {
    buildingId: cityFlat,
    title: "Sink trap replaced",
    category: "invoice",
    date: "2026-09-02",
    amountMinor: 36000,
    sender: "Sanitär Aydin",
  },
  tenancy: {
    buildingId: cityFlat,
    title: "Tenancy agreement",
    category: "contract",
    date: "2026-05-11",
    sender: "Hausverwaltung Lindenstraße",
  },
} satisfies Record<string, DemoDocument>;

export type DemoDocumentName = keyof typeof DOCUMENTS;

const DOCUMENT_NAMES = Object.keys(DOCUMENTS) as DemoDocumentName[];

export function getDemoDocumentId(name: DemoDocumentName): string {
  return `00000000-0000-4000-8000-00000000${7000 + DOCUMENT_NAMES.indexOf(name)}`;
}

export async function addDemoDocuments(services: Services): Promise<void> {
  for (const name of DOCUMENT_NAMES) {
    const {
      sender,
      buildingId = lakeHouse,
      currency = "EUR",
      ...fields
    }: DemoDocument = DOCUMENTS[name];
    const { title, date, amountMinor } = fields;
    const totalLines = amountMinor
      ? [`Total including VAT: ${currency} ${formatAmountDigits(amountMinor, currency, "en")}`]
      : [];
    const content = sender
      ? createLetterPdf({ sender, subject: title, lines: [`Date: ${date}`, ...totalLines] })
      : renderPicture("paper", 600);
    const mimeType = sender ? "application/pdf" : "image/jpeg";
    const id = getDemoDocumentId(name);
    const filePath = buildFilePath(buildingId, "documents", `${id}.${FILE_EXTENSIONS[mimeType]}`);
    storeFiles(services, [{ path: filePath, content }], (transaction) =>
      createDocument(transaction, {
        ...fields,
        id,
        buildingId,
        currency: amountMinor ? currency : null,
        filePath,
        mimeType,
        sizeBytes: content.length,
      }),
    );
  }
}
