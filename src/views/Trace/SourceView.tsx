import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { BottomBar } from '../../component/layout/BottomBar';
import { CARD_PADDING, RowGroup } from '../../component/layout/Card';
import { FixedContent } from '../../component/layout/FixedContent';
import { Notice } from '../../component/Notice';
import { SPACING } from '../../component/theme/tokens';
import type { LoadedTrace } from '../../redux/trace/traceSlice';
import { AppScreen } from '../shared/AppScreen';

export type SourceActions = { onPaste: () => void; onPickFile: () => void };

type SourceViewProps = SourceActions & {
  projectName: string;
  isOpening: boolean;
  /** A trace that was read before the register's width changed. */
  outdatedTrace: LoadedTrace | null;
  onReadAgain: (loadedTrace: LoadedTrace) => void;
};

const INPUT_EXAMPLES = [
  { title: 'One value a line, or a serial log', line: '[12.345] STATUS=0x1D84' },
  { title: 'A debugger’s memory dump', line: '0x20000000: 1d84 1d89' },
  { title: 'A logic analyzer’s CSV', line: '0.00125,0x1D84' },
];

export function SourceView(props: SourceViewProps): ReactNode {
  const { projectName, isOpening, outdatedTrace, onReadAgain, onPaste, onPickFile } = props;
  return (
    <AppScreen
      title="Trace"
      subtitle={projectName}
      footer={
        <BottomBar>
          <Button
            label="Choose file"
            variant="secondary"
            isExpanded
            isDisabled={isOpening}
            onPress={onPickFile}
          />
          <Button
            label={isOpening ? 'Opening' : 'Paste log'}
            isExpanded
            isBusy={isOpening}
            onPress={onPaste}
          />
        </BottomBar>
      }
    >
      {outdatedTrace && (
        <FixedContent>
          <Notice
            tone="warning"
            title="The register’s width changed"
            message={`${outdatedTrace.sourceName} was read as ${outdatedTrace.width}-bit values.`}
          >
            <Button label="Read again" size="small" onPress={() => onReadAgain(outdatedTrace)} />
          </Notice>
        </FixedContent>
      )}
      <EmptyState
        icon="square-wave"
        title="Decode a log"
        message="See every field over time, and find the one sample where something went wrong."
      >
        <RowGroup>
          {INPUT_EXAMPLES.map(({ title, line }) => (
            <View key={title} style={styles.example}>
              <AppText variant="small" color="textMuted">
                {title}
              </AppText>
              <AppText variant="monoCaption">{line}</AppText>
            </View>
          ))}
        </RowGroup>
      </EmptyState>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  example: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm },
});
