import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IMPACT_LABELS, type Change, type ChangeImpact, type FieldChange } from '../../utils/diff/change';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { FieldRow } from '../fields/FieldRow';
import { ListRow } from '../layout/ListRow';
import { SPACING } from '../theme/tokens';
import { TONE_COLORS, type Tone } from '../theme/tones';

const IMPACT_TONES: Record<ChangeImpact, Tone> = {
  breaking: 'error',
  additive: 'success',
  documentation: 'neutral',
};

const KIND_BADGES: Record<FieldChange['kind'], { label: string; tone: Tone }> = {
  added: { label: 'Added', tone: 'success' },
  removed: { label: 'Removed', tone: 'error' },
  changed: { label: 'Changed', tone: 'warning' },
};

export function ImpactCountBadge({
  impact,
  changeCount,
}: {
  impact: ChangeImpact;
  changeCount: number;
}): ReactNode {
  return (
    <Badge tone={IMPACT_TONES[impact]} label={`${changeCount} ${IMPACT_LABELS[impact].toLowerCase()}`} />
  );
}

export function RegisterChangeRow({ change: { label, detail, impact } }: { change: Change }): ReactNode {
  return (
    <ListRow title={label}>
      <ChangeLine text={detail} impact={impact} />
    </ListRow>
  );
}

function ChangeLine({ text, impact }: { text: string; impact: ChangeImpact | null }): ReactNode {
  return (
    <View style={styles.changeLine}>
      <AppText variant="monoSmall" color="textMuted" style={styles.changeText}>
        {text}
      </AppText>
      {impact && (
        <AppText variant="smallStrong" color={TONE_COLORS[IMPACT_TONES[impact]]}>
          {IMPACT_LABELS[impact]}
        </AppText>
      )}
    </View>
  );
}

type FieldChangeRowProps = { fieldChange: FieldChange; isImpactShown?: boolean };

export function FieldChangeRow({ fieldChange, isImpactShown = false }: FieldChangeRowProps): ReactNode {
  const { kind, field, changes } = fieldChange;
  return (
    <FieldRow field={field} trailing={<Badge {...KIND_BADGES[kind]} />}>
      {changes.map(({ label, detail, impact }) => (
        <ChangeLine
          key={label}
          text={kind === 'changed' ? `${label} ${detail}` : detail}
          impact={isImpactShown ? impact : null}
        />
      ))}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  changeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    marginTop: 2,
  },
  changeText: { flexShrink: 1 },
});
