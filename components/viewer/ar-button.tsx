import { useTranslation } from "react-i18next";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import { useCancelableTask } from "@/hooks/use-cancelable-task";
import { useServices } from "@/hooks/use-services";
import { type ArScope, openArModel } from "@/services/viewer/open-ar-model";

export default function ArButton(scope: ArScope) {
  const { t } = useTranslation();
  const services = useServices();
  const { state, run } = useCancelableTask();
  const isRunning = state.status === "running";
  return (
    <>
      {state.status === "failed" && (
        <NoticeBanner tone="danger" icon="alert-circle-outline" message={state.message} />
      )}
      <PillButton
        icon="cube-outline"
        label={t(isRunning ? "viewer.preparingModel" : "viewer.viewInAr")}
        isBusy={isRunning}
        onPress={() => run((control) => openArModel(services, scope, control))}
      />
    </>
  );
}
