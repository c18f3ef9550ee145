import type { CalendarDate, Instant } from "@/domain/dates";
import type { Point } from "@/domain/geometry/types";

export const HANDOVER_KINDS = ["moveIn", "moveOut"] as const;
export type HandoverKind = (typeof HANDOVER_KINDS)[number];

export const HANDOVER_STEPS = ["details", "rooms", "meters", "keys", "agreements"] as const;
export type HandoverStep = (typeof HANDOVER_STEPS)[number];

export const PARTIES = ["landlord", "tenant"] as const;
export type Party = (typeof PARTIES)[number];

export const METER_KINDS = [
  "electricity",
  "gas",
  "coldWater",
  "hotWater",
  "heating",
  "other",
] as const;
export type MeterKind = (typeof METER_KINDS)[number];

export interface Defect {
  id: string;
  description: string;
}

export interface RoomFindings {
  isInspected: boolean;
  defects: Defect[];
}

// In rooms, meters and keys, moveIn is a copy of what the move-in recorded. It is null for an item
// that was not carried over from a move-in.

export interface HandoverRoom extends RoomFindings {
  id: string;
  name: string;
  /** The room of the floor plan that name was copied from. It may have been deleted since. */
  planRoomId: string | null;
  moveIn: RoomFindings | null;
}

export interface Meter {
  id: string;
  kind: MeterKind;
  serialNumber: string;
  /** As typed. */
  readingText: string;
  /** Integer thousandths of the unit. null while readingText is blank, invalid or ambiguous. */
  reading: number | null;
  moveIn: { reading: number | null } | null;
}

export interface KeySet {
  id: string;
  name: string;
  /** null until the keys are counted. */
  count: number | null;
  moveIn: { count: number | null } | null;
}

/** Everything that the parties sign, apart from the photos. A draft's content may be incomplete. */
export interface HandoverContent {
  buildingName: string;
  address: string;
  unitLabel: string;
  date: CalendarDate;
  moveInDate: CalendarDate | null;
  landlordName: string;
  tenantName: string;
  rooms: HandoverRoom[];
  meters: Meter[];
  keys: KeySet[];
  agreements: string;
}

/** Points in the coordinates of SIGNATURE_PAD_SIZE, y down. */
export type Stroke = Point[];

export type SignatureInput = { status: "signed"; strokes: Stroke[] } | { status: "declined" };
export type Signature = SignatureInput & { recordedAt: Instant };
export type Signatures = Partial<Record<Party, Signature>>;

export interface HandoverPhoto {
  id: string;
  /** The id of a defect or a meter. */
  subjectId: string;
  path: string;
  takenAt: Instant;
}

export interface HandoverRecord {
  kind: HandoverKind;
  content: HandoverContent;
  signatures: Signatures;
  /** Set when the handover is locked. */
  finishedAt: Instant | null;
}
