import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { LayoutStrip } from '../../component/fields/LayoutStrip';
import { Card } from '../../component/layout/Card';
import { SPACING } from '../../component/theme/tokens';
import { formatBitRange, getFieldWidth } from '../../utils/bits/bitRange';
import { getFieldMask } from '../../utils/bits/fieldMath';
import { formatHex } from '../../utils/bits/formatValue';
import { upsertField } from '../../utils/layout/createField';
import type { Field } from '../../utils/model/field';
import type { Layout } from '../../utils/model/register';
import { formatCount } from '../../utils/text/formatCount';

type FieldPreviewProps = { layout: Layout; field: Field | null };

const DRAWN_PROPERTIES = ['id', 'msb', 'lsb', 'color', 'access'];

/** Typing a name must not draw the strip again, which has up to 64 segments. */
function isDrawingEqual(previous: FieldPreviewProps, next: FieldPreviewProps): boolean {
  return (
    previous.layout === next.layout &&
    isEqual(pick(previous.field, DRAWN_PROPERTIES), pick(next.field, DRAWN_PROPERTIES))
  );
}

/** Shows where the edited field sits among the others. */
export const FieldPreview = memo(function FieldPreview({
  layout: { width, fields },
  field,
}: FieldPreviewProps): ReactNode {
  return (
    <Card style={styles.card}>
      <LayoutStrip
        layout={{ width, fields: field ? upsertField(fields, field) : fields }}
        highlightedFieldIds={field ? [field.id] : []}
      />
      <View style={styles.summary}>
        <AppText variant="monoSmall">
          {field
            ? `${formatBitRange(field)} · ${formatCount(getFieldWidth(field), 'bit')}`
            : 'No valid range'}
        </AppText>
        {field && (
          <AppText variant="monoSmall" color="textMuted">
            mask {formatHex(getFieldMask(field), width)}
          </AppText>
        )}
      </View>
    </Card>
  );
}, isDrawingEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
