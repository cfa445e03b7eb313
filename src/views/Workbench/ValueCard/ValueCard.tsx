import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../component/IconButton';
import { InlineError } from '../../../component/inputs/InlineError';
import { RadixChoice } from '../../../component/inputs/RadixChoice';
import { Card, CARD_PADDING } from '../../../component/layout/Card';
import { useMeasuredWidth } from '../../../component/layout/useMeasuredWidth';
import { useTheme } from '../../../component/theme/ThemeProvider';
import { SPACING } from '../../../component/theme/tokens';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { selectRegisterValue, selectWidth } from '../../../redux/layout/layoutSelectors';
import { formatHex, formatLiteral, RADIX_NAMES, RADIXES, type Radix } from '../../../utils/bits/formatValue';
import { useCopyText } from '../../shared/useCopyText';
import type { ValueEntryController } from '../useValueEntry';
import { ValueRow } from './ValueRow';

type ValueCardProps = { ownerId: string; controller: ValueEntryController };

const CARD_INSET = CARD_PADDING + 1;
const COPY_BUTTON_WIDTH = 28;

export function ValueCard({ ownerId, controller }: ValueCardProps): ReactNode {
  const { colors } = useTheme();
  const copyText = useCopyText();
  const store = useAppStore();
  const width = useAppSelector((state) => selectWidth(state, ownerId));
  const [cardWidth, handleLayout] = useMeasuredWidth();
  const { session } = controller;
  const problem = session?.problem;
  const copyRadix = session?.radix ?? 16;
  const activeColor = problem ? colors.error : colors.text;

  function copyValue(radix: Radix): void {
    const registerValue = selectRegisterValue(store.getState(), ownerId);
    copyText(formatLiteral(registerValue, radix, width), `${RADIX_NAMES[radix]} value`);
  }

  return (
    <Card onLayout={handleLayout} style={[styles.card, session && { borderColor: activeColor }]}>
      {RADIXES.map((radix) => (
        <ValueRow
          key={radix}
          radix={radix}
          ownerId={ownerId}
          width={width}
          rowWidth={cardWidth - 2 * CARD_INSET - (radix === 16 ? COPY_BUTTON_WIDTH : 0)}
          isActive={session?.radix === radix}
          invalidText={problem && session.radix === radix ? session.text : null}
          onPress={() => controller.selectRadix(radix)}
          onLongPress={() => copyValue(radix)}
        />
      ))}
      <IconButton
        icon="content-copy"
        size={18}
        color="textMuted"
        accessibilityLabel={`Copy ${RADIX_NAMES[copyRadix]} value`}
        onPress={() => copyValue(copyRadix)}
        style={styles.copyButton}
      />
      {problem && (
        <View style={styles.problem}>
          <InlineError message={problem.message} />
          {problem.status === 'ambiguous' && (
            <RadixChoice
              ambiguousValue={problem}
              onChoose={(value) => controller.replaceValue(formatHex(value))}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  copyButton: { position: 'absolute', top: 5, right: 0 },
  problem: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
