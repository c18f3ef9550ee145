import { findHandover, type Handover } from "@/database/handovers";
import type { Building } from "@/database/schema/buildings";
import { drawSignatureStrokes } from "@/dev/demo/signature-strokes";
import { createTestBuilding } from "@/dev/testing/test-records";
import {
  createHandoverRoom,
  createKeySet,
  createMeter,
  setFields,
} from "@/domain/handover/content";
import { PARTIES, type HandoverContent, type SignatureInput } from "@/domain/handover/types";
import { recordSignature, startHandover, updateHandover } from "@/services/handover/drafts";
import { finishHandover } from "@/services/handover/finish-handover";
import type { Services } from "@/services/services";

export const TEST_SIGNATURE: SignatureInput = {
  status: "signed",
  strokes: drawSignatureStrokes(5),
};

/** Creates a draft that is ready to sign, and returns its id. */
export function createTestMoveIn(
  services: Services,
  changes: Partial<HandoverContent> = {},
  building: Building = createTestBuilding(services.database),
): string {
  const { id } = startHandover(services, building, "moveIn");
  const content: Partial<HandoverContent> = {
    date: "2024-06-01",
    landlordName: "Anna Berger",
    tenantName: "Jonas Weber",
    rooms: [
      {
        ...createHandoverRoom("kitchen", "Kitchen"),
        isInspected: true,
        defects: [{ id: "tile", description: "Cracked tile" }],
      },
      createHandoverRoom("cellar", "Cellar"),
    ],
    meters: [
      { ...createMeter("electricity", "electricity"), readingText: "18204", reading: 18_204_000 },
    ],
    keys: [{ ...createKeySet("letterBox", "Letter box"), count: 2 }],
    ...changes,
  };
  updateHandover(services, id, setFields(content));
  return id;
}

export function signAsBothParties(services: Services, handoverId: string): void {
  for (const party of PARTIES) recordSignature(services, handoverId, party, TEST_SIGNATURE);
}

export async function signAndFinish(services: Services, handoverId: string): Promise<Handover> {
  signAsBothParties(services, handoverId);
  await finishHandover(services, handoverId);
  return findHandover(services.database, handoverId)!;
}
