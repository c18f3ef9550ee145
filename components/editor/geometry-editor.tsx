import { View } from "react-native";
import EditorCanvas from "@/components/editor/editor-canvas";
import OpeningPanel from "@/components/editor/opening-panel";
import type { RoomEditor } from "@/components/editor/use-room-editor";
import WallPanel from "@/components/editor/wall-panel";
import { buildRoomDrawing, computeRoomDrawingBounds } from "@/domain/editor/editor-drawing";
import { getSelectionHighlight } from "@/domain/editor/highlight";
import { findSelectedOpening, findTargetAt } from "@/domain/editor/selection";
import { getOppositeEnd } from "@/domain/editor/sides";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { transformRoomGeometry } from "@/domain/geometry/placements";
import { computeDistance } from "@/domain/geometry/points";
import { computeAngle } from "@/domain/geometry/segments";
import type { Point } from "@/domain/geometry/types";
import { type RoomRecord, measureGeometry } from "@/domain/rooms";
import { useFormatters } from "@/hooks/use-formatters";

/** A handle takes only the nearer taps, so that a short adjoining wall can still be selected. */
const HANDLE_TOLERANCE_FRACTION = 0.5;

/** placement only turns the plan on the screen. */
interface GeometryEditorProps extends Pick<RoomRecord, "roomType" | "placement" | "isEstimate"> {
  editor: RoomEditor;
}

/** The plan of a closed room, with the fields of the selected wall or opening. */
export default function GeometryEditor({ editor, ...roomFields }: GeometryEditorProps) {
  const { formatArea } = useFormatters();
  const { draft, selection, dispatch } = editor;
  const room = { ...measureGeometry(draft.geometry), ...roomFields, id: "draft", name: "" };
  const floor = buildFloorGeometry([room]);
  const placedGeometry = transformRoomGeometry(room, room.placement);
  const highlight = getSelectionHighlight(placedGeometry, selection);
  const opening = findSelectedOpening(room, selection);

  function handleTap(point: Point, toleranceM: number): void {
    const fixedEnd = getOppositeEnd(selection.movingEnd);
    const handleDistanceM = computeDistance(point, highlight.segment[fixedEnd]);
    if (!opening && handleDistanceM < toleranceM * HANDLE_TOLERANCE_FRACTION) {
      dispatch({ type: "setMovingEnd", movingEnd: fixedEnd });
      return;
    }
    const target = findTargetAt(placedGeometry, point, toleranceM);
    dispatch({ type: "tapPlan", target: target ?? { sideId: selection.sideId, openingId: null } });
  }

  return (
    <View className="gap-5">
      <EditorCanvas
        bounds={computeRoomDrawingBounds(floor)}
        buildDrawing={(options) => buildRoomDrawing(floor, options)}
        highlight={highlight}
        areaText={formatArea(room.areaM2, room.isEstimate)}
        onTap={handleTap}
      />
      {opening ? (
        <OpeningPanel
          editor={editor}
          opening={opening}
          wallAngle={computeAngle(highlight.segment)}
        />
      ) : (
        <WallPanel editor={editor} />
      )}
    </View>
  );
}
