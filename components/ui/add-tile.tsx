import { ActivityIndicator } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { IconAction } from "@/components/ui/icon-button";
import { TapTarget } from "@/components/ui/tap-target";
import { useColors } from "@/hooks/use-colors";

interface AddTileProps extends IconAction {
  /** The one word that the tile shows; label is for screen readers. */
  title: string;
  isBusy?: boolean;
}

/** The dashed tile that adds an item to a row of thumbnails. */
export function AddTile({ icon, label, title, isBusy = false, disabled, onPress }: AddTileProps) {
  const colors = useColors();
  return (
    <TapTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      className="min-h-[72px] min-w-[72px] items-center justify-center gap-1 rounded-2xl border border-dashed border-muted p-2"
    >
      {isBusy ? (
        <ActivityIndicator color={colors.foreground} aria-hidden />
      ) : (
        <Icon name={icon} size={20} />
      )}
      <AppText variant="caption">{title}</AppText>
    </TapTarget>
  );
}
