import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "@/hooks/use-confirm";
import { useGoBack } from "@/hooks/use-go-back";

interface DiscardGuard {
  /** Leaves without a question, after a save. navigate defaults to going back. */
  leaveScreen(navigate?: () => void): void;
  /** True once leaveScreen was called. */
  isLeaving: boolean;
}

/** Asks before the header, a gesture or Android's back button discards unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasUnsavedInput && exit === null, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Navigation waits for the render that lifts the guard.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return {
    leaveScreen: (navigate) => setExit({ navigate: navigate ?? goBack }),
    isLeaving: exit !== null,
  };
}
