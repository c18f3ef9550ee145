import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import type { ScreenProps } from "@/components/ui/screen-container";
import { ScreenFrame, useContentBottomPadding } from "@/components/ui/screen-frame";
import { ScreenTitle } from "@/components/ui/screen-header";
import { layoutSizes } from "@/constants/tokens";

interface ListScreenProps<Item>
  extends
    ScreenProps,
    Pick<
      FlashListProps<Item>,
      "data" | "renderItem" | "keyExtractor" | "getItemType" | "onEndReached"
    > {
  /** Scrolls with the list, between the title and the first item. */
  listHeader?: ReactNode;
  emptyMessage?: ReactElement;
}

/** A screen whose content is one virtualized list. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  getItemType,
  onEndReached,
  listHeader,
  emptyMessage,
  onRefresh,
  isRefreshing = false,
  ...screenProps
}: ListScreenProps<Item>) {
  const paddingBottom = useContentBottomPadding(screenProps);
  return (
    <ScreenFrame {...screenProps}>
      <FlashList
        data={data}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        getItemType={getItemType}
        onEndReached={onEndReached}
        onRefresh={onRefresh}
        refreshing={isRefreshing}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // The default anchors the first visible item, which hides an item added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: layoutSizes.gutter, paddingBottom }}
        ListHeaderComponent={
          <>
            <ScreenTitle {...screenProps} />
            {listHeader}
          </>
        }
        ListEmptyComponent={emptyMessage}
      />
    </ScreenFrame>
  );
}
