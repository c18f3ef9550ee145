import { Icon, type IconName } from "@/components/ui/icon";
import { TapTarget } from "@/components/ui/tap-target";
import type { ColorName } from "@/constants/tokens";

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  ...targetProps
}: IconAction & { color?: ColorName }) {
  return (
    <TapTarget
      aria-label={label}
      className="h-11 w-11 items-center justify-center rounded-full border border-border bg-card"
      {...targetProps}
    >
      <Icon name={icon} size={20} color={color} />
    </TapTarget>
  );
}

export function FloatingButton({ icon, label, ...targetProps }: IconAction) {
  return (
    <TapTarget
      aria-label={label}
      className="absolute bottom-5 right-5 h-16 w-16 items-center justify-center rounded-3xl bg-primary"
      style={{ boxShadow: "0 8px 20px rgba(0, 0, 0, 0.25)" }}
      {...targetProps}
    >
      <Icon name={icon} size={32} color="background" />
    </TapTarget>
  );
}
