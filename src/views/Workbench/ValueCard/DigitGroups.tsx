import chunk from 'lodash/chunk';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { MONO_CHARACTER_WIDTH_EM } from '../../../component/theme/typography';
import { groupDigits, type Radix } from '../../../utils/bits/formatValue';

type DigitGroupsProps = { digits: string; radix: Radix; availableWidth: number };

const MAX_FONT_SIZES: Record<Radix, number> = { 16: 28, 10: 15, 2: 13 };
const GROUPS_PER_LINE = 8;
const GROUP_GAP_EM = 0.4;
const LINE_HEIGHT_EM = 1.3;

type GroupProps = { text: string; fontSize: number; kind: 'prefix' | 'strong' | 'regular' };

const Group = memo(function Group({ text, fontSize, kind }: GroupProps): ReactNode {
  const marginRight = kind === 'prefix' ? 0 : fontSize * GROUP_GAP_EM;
  return (
    <AppText
      variant={kind === 'strong' ? 'monoStrong' : 'mono'}
      color={kind === 'prefix' ? 'textMuted' : 'text'}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM), marginRight }}
    >
      {text}
    </AppText>
  );
});

/** Draws a number in nibble groups, at the largest size at which no digit is cut off. */
export function DigitGroups({ digits, radix, availableWidth }: DigitGroupsProps): ReactNode {
  const prefix = radix === 16 ? '0x' : '';
  const lines = chunk(radix === 10 ? [digits] : groupDigits(digits).split(' '), GROUPS_PER_LINE);
  const getLineWidthEm = (groups: string[]): number =>
    (prefix + groups.join('')).length * MONO_CHARACTER_WIDTH_EM + groups.length * GROUP_GAP_EM;
  const fittingFontSize = availableWidth / Math.max(...lines.map(getLineWidthEm));
  const fontSize = Math.min(MAX_FONT_SIZES[radix], Math.floor(fittingFontSize));

  return (
    <View>
      {lines.map((groups, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {prefix !== '' && <Group text={prefix} fontSize={fontSize} kind="prefix" />}
          {groups.map((group, groupIndex) => (
            <Group
              key={groupIndex}
              text={group}
              fontSize={fontSize}
              kind={radix === 16 ? 'strong' : 'regular'}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
});
