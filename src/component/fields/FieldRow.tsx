import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Field } from '../../utils/model/field';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { getFieldColor } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

type ColoredField = Pick<Field, 'name' | 'color' | 'access'>;

export function FieldColorBar({ field }: { field: ColoredField }): ReactNode {
  return <View style={[styles.colorBar, { backgroundColor: getFieldColor(useTheme(), field) }]} />;
}

type FieldRowProps = Omit<ListRowProps, 'title' | 'leading' | 'isCode'> & { field: ColoredField };

/** A list row with a field's color and name. */
export function FieldRow({ field, ...rowProps }: FieldRowProps): ReactNode {
  return <ListRow isCode title={field.name} leading={<FieldColorBar field={field} />} {...rowProps} />;
}

const styles = StyleSheet.create({
  colorBar: { alignSelf: 'stretch', width: 4, borderRadius: 2 },
});
