import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../component/Button';
import { LabeledProgress } from '../../component/LabeledProgress';
import { BottomBar } from '../../component/layout/BottomBar';
import { Card } from '../../component/layout/Card';
import { SCREEN_MARGIN } from '../../component/theme/tokens';
import { AppScreen } from '../shared/AppScreen';

type ProgressViewProps = { sourceName: string; label: string; progress: number; onCancel: () => void };

export function ProgressView({ sourceName, label, progress, onCancel }: ProgressViewProps): ReactNode {
  return (
    <AppScreen
      title="Trace"
      subtitle={sourceName}
      onBack={onCancel}
      footer={
        <BottomBar>
          <Button label="Cancel" variant="secondary" isExpanded onPress={onCancel} />
        </BottomBar>
      }
    >
      <View style={styles.content}>
        <Card>
          <LabeledProgress label={label} progress={progress} />
        </Card>
      </View>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
