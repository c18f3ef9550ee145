import { useTranslation } from "react-i18next";
import type { RecordCounts, RecordKind } from "@/database/record-counts";

/** Returns a function that names each count above zero: ["5 rooms", "1 note"]. */
export function useCountLabels(): (counts: Partial<RecordCounts>) => string[] {
  const { t } = useTranslation();
  return (counts) =>
    Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([kind, count]) => t(`buildings.${kind as RecordKind}Count`, { count }));
}
