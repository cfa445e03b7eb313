import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../component/Button';
import { TextField } from '../../../component/inputs/TextField';
import { BottomBar } from '../../../component/layout/BottomBar';
import { Columns } from '../../../component/layout/Columns';
import { ScrollContent } from '../../../component/layout/ScrollContent';
import { SPACING } from '../../../component/theme/tokens';
import type { TraceSource } from '../../../redux/trace/traceThunks';
import type { FormatAnswers, FormatSelection } from '../../../utils/trace/reader/formatOptions';
import type { ColumnCandidate } from '../../../utils/trace/reader/profileColumn';
import { AppScreen } from '../../shared/AppScreen';
import { FormatQuestions } from './FormatQuestions';
import { LinePreview } from './LinePreview';

type FormatViewProps = {
  source: TraceSource;
  width: number;
  candidates: ColumnCandidate[];
  /** `null` when the line filter leaves no number. */
  selection: FormatSelection | null;
  answers: FormatAnswers;
  hasOtherOrigins: boolean;
  isSurveying: boolean;
  onAnswersChange: (answers: FormatAnswers) => void;
  onConfirm: () => void;
  onCancel: () => void;
};

const MAX_LINE_FILTER_LENGTH = 200;
const MIN_COLUMN_WIDTH = 280;

function getConfirmLabel(selection: FormatSelection | null): string {
  if (!selection || selection.format) return 'Decode';
  return selection.radix === null ? 'Choose a radix' : 'Choose a byte order';
}

export function FormatView(props: FormatViewProps): ReactNode {
  const { source, width, candidates, selection, answers, isSurveying, onAnswersChange, onConfirm, onCancel } =
    props;
  return (
    <AppScreen
      title="Log format"
      subtitle={source.name}
      backIcon="close"
      onBack={onCancel}
      footer={
        <BottomBar>
          <Button
            label={getConfirmLabel(selection)}
            isExpanded
            isDisabled={!selection?.format}
            isBusy={isSurveying}
            onPress={onConfirm}
          />
        </BottomBar>
      }
    >
      <ScrollContent>
        <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
          {selection && <LinePreview text={source.text} width={width} selection={selection} />}
          <View style={styles.questions}>
            {selection && (
              <FormatQuestions
                candidates={candidates}
                selection={selection}
                answers={answers}
                hasOtherOrigins={props.hasOtherOrigins}
                onChange={onAnswersChange}
              />
            )}
            <TextField
              label="Only lines that contain"
              hint="Optional: this register’s name or address."
              error={selection ? null : 'No line with a number contains this text.'}
              isCode
              maxLength={MAX_LINE_FILTER_LENGTH}
              value={answers.lineFilter}
              onChangeText={(lineFilter) => onAnswersChange({ ...answers, lineFilter })}
            />
          </View>
        </Columns>
      </ScrollContent>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  questions: { gap: SPACING.md },
});
