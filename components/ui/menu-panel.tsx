import { useEffect, useRef } from "react";
import type { ChoiceProps } from "@/components/ui/choice-chips";
import type { IconName } from "@/components/ui/icon";
import { ListRow, RadioRow } from "@/components/ui/list-row";
import { ModalPanel, type ModalPanelProps } from "@/components/ui/modal-panel";

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/**
 * Returns a function that closes the panel and runs action, once for each opening: the rows remain
 * pressable, with their old props, while the panel slides out.
 */
function useCloseAndRun({ isOpen, onClose }: ModalPanelProps): (action: () => void) => void {
  const isOpenRef = useRef(isOpen);
  useEffect(() => {
    isOpenRef.current = isOpen;
  }, [isOpen]);
  return (action) => {
    if (!isOpenRef.current) return;
    onClose();
    action();
  };
}

/** A panel of actions. It closes when one is chosen. */
export function MenuPanel({ items, ...panelProps }: ModalPanelProps & { items: MenuItem[] }) {
  const closeAndRun = useCloseAndRun(panelProps);
  return (
    <ModalPanel {...panelProps}>
      {items.map(({ isDestructive, onPress, ...rowContent }) => (
        <ListRow
          key={rowContent.title}
          color={isDestructive ? "danger" : undefined}
          onPress={() => closeAndRun(onPress)}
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
  const closeAndRun = useCloseAndRun(panelProps);
  return (
    <ModalPanel {...panelProps}>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          isSelected={option.value === value}
          title={option.label}
          onPress={() => closeAndRun(() => onChange(option.value))}
        />
      ))}
    </ModalPanel>
  );
}
