import { useRouter, type Href } from "expo-router";
import type { ComponentProps } from "react";
import { DOCUMENT_ICONS } from "@/components/documents/document-thumbnail";
import { EVENT_ICONS } from "@/components/timeline/event-icons";
import { ListRow } from "@/components/ui/list-row";
import { StoredImage } from "@/components/ui/stored-image";
import { DUE_ITEM_ICONS } from "@/components/upkeep/upkeep-icons";
import type { SearchRecord } from "@/database/search-records";
import type { Formatters } from "@/domain/formatters";
import { joinLabels } from "@/domain/labels";
import { formatOptionalAmount } from "@/domain/money";
import { createExcerpt } from "@/domain/search-text";
import { useFormatters } from "@/hooks/use-formatters";

type RowContent = Partial<ComponentProps<typeof ListRow>> & { href: Href };

function describeRecord(
  record: SearchRecord,
  query: string,
  { formatDate, language }: Formatters,
): RowContent {
  const { id, buildingName } = record;
  switch (record.kind) {
    case "building":
      return {
        href: `/buildings/${id}`,
        icon: "business-outline",
        subtitle: record.addressLabel ?? undefined,
      };
    case "room":
      return {
        href: `/rooms/${id}`,
        icon: "cube-outline",
        subtitle: joinLabels(buildingName, record.floorLabel),
      };
    case "document":
      return {
        href: `/documents/${id}`,
        icon: DOCUMENT_ICONS[record.category],
        subtitle: joinLabels(formatDate(record.date), buildingName),
        value: formatOptionalAmount(record.amountMinor, record.currency, language),
      };
    case "event":
      return {
        href: `/events/${id}`,
        icon: EVENT_ICONS[record.category],
        subtitle: joinLabels(
          formatDate(record.date),
          buildingName,
          createExcerpt(record.description, query),
        ),
        value: formatOptionalAmount(record.amountMinor, record.currency, language),
      };
    case "task":
      return {
        href: `/tasks/${id}`,
        icon: DUE_ITEM_ICONS.task,
        subtitle: joinLabels(formatDate(record.dueDate), buildingName),
      };
    case "note":
      return {
        href: `/notes/${id}`,
        icon: "reader-outline",
        title: createExcerpt(record.title, query) ?? record.title,
        subtitle: joinLabels(buildingName, record.floorLabel),
      };
    case "photo":
      return {
        href: `/photos/${id}`,
        leading: <StoredImage path={record.path} className="h-[46px] w-[46px] rounded-2xl" />,
        subtitle: buildingName,
      };
  }
}

export default function SearchResultRow({
  record,
  query,
}: {
  record: SearchRecord;
  query: string;
}) {
  const router = useRouter();
  const { href, ...rowContent } = describeRecord(record, query, useFormatters());
  return <ListRow title={record.title} onPress={() => router.navigate(href)} {...rowContent} />;
}
