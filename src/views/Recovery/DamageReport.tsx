import { useMemo, type ReactNode } from 'react';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { Icon } from '../../component/Icon';
import { BottomBar } from '../../component/layout/BottomBar';
import { List } from '../../component/layout/List';
import { ListRow } from '../../component/layout/ListRow';
import { Screen } from '../../component/layout/Screen';
import { Notice } from '../../component/Notice';
import type { WorkspaceDamage } from '../../redux/persistence/loadWorkspace';
import { describeDamage } from '../../redux/recovery/describeDamage';
import { formatCount } from '../../utils/text/formatCount';
import { FileButtons } from './FileButtons';
import type { Recovery } from './useRecovery';

type DamageReportProps = { damage: WorkspaceDamage; recovery: Recovery };

export function DamageReport({ damage, recovery }: DamageReportProps): ReactNode {
  const { runningOperation, retryLoad, confirmQuarantine } = recovery;
  const items = useMemo(() => describeDamage(damage), [damage]);

  return (
    <Screen
      title="Recovery"
      actions={
        <Button
          label="Retry"
          icon="refresh"
          variant="plain"
          size="small"
          isBusy={runningOperation === 'retry'}
          onPress={retryLoad}
        />
      }
      footer={
        <BottomBar>
          <Button
            label={`Continue without ${formatCount(items.length, 'damaged item')}`}
            isExpanded
            isBusy={runningOperation === 'quarantine'}
            onPress={() => void confirmQuarantine(damage)}
          />
        </BottomBar>
      }
    >
      <List
        items={items}
        getKey={(item) => item.key}
        renderItem={({ title, consequence }) => (
          <ListRow
            title={title}
            subtitle={consequence}
            leading={<Icon name="file-alert-outline" color="error" />}
          />
        )}
        header={
          <>
            <Notice
              tone="error"
              title="Part of your workspace is damaged"
              message="Nothing has been changed, and everything that isn’t listed below is intact."
            >
              <FileButtons recovery={recovery} size="small" />
            </Notice>
            <AppText variant="label" color="textMuted">
              Damaged items
            </AppText>
          </>
        }
      />
    </Screen>
  );
}
