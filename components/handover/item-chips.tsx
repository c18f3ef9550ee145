import { View } from "react-native";
import ChipButton from "@/components/handover/chip-button";
import type { IconAction } from "@/components/ui/icon-button";
import { SectionHeader } from "@/components/ui/section-header";

/** One button for each kind of item that the step can add. */
export default function ItemChips({ title, actions }: { title: string; actions: IconAction[] }) {
  return (
    <View>
      <SectionHeader title={title} />
      <View className="flex-row flex-wrap gap-2">
        {actions.map((action) => (
          <ChipButton
            key={action.label}
            aria-label={`${title}: ${action.label}`}
            className="grow basis-[47%] py-4"
            {...action}
          />
        ))}
      </View>
    </View>
  );
}
