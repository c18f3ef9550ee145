import type { TFunction } from "i18next";
import { z } from "zod";
import { ROOM_TYPES, type RoomType } from "@/domain/rooms";
import { createNameSchema } from "@/domain/validation";

export interface RoomFormValues {
  name: string;
  roomType: RoomType;
}

export function createRoomSchema(t: TFunction): z.ZodType<RoomFormValues, RoomFormValues> {
  return z.object({ name: createNameSchema(t), roomType: z.enum(ROOM_TYPES) });
}

/** Returns the first of "Kitchen", "Kitchen 2", … that is unused, or "Room n" for the type "other". */
export function suggestRoomName(
  t: TFunction,
  roomType: RoomType,
  usedNames: readonly string[],
): string {
  function formatName(number: number): string {
    if (roomType === "other") return t("rooms.defaultName", { number });
    const typeName = t(`rooms.types.${roomType}`);
    return number === 1 ? typeName : `${typeName} ${number}`;
  }

  let number = roomType === "other" ? usedNames.length + 1 : 1;
  while (usedNames.includes(formatName(number))) number++;
  return formatName(number);
}
