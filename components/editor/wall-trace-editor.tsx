import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EditorCanvas from "@/components/editor/editor-canvas";
import FieldPair from "@/components/editor/field-pair";
import LengthInput from "@/components/editor/length-input";
import { useDescribeEditError } from "@/components/editor/use-describe-edit-error";
import type { WallTrace } from "@/components/editor/use-wall-trace";
import { AppText } from "@/components/ui/app-text";
import { LabeledTextInput } from "@/components/ui/labeled-text-input";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { attemptEdit } from "@/domain/editor/edit-error";
import { buildTraceDrawing } from "@/domain/editor/editor-drawing";
import { getTraceHighlight } from "@/domain/editor/highlight";
import { buildOutline, traceWalls } from "@/domain/editor/outline";
import { TURN_DIRECTIONS } from "@/domain/editor/wall-input";
import { computeBounds } from "@/domain/geometry/bounds";
import { findNearest } from "@/domain/geometry/nearest";
import { computeArea } from "@/domain/geometry/polygons";
import { computeDistanceToSegment } from "@/domain/geometry/segments";
import type { Point } from "@/domain/geometry/types";
import { roundArea } from "@/domain/units";
import { useFormatters } from "@/hooks/use-formatters";

function TracePlan({ trace: { steps, input, selectStep } }: { trace: WallTrace }) {
  const { formatArea } = useFormatters();
  const walls = traceWalls(steps);
  const { value: outline } = attemptEdit(() => buildOutline(steps));
  const highlight = getTraceHighlight(steps, input);

  function handleTap(point: Point, toleranceM: number): void {
    const wall = findNearest(
      walls,
      (candidate) => computeDistanceToSegment(point, candidate),
      toleranceM,
    );
    if (wall && wall !== walls[input.stepIndex]) selectStep(walls.indexOf(wall));
  }

  return (
    <EditorCanvas
      bounds={computeBounds(
        [...walls, highlight.segment].flatMap(({ start, end }) => [start, end]),
      )}
      buildDrawing={(options) => buildTraceDrawing(walls, outline, options)}
      highlight={highlight}
      areaText={outline && formatArea(roundArea(computeArea(outline)))}
      onTap={handleTap}
    />
  );
}

/** The plan of an open outline, with the length and turn of one wall. */
export default function WallTraceEditor({ trace }: { trace: WallTrace }) {
  const { t } = useTranslation();
  const { input, error, changeInput, submitWall } = trace;
  const { formatLength } = useFormatters();
  const describeEditError = useDescribeEditError();
  const isAngleError = error === "invalidAngle";
  const editedStep = trace.steps[input.stepIndex];
  const hasTurn = input.stepIndex > 0;

  return (
    <View className="gap-4">
      <TracePlan trace={trace} />
      <FieldPair>
        <LengthInput
          label={t("editor.trace.length", { number: input.stepIndex + 1 })}
          value={input.lengthText}
          placeholder={
            editedStep ? formatLength(editedStep.lengthM) : t("editor.trace.placeholder")
          }
          error={isAngleError ? undefined : describeEditError(error)}
          onChangeText={(lengthText) => changeInput({ lengthText })}
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={submitWall}
        />
        {hasTurn && (
          <LabeledTextInput
            label={t("editor.trace.angle")}
            value={input.angleText}
            error={isAngleError ? describeEditError(error) : undefined}
            onChangeText={(angleText) => changeInput({ angleText })}
            inputMode="decimal"
            selectTextOnFocus
            unit="°"
          />
        )}
      </FieldPair>
      {hasTurn && (
        <SegmentedControl
          label={t("editor.trace.turn")}
          options={TURN_DIRECTIONS.map((value) => ({
            value,
            label: t(`editor.trace.turns.${value}`),
          }))}
          value={input.turnDirection}
          onChange={(turnDirection) => changeInput({ turnDirection })}
        />
      )}
      <AppText variant="secondary">
        {t(hasTurn ? "editor.trace.hint" : "editor.trace.start")}
      </AppText>
    </View>
  );
}
