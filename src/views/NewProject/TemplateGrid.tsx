import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/AppText';
import { LayoutStrip } from '../../component/fields/LayoutStrip';
import { Icon } from '../../component/Icon';
import { TouchableCard } from '../../component/layout/Card';
import { Columns } from '../../component/layout/Columns';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import { describeLayout } from '../../utils/layout/describeLayout';
import type { Template } from '../../utils/model/template';

type TemplateGridProps = {
  templates: readonly Template[];
  selectedId: string | undefined;
  onSelect: (template: Template) => void;
};

const COLUMN_COUNT = 2;

export function TemplateGrid({ templates, selectedId, onSelect }: TemplateGridProps): ReactNode {
  const styles = useStyles();

  function renderCard(template: Template): ReactNode {
    const isSelected = template.id === selectedId;
    return (
      <TouchableCard
        key={template.id}
        role="radio"
        aria-checked={isSelected}
        aria-label={template.name}
        accessibilityHint={describeLayout(template)}
        onPress={() => onSelect(template)}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {template.name}
        </AppText>
        <LayoutStrip layout={template} />
        <AppText variant="small" color="textMuted">
          {describeLayout(template)}
        </AppText>
        {isSelected && (
          <View style={styles.checkMark}>
            <Icon name="check-bold" size={12} color="textOnFill" />
          </View>
        )}
      </TouchableCard>
    );
  }

  return (
    <View role="radiogroup" aria-label="Layout" style={styles.grid}>
      {chunk(templates, COLUMN_COUNT).map((rowTemplates, rowIndex) => (
        <Columns key={rowIndex}>
          {rowTemplates.map(renderCard)}
          {rowTemplates.length < COLUMN_COUNT && <View />}
        </Columns>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: SPACING.sm },
  card: { flexGrow: 1, gap: 5, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  selectedCard: {
    borderWidth: 2,
    borderColor: colors.text,
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: 9,
  },
  title: { flexGrow: 1 },
  // On the corner, so that selecting a card wraps none of its text.
  checkMark: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: SPACING.xs,
    borderRadius: 10,
    backgroundColor: colors.text,
  },
}));
