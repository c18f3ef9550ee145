import { AppText } from "@/components/ui/app-text";
import { DarkScreen } from "@/components/ui/dark-screen";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { ZoomableImage } from "@/components/ui/zoomable-image";

/** Shows one stored image on the whole screen, with its title below. */
export function ImageScreen({ path, title }: { path: string; title: string }) {
  return (
    <DarkScreen>
      <ScreenFrame
        navigation="close"
        footer={
          <AppText role="heading" variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
        }
      >
        <ZoomableImage path={path} label={title} />
      </ScreenFrame>
    </DarkScreen>
  );
}
