import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BitCanvas } from '../../component/BitCanvas/BitCanvas';
import { FieldChangeRow, ImpactCountBadge, RegisterChangeRow } from '../../component/evidence/ChangeRows';
import { FieldValueChanges } from '../../component/fields/FieldValueChanges';
import { RowGroup } from '../../component/layout/Card';
import { Section } from '../../component/layout/Section';
import { Notice } from '../../component/Notice';
import { SPACING } from '../../component/theme/tokens';
import { countRangeBits, describeBitRanges, type BitRange } from '../../utils/bits/bitRange';
import { CHANGE_IMPACTS, countChanges, isEmptyDiff, type LayoutDiff } from '../../utils/diff/change';
import { diffLayouts } from '../../utils/diff/diffLayouts';
import { diffValues } from '../../utils/diff/diffValues';
import { SnapshotSummary, type NamedSnapshot } from './SnapshotSummary';

function describeValueChange(changedRanges: BitRange[]): string {
  if (changedRanges.length === 0) return 'Value: no bits differ';
  const verb = countRangeBits(changedRanges) === 1 ? 'differs' : 'differ';
  return `Value: ${describeBitRanges(changedRanges)} ${verb}`;
}

function ImpactSummary({ diff }: { diff: LayoutDiff }): ReactNode {
  if (isEmptyDiff(diff)) {
    return <Notice tone="success" title="Same layout" message="No field or register setting differs." />;
  }
  const changeCounts = countChanges(diff);
  return (
    <Section title="Effect on firmware">
      <View style={styles.badges}>
        {CHANGE_IMPACTS.filter((impact) => changeCounts[impact] > 0).map((impact) => (
          <ImpactCountBadge key={impact} impact={impact} changeCount={changeCounts[impact]} />
        ))}
      </View>
    </Section>
  );
}

export function SnapshotChanges({ from, to }: { from: NamedSnapshot; to: NamedSnapshot }): ReactNode {
  const diff = diffLayouts(from.snapshot, to.snapshot);
  const toValue = BigInt(to.snapshot.currentValue);
  const valueDiff = diffValues(to.snapshot, BigInt(from.snapshot.currentValue), toValue);
  // Both values are decoded with one layout, which is right only for a field that is the same in both.
  const changedFieldIds = new Set(diff.fieldChanges.map(({ field }) => field.id));
  const valueChanges = valueDiff.fieldChanges.filter(({ field }) => !changedFieldIds.has(field.id));
  return (
    <>
      <SnapshotSummary from={from} to={to} />
      <ImpactSummary diff={diff} />
      <Section title={describeValueChange(valueDiff.changedRanges)}>
        <BitCanvas
          accessibilityLabel={`Value of ${to.name}`}
          layout={to.snapshot}
          registerValue={toValue}
          outlinedMask={valueDiff.changedMask}
        />
      </Section>
      {diff.registerChanges.length > 0 && (
        <Section title="Register">
          <RowGroup>
            {diff.registerChanges.map((change) => (
              <RegisterChangeRow key={change.label} change={change} />
            ))}
          </RowGroup>
        </Section>
      )}
      {diff.fieldChanges.length > 0 && (
        <Section title="Fields">
          <RowGroup>
            {diff.fieldChanges.map((fieldChange) => (
              <FieldChangeRow key={fieldChange.field.id} fieldChange={fieldChange} isImpactShown />
            ))}
          </RowGroup>
        </Section>
      )}
      {valueChanges.length > 0 && (
        <Section title="Same definition, different value">
          <FieldValueChanges changes={valueChanges} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
