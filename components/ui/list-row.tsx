import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, IconTile, type IconName } from "@/components/ui/icon";
import { TapTarget, type TapTargetProps } from "@/components/ui/tap-target";
import type { ColorName } from "@/constants/tokens";
import { useColors } from "@/hooks/use-colors";
import { useHasLargeText } from "@/hooks/use-has-large-text";

interface RowContent {
  title: string;
  subtitle?: string;
  /** Omitted with large text, which needs its width. */
  icon?: IconName;
  /** A thumbnail or another element instead of the icon. */
  leading?: ReactNode;
}

interface ListRowProps extends RowContent, Omit<TapTargetProps, "children"> {
  /** An area or an amount. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  color?: ColorName;
}

const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 border-b border-border py-2.5";

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  hasChevron = false,
  color,
  ...targetProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText ? <IconTile name={icon} color={color} /> : leading}
      <View className={`flex-1 gap-x-3 ${hasLargeText ? "" : "flex-row flex-wrap items-center"}`}>
        <View className={hasLargeText ? "" : "grow basis-[104px]"}>
          <AppText variant="rowTitle" color={color} numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="rowTitle" isTabular>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  if (!targetProps.onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <TapTarget className={ROW_CLASSES} {...targetProps}>
      {content}
    </TapTarget>
  );
}

interface ToggleRowProps extends RowContent {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={26}
          color={isChecked ? "primary" : "muted"}
        />
      }
      {...rowProps}
    />
  );
}

interface RadioRowProps extends RowContent {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="checkmark-circle" size={24} />}
      {...rowProps}
    />
  );
}

export function SwitchRow({ isChecked, onChange, disabled, ...rowContent }: ToggleRowProps) {
  const colors = useColors();
  return (
    <ListRow
      trailing={
        <Switch
          aria-label={rowContent.title}
          value={isChecked}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor="white"
        />
      }
      {...rowContent}
    />
  );
}
