import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { ThumbnailButton } from "@/components/ui/thumbnail-button";
import type { InquiryWithPhotos } from "@/database/inquiries";
import { listSummaryRows } from "@/domain/trades/inquiry-summary";
import { useFormatters } from "@/hooks/use-formatters";

/** Everything that the recipient of inquiry gets. */
export default function InquiryContent({ inquiry }: { inquiry: InquiryWithPhotos }) {
  const { t } = useTranslation();
  const router = useRouter();
  const rows = listSummaryRows(inquiry, t, useFormatters());
  return (
    <View className="gap-3">
      <AppText selectable>{inquiry.description}</AppText>
      {inquiry.photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {inquiry.photos.map(({ id, path }, index) => (
            <ThumbnailButton
              key={id}
              path={path}
              label={t("inquiries.photoLabel", { number: index + 1 })}
              onPress={() => router.navigate(`/inquiries/${inquiry.id}/photo?photoId=${id}`)}
            />
          ))}
        </View>
      )}
      <View>
        {rows.map(({ label, value }) => (
          <View
            key={label}
            accessible
            className="flex-row flex-wrap justify-between gap-x-4 border-b border-border py-2.5"
          >
            <AppText variant="secondary">{label}</AppText>
            <AppText variant="action" className="max-w-full grow text-right">
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
