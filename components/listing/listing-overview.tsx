import { useTranslation } from "react-i18next";
import ListingCard, { type ListingProps } from "@/components/listing/listing-card";
import ListingStepRows from "@/components/listing/listing-step-rows";
import { useSharePlanImage } from "@/components/listing/use-share-plan-image";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { SectionHeader } from "@/components/ui/section-header";
import { TaskFooter } from "@/components/ui/task-footer";
import { listFloors } from "@/database/floors";
import { deleteListing } from "@/database/listings";
import { LISTING_STEPS, type ListingStep } from "@/domain/listing/listing";
import { describeMissingFields, listMissingFields } from "@/domain/listing/missing-fields";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFileExport } from "@/hooks/use-file-export";
import { useServices } from "@/hooks/use-services";
import { createListingPdf } from "@/services/listing/listing-pdf";

interface ListingOverviewProps extends ListingProps {
  onEdit: (step: ListingStep) => void;
}

export default function ListingOverview({ building, listing, onEdit }: ListingOverviewProps) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const sharePlanImage = useSharePlanImage();
  const { task, exportFile } = useFileExport();
  const floorsWithRooms = useDatabaseQuery(listFloors, building.id).filter(
    (floor) => floor.roomCount > 0,
  );

  const [confirmDeletion] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("listing.deletion.title"),
      message: t("listing.deletion.message"),
    });
    if (isConfirmed) deleteListing(services.database, building.id);
  });

  async function exportListing(): Promise<void> {
    const missingFields = listMissingFields(listing, building);
    const incompleteStep = LISTING_STEPS.find((step) => missingFields[step].length > 0);
    if (incompleteStep) {
      const actionId = await services.dialogPresenter.showDialog({
        title: t("listing.incomplete.title"),
        message: describeMissingFields(t, Object.values(missingFields).flat()),
        actions: [
          { id: "complete", label: t("listing.incomplete.complete"), style: "cancel" },
          { id: "export", label: t("listing.incomplete.export") },
        ],
      });
      if (actionId === "complete") onEdit(incompleteStep);
      if (actionId !== "export") return;
    }
    await exportFile((control) => createListingPdf(services, building.id, control));
  }

  return (
    <ScreenContainer
      navigation="close"
      overline={building.name}
      title={t("listing.title")}
      actions={[{ icon: "trash-outline", label: t("listing.delete"), onPress: confirmDeletion }]}
      footer={
        <TaskFooter task={task}>
          <PillButton icon="share-outline" label={t("listing.exportPdf")} onPress={exportListing} />
        </TaskFooter>
      }
    >
      <ListingCard building={building} listing={listing} />
      <SectionHeader title={t("listing.contents")} />
      <ListingStepRows
        building={building}
        listing={listing}
        floorsWithRooms={floorsWithRooms}
        onEdit={onEdit}
      />
      <AppText variant="secondary" className="pt-3">
        {t("listing.legalNotice")}
      </AppText>
      {floorsWithRooms.length > 0 && <SectionHeader title={t("listing.planImage.title")} />}
      {floorsWithRooms.map((floor) => (
        <ListRow
          key={floor.id}
          icon="image-outline"
          title={floor.label}
          subtitle={t("listing.planImage.format")}
          aria-label={t("listing.planImage.share", { floorLabel: floor.label })}
          trailing={<Icon name="share-outline" />}
          onPress={() => sharePlanImage(floor)}
        />
      ))}
    </ScreenContainer>
  );
}
