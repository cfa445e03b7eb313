import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { Icon } from '../../component/Icon';
import { InlineError } from '../../component/inputs/InlineError';
import { TextField } from '../../component/inputs/TextField';
import { BottomBar } from '../../component/layout/BottomBar';
import { RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { ScrollContent } from '../../component/layout/ScrollContent';
import { SPACING } from '../../component/theme/tokens';
import type { ParsedSource, SourceOptions } from '../../utils/importers/parseRegisterSource';
import { MAX_NAME_LENGTH } from '../../utils/model/limits';
import { parseName } from '../../utils/text/names';
import { StepScreen } from './StepScreen';
import { useDiscardGuard } from './useDiscardGuard';

const DISCARD_PROMPT = {
  title: 'Discard the name?',
  message: 'The table hasn’t been imported.',
  cancelLabel: 'Keep editing',
};

type QuestionsStepProps = Omit<ParsedSource, 'catalog'> & {
  sourceName: string;
  initialOptions: SourceOptions;
  onSubmit: (options: SourceOptions) => void;
  onBack: () => void;
};

/** Asks what a table leaves open. No answer is preselected, because a wrong default gives wrong bits. */
export function QuestionsStep({
  sourceName,
  questions,
  isNameNeeded,
  initialOptions: { defaultRegisterName: initialName = '', answers: initialAnswers = {} },
  onSubmit,
  onBack,
}: QuestionsStepProps): ReactNode {
  const [nameText, setNameText] = useState(initialName);
  const [answers, setAnswers] = useState(initialAnswers);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = parseName(nameText);
  const unansweredQuestion = questions.find(({ id }) => answers[id] === undefined);
  const leaveQuestions = useDiscardGuard(nameText !== initialName, DISCARD_PROMPT, onBack);

  function handleContinue(): void {
    setIsSubmitted(true);
    const defaultRegisterName = name.status === 'valid' ? name.value : undefined;
    if (!unansweredQuestion && (defaultRegisterName || !isNameNeeded))
      onSubmit({ answers, defaultRegisterName });
  }

  return (
    <StepScreen
      subtitle={sourceName}
      onBack={leaveQuestions}
      footer={
        <BottomBar variant="panel">
          {/* The question itself can be scrolled out of view. */}
          <InlineError
            message={isSubmitted && unansweredQuestion ? `Answer “${unansweredQuestion.title}”` : null}
          />
          <Button label="Continue" onPress={handleContinue} />
        </BottomBar>
      }
    >
      <ScrollContent>
        {isNameNeeded && (
          <TextField
            label="Register name"
            hint="The table doesn’t name its register."
            placeholder="UART_CTRL"
            value={nameText}
            onChangeText={setNameText}
            maxLength={MAX_NAME_LENGTH}
            error={isSubmitted && name.status === 'invalid' ? name.message : null}
            autoFocus={questions.length === 0}
            onSubmitEditing={unansweredQuestion ? undefined : handleContinue}
            hasCounter
            isCode
          />
        )}
        {questions.map(({ id, title, message, options: answerOptions }) => (
          <View key={id} style={styles.question}>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {message}
            </AppText>
            <RowGroup role="radiogroup" aria-label={title}>
              {answerOptions.map(({ value, label, detail }) => (
                <ListRow
                  key={value}
                  role="radio"
                  aria-checked={answers[id] === value}
                  title={label}
                  subtitle={detail}
                  leading={<Icon name={answers[id] === value ? 'radiobox-marked' : 'radiobox-blank'} />}
                  onPress={() => setAnswers({ ...answers, [id]: value })}
                />
              ))}
            </RowGroup>
            <InlineError message={isSubmitted && answers[id] === undefined ? 'Choose one.' : null} />
          </View>
        ))}
      </ScrollContent>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  question: { gap: 6, paddingTop: SPACING.sm },
});
