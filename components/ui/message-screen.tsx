import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenFrame, type ScreenFrameProps } from "@/components/ui/screen-frame";
import { useGoBack } from "@/hooks/use-go-back";

type MessageScreenProps = ComponentProps<typeof EmptyListMessage> &
  Pick<ScreenFrameProps, "navigation">;

/** A screen that shows only a centered message and its buttons. */
export function MessageScreen({ navigation, ...messageProps }: MessageScreenProps) {
  return (
    <ScreenFrame navigation={navigation}>
      <ScrollView contentContainerClassName="grow justify-center px-5">
        <EmptyListMessage {...messageProps} />
      </ScrollView>
    </ScreenFrame>
  );
}

export function MissingRecordScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <MessageScreen
      icon="help-outline"
      title={t("common.missingRecord.title")}
      message={t("common.missingRecord.message")}
    >
      <PillButton label={t("common.missingRecord.action")} onPress={goBack} />
    </MessageScreen>
  );
}
