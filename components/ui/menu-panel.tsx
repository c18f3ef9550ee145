import type { ChoiceProps } from "@/components/ui/choice-chips";
import { Icon, type IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ModalPanel, type ModalPanelProps } from "@/components/ui/modal-panel";

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A panel of actions. It closes when one is chosen. */
export function MenuPanel({ items, ...panelProps }: ModalPanelProps & { items: MenuItem[] }) {
  return (
    <ModalPanel {...panelProps}>
      {items.map(({ isDestructive, onPress, ...rowContent }) => (
        <ListRow
          key={rowContent.title}
          color={isDestructive ? "danger" : undefined}
          onPress={() => {
            // The rows stay on screen while the panel slides out.
            if (!panelProps.isOpen) return;
            panelProps.onClose();
            onPress();
          }}
          {...rowContent}
        />
      ))}
    </ModalPanel>
  );
}

/** A panel that sets one value. It closes when an option is chosen. */
export function ChoicePanel<Value>({
  options,
  value,
  onChange,
  ...panelProps
}: ModalPanelProps & Omit<ChoiceProps<Value>, "label">) {
  return (
    <ModalPanel {...panelProps}>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          trailing={option.value === value && <Icon name="checkmark-circle" size={24} />}
          onPress={() => {
            panelProps.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </ModalPanel>
  );
}
