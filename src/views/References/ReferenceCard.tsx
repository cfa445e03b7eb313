import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { ReferenceStatusBadge } from '../../component/evidence/ReferenceStatusBadge';
import { CARD_PADDING, Divider, RowGroup } from '../../component/layout/Card';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import { Touchable } from '../../component/Touchable';
import { formatHex } from '../../utils/bits/formatValue';
import { REFERENCE_STATUS_LABELS, type ReferenceInput } from '../../utils/model/reference';
import type { Layout } from '../../utils/model/register';
import { compareReference } from '../../utils/references/compareReference';
import { decodeCheckedFields } from '../../utils/references/expectedValues';
import { ReferenceTable } from './ReferenceTable';

const MAX_CARD_ROW_COUNT = 5;

type ReferenceCardProps = {
  reference: ReferenceInput;
  layout: Layout;
  onPress: () => void;
  onUpdateExpected: () => void;
};

export function ReferenceCard({
  reference,
  layout,
  onPress,
  onUpdateExpected,
}: ReferenceCardProps): ReactNode {
  const styles = useStyles();
  const rawValueText = formatHex(BigInt(reference.rawValue), layout.width);
  // Any layout change makes a reference stale, so a failed one still fails against the current layout.
  const failure = reference.lastStatus === 'fail' ? compareReference(reference, layout, 'failing') : null;
  const isUpdatable =
    failure?.overflowMessage === null && Object.keys(decodeCheckedFields(reference, layout)).length > 0;
  return (
    <RowGroup>
      <Touchable
        aria-label={`${reference.name}, ${REFERENCE_STATUS_LABELS[reference.lastStatus]}`}
        accessibilityHint={`${rawValueText}. Shows expected and actual values`}
        onPress={onPress}
        style={styles.content}
        pressedStyle={styles.pressed}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="bodyStrong">{reference.name}</AppText>
            <AppText variant="monoSmall" color="textMuted">
              {rawValueText}
            </AppText>
          </View>
          <ReferenceStatusBadge status={reference.lastStatus} />
        </View>
        {failure && <Divider />}
        {failure && <ReferenceTable comparison={failure} maxRowCount={MAX_CARD_ROW_COUNT} />}
      </Touchable>
      {isUpdatable && (
        <View style={styles.action}>
          <Button
            label="Update expected values"
            accessibilityLabel={`Update expected values of ${reference.name}`}
            icon="sync"
            variant="plain"
            size="small"
            onPress={onUpdateExpected}
          />
        </View>
      )}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 10, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
  pressed: { backgroundColor: colors.surfaceRaised },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  action: { padding: SPACING.xs },
}));
