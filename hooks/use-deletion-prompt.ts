import { useTranslation } from "react-i18next";
import type { RecordCounts } from "@/database/record-counts";
import { useConfirm } from "@/hooks/use-confirm";
import { useCountLabels } from "@/hooks/use-count-labels";

/** Returns a function that asks before a deletion and counts what goes with it. */
export function useDeletionPrompt(): (
  name: string,
  counts: Partial<RecordCounts>,
  remark?: string | false,
) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const getCountLabels = useCountLabels();
  return (name, counts, remark) => {
    const contents = getCountLabels(counts).join(", ");
    const sentences = [
      contents && t("buildings.deletion.contents", { contents }),
      remark,
      t("buildings.deletion.irreversible"),
    ];
    return confirm({
      title: t("buildings.deletion.title", { name }),
      message: sentences.filter(Boolean).join(" "),
    });
  };
}
