import { ActivityIndicator } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { TapTarget, type TapTargetProps } from "@/components/ui/tap-target";
import { useColors } from "@/hooks/use-colors";

const VARIANTS = {
  primary: { classes: "min-h-14 bg-primary", color: "background" },
  secondary: { classes: "min-h-14 border-2 border-border", color: "foreground" },
  danger: { classes: "min-h-14 border-2 border-border", color: "danger" },
  text: { classes: "min-h-11", color: "foreground" },
} as const;

interface PillButtonProps extends Omit<TapTargetProps, "children"> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
}

export function PillButton({
  label,
  icon,
  variant = "primary",
  isBusy = false,
  disabled,
  className = "",
  ...targetProps
}: PillButtonProps) {
  const colors = useColors();
  const { classes, color } = VARIANTS[variant];
  return (
    <TapTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-[28px] px-5 py-2 ${classes} ${className}`}
      {...targetProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText variant="rowTitle" color={color} className="shrink text-center">
        {label}
      </AppText>
    </TapTarget>
  );
}
