import partition from 'lodash/partition';
import truncate from 'lodash/truncate';
import { Fragment, memo, type ReactNode } from 'react';
import Svg, { Path, Rect, Text } from 'react-native-svg';

import { getFieldColor, getTintColor } from '../../../component/theme/colors';
import { useTheme } from '../../../component/theme/ThemeProvider';
import { MONO_CHARACTER_WIDTH_EM, TEXT_VARIANTS } from '../../../component/theme/typography';
import { extractFieldValue } from '../../../utils/bits/fieldMath';
import { findChoice } from '../../../utils/layout/decodeField';
import type { Field } from '../../../utils/model/field';
import type { Lane } from '../../../utils/trace/lanes/lane';
import { segmentLane, type LaneFrame, type Segment } from '../../../utils/trace/lanes/laneShapes';
import { getSampleValue, type Trace } from '../../../utils/trace/trace';
import { formatTracedValue } from '../../../utils/trace/tracedFields';

const { fontFamily, fontSize } = TEXT_VARIANTS.monoTinyStrong;
const CHARACTER_WIDTH = fontSize * MONO_CHARACTER_WIDTH_EM;
const SEGMENT_GAP = 2;
const LABEL_INSET = 5;
const MIN_TRUNCATED_LENGTH = 5;
const MIN_LABELLED_WIDTH = 12;
const MIN_BAR_WIDTH = 1.5;
const FILL_OPACITY = 0.13;

function isLabelled({ left, right, isMixed }: Segment, width: number): boolean {
  return !isMixed && (right - left >= MIN_LABELLED_WIDTH || left < 0 || right > width);
}

/** A label with too little room gives way to the raw number, which still tells two runs apart. */
function fitLabel(field: Field, fieldValue: bigint, maxLength: number): string {
  const label = findChoice(field, fieldValue)?.label;
  const truncatedLabel = truncate(label, {
    length: Math.max(maxLength, MIN_TRUNCATED_LENGTH),
    omission: '…',
  });
  const labels =
    label === undefined
      ? [`${formatTracedValue(field, fieldValue)}?`, '?']
      : [truncatedLabel, `${fieldValue}`];
  return labels.find(({ length }) => length <= maxLength) ?? '';
}

/** Runs too narrow for a label are solid bars, all in one path, so a one-sample state stands out. */
export const ChoiceSegments = memo(function ChoiceSegments(
  props: LaneFrame & { trace: Trace; lane: Lane },
): ReactNode {
  const { trace, lane, width, height } = props;
  const theme = useTheme();
  const fieldColor = getFieldColor(theme, lane.field);
  const [labelledSegments, barSegments] = partition(segmentLane(lane, props), (segment) =>
    isLabelled(segment, width),
  );
  const bars = barSegments.map(({ left, right }) => {
    const barWidth = Math.max(MIN_BAR_WIDTH, Math.round(right - left) - 1);
    return `M${Math.min(Math.round(left), width - barWidth)} 0h${barWidth}v${height}h${-barWidth}z`;
  });

  return (
    <Svg width={width} height={height}>
      {labelledSegments.map((segment, index) => {
        const left = Math.max(segment.left, 0);
        const right = Math.min(segment.right, width);
        const fieldValue = extractFieldValue(getSampleValue(trace, segment.sampleIndex), lane.field);
        const color = findChoice(lane.field, fieldValue) ? fieldColor : theme.colors.warning;
        const maxLength = Math.floor((right - left - 2 * SEGMENT_GAP) / CHARACTER_WIDTH);
        const label = fitLabel(lane.field, fieldValue, maxLength);
        const labelWidth = label.length * CHARACTER_WIDTH;
        return (
          <Fragment key={index}>
            <Rect
              x={left + SEGMENT_GAP / 2}
              width={Math.max(0, right - left - SEGMENT_GAP)}
              height={height}
              rx={5}
              fill={color}
              fillOpacity={FILL_OPACITY}
            />
            {/* Opaque, so that the cursor does not strike through the label. */}
            <Rect
              x={(left + right - labelWidth) / 2}
              y={LABEL_INSET}
              width={labelWidth}
              height={height - 2 * LABEL_INSET}
              fill={getTintColor(theme, color)}
            />
            <Text
              x={(left + right) / 2}
              y={height / 2 + 4}
              textAnchor="middle"
              fontFamily={fontFamily}
              fontSize={fontSize}
              fill={color}
            >
              {label}
            </Text>
          </Fragment>
        );
      })}
      <Path d={bars.join('')} fill={fieldColor} />
    </Svg>
  );
});
