import type { TFunction } from "i18next";

import type { RoomType } from "@/domain/rooms";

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
