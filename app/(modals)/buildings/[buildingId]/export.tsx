import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FormatGrid from "@/components/export/format-grid";
import SectionChecklist from "@/components/export/section-checklist";
import { FilterChips } from "@/components/ui/choice-chips";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { TaskFooter } from "@/components/ui/task-footer";
import { findBuilding } from "@/database/buildings";
import { listFloors } from "@/database/floors";
import {
  DEFAULT_EXPORT_SECTIONS,
  hasSelectableSections,
  listAvailableFormats,
  listScopeSections,
  type ExportFormat,
} from "@/domain/export/export-options";
import { joinLabels } from "@/domain/labels";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFileExport } from "@/hooks/use-file-export";
import { useServices } from "@/hooks/use-services";
import { createExport } from "@/services/export/create-export";

export default function ExportScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { task, exportFile } = useFileExport();
  const { buildingId, floorId: initialFloorId } = useLocalSearchParams<{
    buildingId: string;
    floorId?: string;
  }>();
  const building = useDatabaseQuery(findBuilding, buildingId);
  const floors = useDatabaseQuery(listFloors, buildingId);
  const [selectedFloorId, setSelectedFloorId] = useState(initialFloorId ?? null);
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>("pdf");
  const [sections, setSections] = useState(DEFAULT_EXPORT_SECTIONS);
  if (!building) return <MissingRecordScreen />;

  const selectedFloor = floors.find((floor) => floor.id === selectedFloorId);
  const scope = { buildingId, floorId: selectedFloor?.id ?? null };
  const roomCount =
    selectedFloor?.roomCount ?? floors.reduce((total, floor) => total + floor.roomCount, 0);
  const formats = listAvailableFormats(roomCount);
  const format = formats.includes(selectedFormat) ? selectedFormat : "pdf";
  const scopeOptions = [
    { value: null, label: t("export.wholeBuilding") },
    ...floors.map((floor) => ({ value: floor.id, label: floor.label })),
  ];

  return (
    <ScreenContainer
      navigation="close"
      overline={joinLabels(building.name, selectedFloor?.label)}
      title={t("export.title")}
      footer={
        <TaskFooter task={task}>
          <PillButton
            icon="share-outline"
            label={t("export.start", { formatName: format.toUpperCase() })}
            onPress={() =>
              exportFile((control) =>
                createExport(services, { ...scope, format, sections }, control),
              )
            }
          />
        </TaskFooter>
      }
    >
      <View style={{ pointerEvents: task.state.status === "running" ? "none" : "auto" }}>
        <View className="gap-4">
          {scopeOptions.length > 1 && (
            <FilterChips
              label={t("export.scope")}
              options={scopeOptions}
              value={scope.floorId}
              onChange={setSelectedFloorId}
            />
          )}
          <FormatGrid formats={formats} value={format} onChange={setSelectedFormat} />
          {roomCount === 0 && <NoticeBanner message={t("export.needsRooms")} />}
        </View>
        {hasSelectableSections(format) && (
          <SectionChecklist
            sections={listScopeSections(scope)}
            selectedSections={sections}
            onChange={setSections}
          />
        )}
      </View>
    </ScreenContainer>
  );
}
