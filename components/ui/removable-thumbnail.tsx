import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { StoredImage } from "@/components/ui/stored-image";
import { TapTarget } from "@/components/ui/tap-target";

interface RemovableThumbnailProps {
  path: string;
  /** Names the photo for screen readers. */
  label: string;
  onRemove: () => void;
}

/** A photo in a form field. Pressing it removes it from the field. */
export function RemovableThumbnail({ path, label, onRemove }: RemovableThumbnailProps) {
  const { t } = useTranslation();
  return (
    <TapTarget aria-label={t("inputs.remove", { label })} onPress={onRemove}>
      <StoredImage path={path} className="h-20 w-20 rounded-2xl" />
      <View className="absolute right-1 top-1 h-6 w-6 items-center justify-center rounded-full bg-primary">
        <Icon name="close" size={16} color="background" />
      </View>
    </TapTarget>
  );
}
