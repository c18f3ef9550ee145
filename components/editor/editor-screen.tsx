import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import type { RoomEditor } from "@/components/editor/use-room-editor";
import { ScreenContainer, type ScreenProps } from "@/components/ui/screen-container";

interface EditorScreenProps extends Pick<ScreenProps, "title" | "overline" | "footer"> {
  editor: RoomEditor;
}

export default function EditorScreen({
  editor,
  ...screenProps
}: PropsWithChildren<EditorScreenProps>) {
  const { t } = useTranslation();
  return (
    <ScreenContainer
      navigation="close"
      actions={[
        {
          icon: "arrow-undo-outline",
          label: t("editor.undo"),
          disabled: editor.history.length === 0,
          onPress: () => editor.dispatch({ type: "undo" }),
        },
      ]}
      {...screenProps}
    />
  );
}
