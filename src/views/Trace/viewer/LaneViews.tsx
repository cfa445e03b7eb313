import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getFieldColor } from '../../../component/theme/colors';
import { useTheme } from '../../../component/theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../../component/theme/tokens';
import { useCharacterWidth } from '../../../component/theme/useCharacterWidth';
import { formatCount } from '../../../utils/text/formatCount';
import { describeValueRange, formatDecodedField } from '../../../utils/trace/describeSample';
import type { Lane } from '../../../utils/trace/lanes/lane';
import { plotLane, plotMarkers, type LaneFrame } from '../../../utils/trace/lanes/laneShapes';
import { getSampleValue, type Trace } from '../../../utils/trace/trace';
import { ChoiceSegments } from './ChoiceSegments';
import { CompactText } from './CompactText';
import { LANE_TITLE_HEIGHT } from './laneLayout';

type PathGraphProps = { path: string; color: string; width: number; height: number };
type LaneRowProps = { title: string; value: string; color: string; children?: ReactNode };

const STROKE_WIDTH = 2;

function LaneRow({ title, value, color, children }: LaneRowProps): ReactNode {
  // The background keeps the text readable where the cursor passes behind it.
  const backgroundColor = useTheme().colors.surface;
  return (
    <View accessible role="img" aria-label={`${title}: ${value}`}>
      <View style={styles.titleRow}>
        <CompactText
          variant="monoTinyStrong"
          ellipsizeMode="middle"
          style={[styles.title, { color, backgroundColor }]}
        >
          {title}
        </CompactText>
        <CompactText variant="monoTinyStrong" style={[styles.value, { backgroundColor }]}>
          {value}
        </CompactText>
      </View>
      {children}
    </View>
  );
}

function PathGraph({ path, color, width, height }: PathGraphProps): ReactNode {
  return (
    <Svg width={width} height={height} viewBox={`0 ${-STROKE_WIDTH / 2} ${width} ${height}`}>
      <Path d={path} fill="none" stroke={color} strokeWidth={STROKE_WIDTH} strokeLinejoin="round" />
    </Svg>
  );
}

export function FieldLane(props: LaneFrame & { trace: Trace; lane: Lane; cursorIndex: number }): ReactNode {
  const { trace, lane, viewport, width, height, cursorIndex } = props;
  const { field, kind } = lane;
  const color = getFieldColor(useTheme(), field);
  const characterWidth = useCharacterWidth('monoTinyStrong', MAX_COMPACT_FONT_SCALE);
  const plot = useMemo(
    () =>
      kind === 'number' || kind === 'flag'
        ? plotLane(lane, { viewport, width, height: height - STROKE_WIDTH })
        : null,
    [lane, kind, viewport, width, height],
  );

  const cursorValue = formatDecodedField(field, getSampleValue(trace, cursorIndex));
  const valueRange =
    kind === 'number' && plot
      ? describeValueRange(
          field,
          getSampleValue(trace, plot.bottomIndex),
          getSampleValue(trace, plot.topIndex),
        )
      : null;
  const rangeTitle = `${field.name} · ${valueRange}`;
  const hasRoomForRange = `${rangeTitle}  ${cursorValue}`.length * characterWidth <= width;
  return (
    <LaneRow
      title={valueRange !== null && hasRoomForRange ? rangeTitle : field.name}
      value={kind === 'constant' ? `always ${cursorValue}` : cursorValue}
      color={color}
    >
      {plot && <PathGraph path={plot.path} color={color} width={width} height={height} />}
      {kind === 'choice' && (
        <ChoiceSegments trace={trace} lane={lane} viewport={viewport} width={width} height={height} />
      )}
    </LaneRow>
  );
}

export function AnomalyLane({
  anomalyIndexes,
  viewport,
  width,
  height,
}: LaneFrame & { anomalyIndexes: Uint32Array }): ReactNode {
  const color = useTheme().colors.warning;
  const path = useMemo(
    () => plotMarkers(anomalyIndexes, { viewport, width, height }),
    [anomalyIndexes, viewport, width, height],
  );
  return (
    <LaneRow title="Anomalies" value={formatCount(anomalyIndexes.length, 'sample')} color={color}>
      <PathGraph path={path} color={color} width={width} height={height} />
    </LaneRow>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    height: LANE_TITLE_HEIGHT,
  },
  title: { flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '70%' },
});
