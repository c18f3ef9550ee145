import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import HandoverStatusBadge from "@/components/handover/handover-status-badge";
import { ScreenContainer, type ScreenProps } from "@/components/ui/screen-container";
import type { HandoverRecord } from "@/domain/handover/types";

/** The header that a draft and a finished handover share. */
export default function HandoverScreenContainer({
  handover,
  ...screenProps
}: PropsWithChildren<{ handover: HandoverRecord } & Pick<ScreenProps, "actions" | "footer">>) {
  const { t } = useTranslation();
  return (
    <ScreenContainer
      navigation="back"
      overline={handover.content.buildingName}
      title={t(`handover.kinds.${handover.kind}`)}
      titleAccessory={
        <View className="pb-1.5">
          <HandoverStatusBadge handover={handover} />
        </View>
      }
      {...screenProps}
    />
  );
}
