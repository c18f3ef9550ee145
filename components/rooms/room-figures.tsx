import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { LabeledValue } from "@/components/ui/labeled-value";
import { listEdges } from "@/domain/geometry/polygons";
import { sumLengths } from "@/domain/geometry/segments";
import type { OpeningKind, RoomGeometry } from "@/domain/geometry/types";
import { useFormatters } from "@/hooks/use-formatters";

export default function RoomFigures({ room }: { room: RoomGeometry }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const formatCount = (kind: OpeningKind): string =>
    String(room.openings.filter((opening) => opening.kind === kind).length);
  const figures = [
    { label: t("rooms.detail.height"), value: formatLength(room.heightM) },
    {
      label: t("rooms.detail.perimeter"),
      value: formatLength(sumLengths(listEdges(room.outline))),
    },
    { label: t("rooms.detail.doors"), value: formatCount("door") },
    { label: t("rooms.detail.windows"), value: formatCount("window") },
  ];
  return (
    <Card className="flex-row flex-wrap gap-y-4 p-5">
      {figures.map((figure) => (
        <LabeledValue key={figure.label} className="min-w-[50%] pr-2" {...figure} />
      ))}
    </Card>
  );
}
