import { use, useRef, useState } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import DropDownPicker from "react-native-dropdown-picker";
import { AppText } from "@/components/ui/app-text";
import type { Choice } from "@/components/ui/choice-chips";
import { FieldError } from "@/components/ui/field-frame";
import { Icon } from "@/components/ui/icon";
import { ScrollIntoViewContext } from "@/components/ui/use-scroll-into-view";
import { fontFamilies } from "@/constants/tokens";
import { useColors } from "@/hooks/use-colors";

interface DropdownInputProps<Value extends string> {
  label: string;
  options: Choice<Value>[];
  /** A value that is not among options shows the placeholder. */
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

/** The value of an option that stands for null, such as "Whole building". */
export const NO_SELECTION = "none";

/** Six and a half rows: the cut-off row shows that the list scrolls. */
const MAX_LIST_HEIGHT = 312;

const ExpandIcon = () => <Icon name="chevron-down" size={20} />;
const CollapseIcon = () => <Icon name="chevron-up" size={20} />;
const SelectedIcon = () => <Icon name="checkmark" size={20} />;

export function DropdownInput<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: DropdownInputProps<Value>) {
  const { t } = useTranslation();
  const colors = useColors();
  const scrollIntoView = use(ScrollIntoViewContext);
  const fieldRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    options.find((option) => option.value === value)?.label ?? t("inputs.choose");
  const validBorderColor = isOpen ? colors.primary : colors.border;

  return (
    <View ref={fieldRef} onLayout={() => isOpen && scrollIntoView(fieldRef.current)}>
      <AppText variant="label">{label}</AppText>
      <DropDownPicker
        items={options}
        value={value}
        setValue={(getNextValue) => onChange(getNextValue(value))}
        open={isOpen}
        setOpen={setIsOpen}
        onOpen={Keyboard.dismiss}
        placeholder={t("inputs.choose")}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={MAX_LIST_HEIGHT}
        closeOnBackPressed
        ArrowDownIconComponent={ExpandIcon}
        ArrowUpIconComponent={CollapseIcon}
        TickIconComponent={SelectedIcon}
        // These go to TouchableOpacity, which forwards accessibilityRole but not role.
        props={{
          accessibilityRole: "button",
          "aria-label": `${label}: ${selectedLabel}`,
          "aria-expanded": isOpen,
        }}
        scrollViewProps={{ role: "menu", "aria-label": label }}
        itemProps={{ accessibilityRole: "menuitem" }}
        style={{
          minHeight: 46,
          paddingHorizontal: 0,
          borderWidth: 0,
          borderBottomWidth: 2,
          borderRadius: 0,
          borderColor: error ? colors.danger : validBorderColor,
          backgroundColor: "transparent",
        }}
        textStyle={{ fontFamily: fontFamilies.medium, fontSize: 18, color: colors.foreground }}
        placeholderStyle={{ color: colors.muted }}
        listItemContainerStyle={{ height: "auto", minHeight: 48, paddingHorizontal: 16 }}
        listItemLabelStyle={{ fontSize: 16 }}
        selectedItemLabelStyle={{ fontFamily: fontFamilies.bold }}
        // In the layout flow, because Android does not scroll a list that overflows its parent.
        dropDownContainerStyle={{
          position: "relative",
          top: 0,
          borderWidth: 0,
          borderRadius: 16,
          backgroundColor: colors.surface,
        }}
      />
      <FieldError message={error} />
    </View>
  );
}

interface FormDropdownInputProps<Values extends FieldValues, Output> extends Pick<
  DropdownInputProps<string>,
  "label" | "options"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
}

/** A DropdownInput bound to a react-hook-form field. */
export function FormDropdownInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormDropdownInputProps<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DropdownInput
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
