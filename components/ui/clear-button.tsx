import { Icon } from "@/components/ui/icon";
import { TapTarget } from "@/components/ui/tap-target";

/** Empties the field, or removes the row, that it ends. */
export function ClearButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <TapTarget
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon name="close-circle" color="muted" />
    </TapTarget>
  );
}
