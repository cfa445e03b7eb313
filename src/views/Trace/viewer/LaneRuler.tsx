import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { CARD_PADDING } from '../../../component/layout/Card';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../redux/hooks';
import { selectCursorIndex, selectViewport } from '../../../redux/trace/traceSelectors';
import { getSampleAtFraction } from '../../../utils/trace/lanes/viewport';
import { findTimestamp } from '../../../utils/trace/reader/logTokens';
import { getLineText } from '../../../utils/trace/reader/sourceLines';
import { getLineNumber, type Trace } from '../../../utils/trace/trace';

/** Names the cursor's line and the visible lines, above a bar that shows their position in the trace. */
export function LaneRuler({ trace }: { trace: Trace }): ReactNode {
  const styles = useStyles();
  const viewport = useAppSelector(selectViewport);
  const cursorIndex = useAppSelector(selectCursorIndex);
  const { sampleCount } = trace;
  const getLineAt = (fraction: number): number =>
    getLineNumber(trace, getSampleAtFraction(viewport, fraction, sampleCount));
  const timestamp = findTimestamp(getLineText(trace.text, trace, cursorIndex));
  return (
    <View style={styles.ruler}>
      <View style={styles.labels}>
        <AppText
          variant="monoTinyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.cursorLabel}
        >
          line {getLineNumber(trace, cursorIndex)}
          {timestamp && ` · ${timestamp}`}
        </AppText>
        <AppText
          aria-label={`Showing lines ${getLineAt(0)} to ${getLineAt(1)}`}
          variant="monoTiny"
          color="textMuted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {getLineAt(0)}–{getLineAt(1)}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={{ flexGrow: viewport.start }} />
        <View style={[styles.thumb, { flexGrow: viewport.span }]} />
        <View style={{ flexGrow: Math.max(0, sampleCount - viewport.start - viewport.span) }} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ruler: {
    gap: SPACING.xs,
    paddingHorizontal: CARD_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  cursorLabel: { flex: 1 },
  track: { flexDirection: 'row', height: 3, borderRadius: 2, backgroundColor: colors.surfaceRaised },
  thumb: { minWidth: 6, borderRadius: 2, backgroundColor: colors.outline },
}));
