import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { DarkScreen } from "@/components/ui/dark-screen";
import type { ScreenProps } from "@/components/ui/screen-container";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { ZoomableImage } from "@/components/ui/zoomable-image";

interface ImageScreenProps extends Pick<ScreenProps, "actions"> {
  path: string;
  title: string;
  subtitle?: string;
}

/** Shows one stored image on the whole screen, with its title below. */
export function ImageScreen({ path, title, subtitle, actions }: ImageScreenProps) {
  return (
    <DarkScreen>
      <ScreenFrame
        navigation="close"
        actions={actions}
        footer={
          <View>
            <AppText role="heading" variant="rowTitle" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          </View>
        }
      >
        <ZoomableImage path={path} label={title} />
      </ScreenFrame>
    </DarkScreen>
  );
}
