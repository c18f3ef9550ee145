import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { TapTarget, type TapTargetProps } from "@/components/ui/tap-target";

interface OverlayButtonProps extends Omit<TapTargetProps, "children"> {
  title: string;
  icon?: IconName;
}

/** A compact button that stays legible over the camera picture. */
export default function OverlayButton({
  title,
  icon,
  className = "px-[18px]",
  ...targetProps
}: OverlayButtonProps) {
  return (
    <TapTarget
      className={`min-h-11 flex-row items-center justify-center gap-1.5 rounded-2xl border border-border bg-surface/95 ${className}`}
      {...targetProps}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="action" isTabular>
        {title}
      </AppText>
    </TapTarget>
  );
}
