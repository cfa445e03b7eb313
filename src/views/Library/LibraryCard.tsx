import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { DiagnosticBadge } from '../../component/fields/DiagnosticBadge';
import { LayoutStrip } from '../../component/fields/LayoutStrip';
import { IconButton } from '../../component/IconButton';
import { Checkbox } from '../../component/inputs/Checkbox';
import { TouchableCard } from '../../component/layout/Card';
import { MIN_TOUCH_SIZE, SPACING } from '../../component/theme/tokens';
import { formatAddress } from '../../utils/bits/formatValue';
import { describeLayout } from '../../utils/layout/describeLayout';
import { diagnoseLayout } from '../../utils/layout/diagnostics/diagnoseLayout';
import { countDiagnostics, describeDiagnosticCounts } from '../../utils/layout/diagnostics/diagnostic';
import type { Field } from '../../utils/model/field';
import { isTemplate, type LayoutOwner } from '../../utils/model/layoutOwner';

type LibraryCardProps = {
  owner: LayoutOwner;
  fields: Field[];
  /** A prop, so that the memoized card renders again when the text changes with time. */
  editTimeText: string;
  matchedFieldName: string | undefined;
  /** When set, the card is a checkbox. */
  isSelected: boolean | undefined;
  onPress: (owner: LayoutOwner) => void;
  onFavoritePress: (owner: LayoutOwner) => void;
  onMenuPress: (owner: LayoutOwner) => void;
};

const NO_BREAK_SPACE = '\u00A0';

function joinParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export const LibraryCard = memo(function LibraryCard({
  owner,
  fields,
  editTimeText,
  matchedFieldName,
  isSelected,
  onPress,
  onFavoritePress,
  onMenuPress,
}: LibraryCardProps): ReactNode {
  const layout = useMemo(() => ({ width: owner.width, fields }), [owner.width, fields]);
  const diagnosticCounts = useMemo(() => countDiagnostics(diagnoseLayout(layout)), [layout]);
  const isSelectable = isSelected !== undefined;
  const isRecipe = isTemplate(owner) && owner.builtIn;
  const editTime = editTimeText.replace(/ /g, NO_BREAK_SPACE);
  const summary = joinParts(describeLayout(layout), isRecipe ? 'Built in' : editTime);
  const project = isTemplate(owner) ? null : owner;
  const names = joinParts(matchedFieldName && `Field ${matchedFieldName}`, project?.groupName);
  const address = project?.address && formatAddress(project.address);

  return (
    <View>
      <TouchableCard
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={owner.name}
        accessibilityHint={joinParts(names, address, summary, describeDiagnosticCounts(diagnosticCounts))}
        onPress={() => onPress(owner)}
        onLongPress={isSelectable ? undefined : () => onMenuPress(owner)}
        style={styles.card}
      >
        <View style={[styles.titleRow, !isSelectable && styles.titleRowBeforeActions]}>
          {isSelectable && <Checkbox isChecked={isSelected} />}
          <View style={styles.flexibleText}>
            <AppText variant="headline" numberOfLines={2}>
              {owner.name}
            </AppText>
            <View style={styles.locationRow}>
              {names !== '' && (
                <AppText variant="monoSmall" color="textMuted" numberOfLines={1} style={styles.names}>
                  {names}
                </AppText>
              )}
              {Boolean(address) && (
                <AppText variant="monoSmall" color="textMuted">
                  {address}
                </AppText>
              )}
            </View>
          </View>
        </View>
        <LayoutStrip layout={layout} />
        <View style={styles.summaryRow}>
          <AppText variant="caption" color="textMuted" style={styles.flexibleText}>
            {summary}
          </AppText>
          {!isRecipe && <DiagnosticBadge {...diagnosticCounts} />}
        </View>
      </TouchableCard>
      {!isSelectable && (
        <View style={styles.actions}>
          <IconButton
            icon={owner.favorite ? 'star' : 'star-outline'}
            size={22}
            color={owner.favorite ? 'text' : 'textMuted'}
            accessibilityLabel={
              owner.favorite ? `Remove ${owner.name} from Favorites` : `Add ${owner.name} to Favorites`
            }
            onPress={() => onFavoritePress(owner)}
          />
          <IconButton
            icon="dots-horizontal"
            size={22}
            color="textMuted"
            accessibilityLabel={`Actions for ${owner.name}`}
            onPress={() => onMenuPress(owner)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleRowBeforeActions: { paddingRight: 2 * MIN_TOUCH_SIZE - SPACING.md },
  flexibleText: { flex: 1 },
  locationRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  names: { maxWidth: '100%' },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  actions: { position: 'absolute', top: 2, right: 3, flexDirection: 'row' },
});
