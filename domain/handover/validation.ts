// A draft stores whatever was typed. These rules must hold before it is signed.
import type { TFunction } from "i18next";
import type { z } from "zod";
import { parseReading } from "@/domain/handover/meter-reading";
import {
  HANDOVER_STEPS,
  type HandoverContent,
  type HandoverStep,
  type Meter,
} from "@/domain/handover/types";
import { createNameSchema, createOptionalTextSchema, MAX_NAME_LENGTH } from "@/domain/validation";

/** Messages by the name of a content field, or by the id of a room, defect, meter or key set. */
export type FieldErrors = Record<string, string | undefined>;

const MAX_ADDRESS_LENGTH = 200;
const MAX_DEFECT_LENGTH = 1000;
const MAX_AGREEMENTS_LENGTH = 5000;

function findSchemaError(schema: z.ZodType, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0].message;
}

function findReadingError(t: TFunction, { readingText, reading }: Meter): string | undefined {
  const { candidates, error } = parseReading(readingText);
  if (error) return t(`handover.readingErrors.${error}`);
  return candidates.length > 1 && reading === null
    ? t("handover.readingErrors.ambiguous")
    : undefined;
}

export function validateContent(
  t: TFunction,
  content: HandoverContent,
): Record<HandoverStep, FieldErrors> {
  const nameSchema = createNameSchema(t);
  const labelSchema = createOptionalTextSchema(t, MAX_NAME_LENGTH);
  const defectSchema = createOptionalTextSchema(t, MAX_DEFECT_LENGTH).refine(
    (text) => text !== null,
    t("handover.errors.descriptionRequired"),
  );
  const isBeforeMoveIn = content.moveInDate !== null && content.date < content.moveInDate;
  return {
    details: {
      address: findSchemaError(createOptionalTextSchema(t, MAX_ADDRESS_LENGTH), content.address),
      unitLabel: findSchemaError(labelSchema, content.unitLabel),
      date: isBeforeMoveIn ? t("handover.errors.beforeMoveIn") : undefined,
      landlordName: findSchemaError(nameSchema, content.landlordName),
      tenantName: findSchemaError(nameSchema, content.tenantName),
    },
    rooms: Object.fromEntries(
      content.rooms.flatMap((room) => [
        // A name from the floor plan cannot be edited here.
        [room.id, room.planRoomId ? undefined : findSchemaError(nameSchema, room.name)],
        ...room.defects.map((defect) => [
          defect.id,
          findSchemaError(defectSchema, defect.description),
        ]),
      ]),
    ),
    meters: Object.fromEntries(
      content.meters.flatMap((meter) => [
        [`${meter.id}.serialNumber`, findSchemaError(labelSchema, meter.serialNumber)],
        [`${meter.id}.reading`, findReadingError(t, meter)],
      ]),
    ),
    keys: Object.fromEntries(
      content.keys.map((keySet) => [keySet.id, findSchemaError(nameSchema, keySet.name)]),
    ),
    agreements: {
      agreements: findSchemaError(
        createOptionalTextSchema(t, MAX_AGREEMENTS_LENGTH),
        content.agreements,
      ),
    },
  };
}

export function hasErrors(errors: FieldErrors): boolean {
  return Object.values(errors).some(Boolean);
}

export function findInvalidStep(t: TFunction, content: HandoverContent): HandoverStep | undefined {
  const errorsByStep = validateContent(t, content);
  return HANDOVER_STEPS.find((step) => hasErrors(errorsByStep[step]));
}
