import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BitCanvas } from '../../component/BitCanvas/BitCanvas';
import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { createField } from '../../utils/layout/createField';
import { FIELD_COLORS } from '../../utils/layout/fieldColors';
import type { Layout } from '../../utils/model/register';
import { GPIO_RECIPE } from '../../utils/recipes/gpio';
import { usePickBackup } from '../ImportBackup/usePickBackup';
import { useAppNavigation } from '../navigation/routes';

const ILLUSTRATION_VALUE = 0xb5n;
const ILLUSTRATION_LAYOUT: Layout = {
  width: 8,
  fields: [
    createField({ name: 'EN', msb: 7, lsb: 7, color: FIELD_COLORS[0] }),
    createField({
      name: 'MODE',
      msb: 6,
      lsb: 4,
      color: FIELD_COLORS[1],
      choices: [{ value: '0x3', label: 'FAST' }],
    }),
    createField({ name: 'DIV', msb: 2, lsb: 0, color: FIELD_COLORS[2] }),
  ],
};

export function EmptyLibrary(): ReactNode {
  const navigation = useAppNavigation();
  const pickBackup = usePickBackup();
  return (
    <EmptyState
      title="Plan your first register"
      message="Name the bits, decode a captured value and export a header for your team."
      illustration={
        <BitCanvas
          accessibilityLabel="Example register"
          layout={ILLUSTRATION_LAYOUT}
          registerValue={ILLUSTRATION_VALUE}
        />
      }
    >
      <Button label="Create project" onPress={() => navigation.navigate('NewProject')} />
      <Button
        label="Start from recipe"
        variant="secondary"
        onPress={() => navigation.navigate('NewProject', { templateId: GPIO_RECIPE.id })}
      />
      <View style={styles.importButtons}>
        <Button
          label="Import registers"
          variant="plain"
          isExpanded
          onPress={() => navigation.navigate('ImportRegisters')}
        />
        <Button label="Import backup" variant="plain" isExpanded onPress={pickBackup} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  importButtons: { flexDirection: 'row', flexWrap: 'wrap' },
});
