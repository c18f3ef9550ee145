import { useMemo, useState } from "react";
import type { FloorStack } from "@/database/floor-stack";
import { updateFloor } from "@/database/floors";
import { updateRoom } from "@/database/rooms";
import {
  type ArrangeScene,
  buildFloorScene,
  buildRoomsScene,
} from "@/domain/arrange/arrange-scene";
import { type RoomOverlap, findOverlaps } from "@/domain/arrange/overlaps";
import { computeUprightPlacement } from "@/domain/floor-plan/floor-geometry";
import { composePlacements, invertPlacement } from "@/domain/geometry/placements";
import type { Placement } from "@/domain/geometry/types";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";

type PlacementChange =
  | { kind: "room"; id: string; placement: Placement }
  | { kind: "floor"; id: string; placement: Placement | null };

export interface Arrangement {
  scene: ArrangeScene;
  overlaps: RoomOverlap[];
  /** The id of a room, or of the floor. */
  selectedId: string;
  canUndo: boolean;
  selectShape: (id: string) => void;
  /** Stores a placement given in scene coordinates. Returns false if the write failed. */
  moveShape: (id: string, placement: Placement) => boolean;
  resetFloorPlacement: () => void;
  undoMove: () => void;
}

/** floor must have at least one room. */
export function useArrangement({ floor, floorBelow }: FloorStack): Arrangement {
  const { database } = useServices();
  const { showError } = useToast();
  const [selectedId, selectShape] = useState(floor.rooms[floor.rooms.length - 1].id);
  const [undoChanges, setUndoChanges] = useState<PlacementChange[]>([]);
  // Fixed when the screen opens: turning a large room must not turn the whole view.
  const [uprightPlacement] = useState(() => computeUprightPlacement(floor.rooms));
  const backdropFloor = selectedId === floor.id ? floorBelow : undefined;

  const { scene, overlaps } = useMemo(() => {
    if (backdropFloor) return { scene: buildFloorScene(floor, backdropFloor), overlaps: [] };
    const rooms = floor.rooms.map((room) => ({
      ...room,
      placement: composePlacements(room.placement, uprightPlacement),
    }));
    return { scene: buildRoomsScene(rooms), overlaps: findOverlaps(rooms) };
  }, [floor, backdropFloor, uprightPlacement]);

  function writeChange(change: PlacementChange, nextUndoChanges: PlacementChange[]): boolean {
    try {
      if (change.kind === "room") updateRoom(database, change.id, { placement: change.placement });
      else updateFloor(database, change.id, { placement: change.placement });
    } catch (error) {
      showError(error);
      return false;
    }
    selectShape(change.id);
    setUndoChanges(nextUndoChanges);
    return true;
  }

  function moveFloor(placement: Placement | null): boolean {
    const undoChange: PlacementChange = {
      kind: "floor",
      id: floor.id,
      placement: floor.storedPlacement,
    };
    return writeChange({ ...undoChange, placement }, [...undoChanges, undoChange]);
  }

  function moveShape(id: string, scenePlacement: Placement): boolean {
    const room = floor.rooms.find((candidate) => candidate.id === id);
    if (!room) return moveFloor(scenePlacement);
    const undoChange: PlacementChange = { kind: "room", id, placement: room.placement };
    const placement = composePlacements(scenePlacement, invertPlacement(uprightPlacement));
    return writeChange({ ...undoChange, placement }, [...undoChanges, undoChange]);
  }

  return {
    scene,
    overlaps,
    selectedId,
    canUndo: undoChanges.length > 0,
    selectShape,
    moveShape,
    resetFloorPlacement: () => moveFloor(null),
    undoMove: () => writeChange(undoChanges[undoChanges.length - 1], undoChanges.slice(0, -1)),
  };
}
