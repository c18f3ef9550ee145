import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { TapTarget, type TapTargetProps } from "@/components/ui/tap-target";

interface ChipButtonProps extends Omit<TapTargetProps, "children"> {
  icon: IconName;
  label: string;
  /** Makes the button a checkbox. */
  isChecked?: boolean;
}

export default function ChipButton({
  icon,
  label,
  isChecked,
  className = "",
  ...targetProps
}: ChipButtonProps) {
  const color = isChecked ? "background" : "foreground";
  return (
    <TapTarget
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      aria-label={label}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-2xl border px-3 ${isChecked ? "border-primary bg-primary" : "border-border bg-card"} ${className}`}
      {...targetProps}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="action" color={color} className="shrink">
        {label}
      </AppText>
    </TapTarget>
  );
}
