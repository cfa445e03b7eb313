import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { IconButton } from '../../component/IconButton';
import { CARD_PADDING, RowGroup } from '../../component/layout/Card';
import { SPACING } from '../../component/theme/tokens';
import type { TextVariant } from '../../component/theme/typography';
import { formatHex } from '../../utils/bits/formatValue';
import { formatWriteStatement } from '../../utils/inspector/describeWrite';
import type { WritePlan } from '../../utils/inspector/previewWrite';
import type { RegisterWidth } from '../../utils/model/register';
import { useCopyText } from '../shared/useCopyText';

type CopyRowProps = { label: string; noun: string; text: string; variant: TextVariant };

function CopyRow({ label, noun, text, variant }: CopyRowProps): ReactNode {
  const copyText = useCopyText();
  return (
    <View style={styles.row}>
      <View style={styles.textBlock}>
        <AppText variant="small" color="textMuted">
          {label}
        </AppText>
        <AppText variant={variant} selectable>
          {text}
        </AppText>
      </View>
      <IconButton
        icon="content-copy"
        size={18}
        color="textMuted"
        accessibilityLabel={`Copy ${noun}`}
        onPress={() => copyText(text, noun)}
      />
    </View>
  );
}

export function WritePlanCard({ plan, width }: { plan: WritePlan; width: RegisterWidth }): ReactNode {
  return (
    <RowGroup>
      <CopyRow
        label="Safe value to write"
        noun="value"
        variant="monoLarge"
        text={formatHex(plan.writeValue, width)}
      />
      <CopyRow
        label="In C, for any value read"
        noun="C statement"
        variant="monoCaption"
        text={formatWriteStatement(plan, width)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CARD_PADDING,
    paddingRight: SPACING.xs,
    paddingVertical: 10,
  },
  textBlock: { flex: 1, gap: 2 },
});
