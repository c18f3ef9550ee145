import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { ClearButton } from "@/components/ui/clear-button";
import { Icon } from "@/components/ui/icon";
import { useSelectionColors } from "@/hooks/use-selection-colors";

interface SearchInputProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

const MAX_QUERY_LENGTH = 200;

export function SearchInput({ label, placeholder, value, onChange, autoFocus }: SearchInputProps) {
  const { t } = useTranslation();
  const selectionColors = useSelectionColors();
  return (
    <View className="flex-row items-center gap-2.5 rounded-2xl border border-border bg-surface pl-4 pr-1">
      <Icon name="search-outline" size={20} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        className="min-h-12 min-w-0 flex-1 px-0 font-medium text-[16px] text-foreground outline-none placeholder:text-muted"
        value={value}
        onChangeText={onChange}
        placeholder={placeholder ?? label}
        {...selectionColors}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
      />
      {value !== "" && (
        <ClearButton
          label={t("inputs.clear", { label: t("search.title") })}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
