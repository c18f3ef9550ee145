import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FloorPlan from "@/components/floor-plan/floor-plan";
import EmptyFloor from "@/components/floors/empty-floor";
import FloorFooter from "@/components/floors/floor-footer";
import FloorMenu from "@/components/floors/floor-menu";
import { useImportScan } from "@/components/floors/use-import-scan";
import NotesAndPhotosStrip from "@/components/photos/notes-and-photos-strip";
import RoomRow from "@/components/rooms/room-row";
import { LabeledValue } from "@/components/ui/labeled-value";
import { ListScreen } from "@/components/ui/list-screen";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { SectionHeader } from "@/components/ui/section-header";
import { findFloor } from "@/database/floors";
import { listRooms } from "@/database/rooms";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";

export default function FloorDetailScreen() {
  const { floorId } = useLocalSearchParams<{ floorId: string }>();
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTotalArea } = useFormatters();
  const canScan = useServices().roomScanner.isSupported();
  const floor = useDatabaseQuery(findFloor, floorId);
  const rooms = useDatabaseQuery(listRooms, floorId);
  const [importScan, isImporting] = useImportScan(floorId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!floor) return <MissingRecordScreen />;

  const hasRooms = rooms.length > 0;
  const openRoom = (roomId: string): void => router.navigate(`/rooms/${roomId}`);

  const listHeader = (
    <>
      <View className="gap-3">
        {isImporting && (
          <NoticeBanner
            icon="hourglass-outline"
            tone="info"
            message={t("capture.import.running")}
          />
        )}
        {!canScan && <NoticeBanner message={t("floors.noLidar.title")} />}
        {hasRooms ? (
          <FloorPlan
            name={floor.label}
            rooms={rooms}
            onRoomPress={openRoom}
            onOpenViewer={() => router.navigate(`/floors/${floorId}/viewer`)}
          />
        ) : (
          <EmptyFloor canScan={canScan} onImport={importScan} />
        )}
      </View>
      <NotesAndPhotosStrip buildingId={floor.buildingId} floorId={floorId} />
      {hasRooms && <SectionHeader title={t("buildings.roomCount", { count: rooms.length })} />}
    </>
  );

  return (
    <>
      <ListScreen
        navigation="back"
        overline={floor.building.name}
        title={floor.label}
        titleAccessory={
          <LabeledValue label={t("buildings.detail.floorArea")} value={formatTotalArea(rooms)} />
        }
        actions={[
          {
            icon: "move",
            label: t("floors.arrange"),
            disabled: !hasRooms,
            onPress: () => router.navigate(`/floors/${floorId}/arrange`),
          },
          {
            icon: "share-outline",
            label: t("floors.export"),
            onPress: () =>
              router.navigate(`/buildings/${floor.buildingId}/export?floorId=${floorId}`),
          },
          {
            icon: "ellipsis-horizontal",
            label: t("common.more"),
            onPress: () => setIsMenuOpen(true),
          },
        ]}
        listHeader={listHeader}
        data={rooms}
        keyExtractor={(room) => room.id}
        renderItem={({ item, index }) => (
          <RoomRow room={item} roomNumber={index + 1} onPress={() => openRoom(item.id)} />
        )}
        footer={
          <FloorFooter
            floorId={floorId}
            canScan={canScan}
            isImporting={isImporting}
            onImport={importScan}
          />
        }
      />
      <FloorMenu
        floor={floor}
        hasRooms={hasRooms}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onImport={importScan}
      />
    </>
  );
}
