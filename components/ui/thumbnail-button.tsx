import { StoredImage } from "@/components/ui/stored-image";
import { TapTarget } from "@/components/ui/tap-target";

interface ThumbnailButtonProps {
  path: string;
  /** Names the photo for screen readers. */
  label: string;
  onPress: () => void;
}

export function ThumbnailButton({ path, label, onPress }: ThumbnailButtonProps) {
  return (
    <TapTarget aria-label={label} onPress={onPress}>
      <StoredImage path={path} className="h-[72px] w-[72px] rounded-2xl" />
    </TapTarget>
  );
}
