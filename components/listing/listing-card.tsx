import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { LabeledValue } from "@/components/ui/labeled-value";
import { StoredImage } from "@/components/ui/stored-image";
import { listListingPhotos } from "@/database/listings";
import type { Building } from "@/database/schema/buildings";
import type { Listing } from "@/domain/listing/listing";
import { describeOffer, listKeyFigures } from "@/domain/listing/listing-texts";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";

export interface ListingProps {
  building: Building;
  listing: Listing;
}

/** Shows the top of the exposé's first page. */
export default function ListingCard({ building, listing }: ListingProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const coverPhoto = useDatabaseQuery(listListingPhotos, building.id).at(0);
  const context = { listing, building, t, formatters };
  const figures = listKeyFigures(context);
  return (
    <Card className="overflow-hidden">
      {coverPhoto && (
        <StoredImage
          path={coverPhoto.path}
          label={t("listing.fields.cover")}
          className="aspect-video w-full"
        />
      )}
      <View className="gap-1 p-5">
        <AppText variant="label">{describeOffer(context)}</AppText>
        <AppText variant="heading">{listing.headline}</AppText>
        <View className="flex-row flex-wrap gap-x-4">
          {figures.map((figure) => (
            <LabeledValue key={figure.label} className="min-w-[45%] pt-3" {...figure} />
          ))}
        </View>
      </View>
    </Card>
  );
}
