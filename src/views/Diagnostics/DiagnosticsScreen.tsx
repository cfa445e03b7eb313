import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BitCanvas } from '../../component/BitCanvas/BitCanvas';
import { Button } from '../../component/Button';
import { DiagnosticBadge } from '../../component/fields/DiagnosticBadge';
import { List } from '../../component/layout/List';
import { Notice } from '../../component/Notice';
import { SPACING } from '../../component/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { reserveBitRanges } from '../../redux/layout/fieldThunks';
import {
  selectDiagnosticCounts,
  selectDiagnostics,
  selectLayout,
  selectOwnerName,
  selectRegisterValue,
} from '../../redux/layout/layoutSelectors';
import type { BitRange } from '../../utils/bits/bitRange';
import { getUnassignedRanges } from '../../utils/layout/coverage';
import type { Diagnostic } from '../../utils/layout/diagnostics/diagnostic';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useShowError } from '../shared/useShowError';
import { DiagnosticRow } from './DiagnosticRow';
import { UnassignedRangeRow } from './UnassignedRangeRow';

export function DiagnosticsScreen({ navigation, route }: RouteProps<'Diagnostics'>): ReactNode {
  const { ownerId } = route.params;
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const ownerName = useAppSelector((state) => selectOwnerName(state, ownerId));
  const layout = useAppSelector((state) => selectLayout(state, ownerId));
  const registerValue = useAppSelector((state) => selectRegisterValue(state, ownerId));
  const diagnostics = useAppSelector((state) => selectDiagnostics(state, ownerId));
  const { errorCount, warningCount } = useAppSelector((state) => selectDiagnosticCounts(state, ownerId));
  const unassignedRanges = getUnassignedRanges(layout);

  function markReserved(bitRanges: BitRange[]): void {
    try {
      dispatch(reserveBitRanges(ownerId, bitRanges));
    } catch (error) {
      showError(error, 'The bits couldn’t be marked reserved.');
    }
  }

  function renderRow(row: Diagnostic | BitRange): ReactNode {
    if ('kind' in row) {
      return (
        <DiagnosticRow
          diagnostic={row}
          fields={layout.fields}
          onEditField={(field) => navigation.navigate('FieldEditor', { ownerId, fieldId: field.id })}
        />
      );
    }
    return (
      <UnassignedRangeRow
        bitRange={row}
        isOnlyRange={unassignedRanges.length === 1}
        onCreateField={() => navigation.navigate('FieldEditor', { ownerId, bitRange: row })}
        onMarkReserved={() => markReserved([row])}
      />
    );
  }

  return (
    <AppScreen title="Diagnostics" subtitle={ownerName}>
      <List
        // The warning about unassigned bits is the last diagnostic, so its ranges follow it.
        items={[...diagnostics, ...unassignedRanges]}
        getKey={(_row, index) => String(index)}
        renderItem={renderRow}
        header={
          <>
            {diagnostics.length > 0 && (
              <View style={styles.badges}>
                {errorCount > 0 && <DiagnosticBadge errorCount={errorCount} warningCount={0} />}
                {warningCount > 0 && <DiagnosticBadge errorCount={0} warningCount={warningCount} />}
              </View>
            )}
            <BitCanvas accessibilityLabel="Layout" layout={layout} registerValue={registerValue} />
            {diagnostics.length === 0 && (
              <Notice
                tone="success"
                title="No issues"
                message="Every bit belongs to one field, names are unique, and all resets and choices fit."
              />
            )}
          </>
        }
        footer={
          unassignedRanges.length > 1 ? (
            <Button
              label="Mark all reserved"
              variant="secondary"
              onPress={() => markReserved(unassignedRanges)}
            />
          ) : undefined
        }
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: SPACING.sm },
});
