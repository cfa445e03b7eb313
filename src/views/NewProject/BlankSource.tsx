import { memo, type ReactNode } from 'react';

import { BitCanvas } from '../../component/BitCanvas/BitCanvas';
import { Icon } from '../../component/Icon';
import { RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import type { RegisterWidth } from '../../utils/model/register';
import { useAppNavigation } from '../navigation/routes';

/** Previews a blank register, and offers importing as the alternative to typing its fields. */
export const BlankSource = memo(function BlankSource({ width }: { width: RegisterWidth }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <BitCanvas accessibilityLabel="Blank register" layout={{ width, fields: [] }} registerValue={0n} />
      <RowGroup>
        <ListRow
          accessibilityLabel="Import registers"
          title="Import registers"
          subtitle="From an SVD file, a C header or a datasheet table"
          leading={<Icon name="tray-arrow-down" color="textMuted" />}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => navigation.replace('ImportRegisters')}
        />
      </RowGroup>
    </>
  );
});
