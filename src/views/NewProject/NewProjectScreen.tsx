import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { SegmentedControl } from '../../component/inputs/SegmentedControl';
import { TextField } from '../../component/inputs/TextField';
import { WidthField } from '../../component/inputs/WidthField';
import { useKeyboardHeight } from '../../component/keyboard/KeyboardProvider';
import { BottomBar } from '../../component/layout/BottomBar';
import { Columns } from '../../component/layout/Columns';
import { ScrollContent } from '../../component/layout/ScrollContent';
import { Section } from '../../component/layout/Section';
import { Notice } from '../../component/Notice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { createProject } from '../../redux/projects/projectThunks';
import { selectTemplate, selectUserTemplates } from '../../redux/templates/templateSelectors';
import { getParseError } from '../../utils/errors/parseResult';
import { findFieldsBeyondWidth } from '../../utils/layout/widthChange';
import { MAX_NAME_LENGTH } from '../../utils/model/limits';
import type { RegisterWidth } from '../../utils/model/register';
import type { Template } from '../../utils/model/template';
import { RECIPES } from '../../utils/recipes/recipes';
import { parseName } from '../../utils/text/names';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useFormGuard } from '../shared/useFormGuard';
import { BlankSource } from './BlankSource';
import { TemplateGrid } from './TemplateGrid';

const SOURCES = [
  { value: 'blank', label: 'Blank' },
  { value: 'recipe', label: 'Recipe' },
  { value: 'template', label: 'My templates', isWide: true },
] as const;

type Source = (typeof SOURCES)[number]['value'];

const DEFAULT_WIDTH = 32;
const MIN_INPUT_WIDTH = 280;
const MAX_DESCRIPTION_LINE_COUNT = 3;

function getSource(template: Template | undefined): Source {
  if (!template) return 'blank';
  return template.builtIn ? 'recipe' : 'template';
}

export function NewProjectScreen({ navigation, route }: RouteProps<'NewProject'>): ReactNode {
  const dispatch = useAppDispatch();
  const userTemplates = useAppSelector(selectUserTemplates);
  const initialTemplate = useAppSelector(
    (state) => route.params && selectTemplate(state, route.params.templateId),
  );

  const [source, setSource] = useState(getSource(initialTemplate));
  const [template, setTemplate] = useState(initialTemplate);
  const [width, setWidth] = useState<RegisterWidth>(initialTemplate?.width ?? DEFAULT_WIDTH);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameInputRef = useRef<TextInput>(null);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const allowExit = useFormGuard(Boolean(typedName));

  const templatesBySource = { blank: [], recipe: RECIPES, template: userTemplates };
  const nameText = typedName ?? template?.name ?? '';
  const nameResult = parseName(nameText);

  function chooseTemplate(chosenTemplate: Template | undefined): void {
    setTemplate(chosenTemplate);
    if (chosenTemplate) setWidth(chosenTemplate.width);
  }

  function chooseSource(chosenSource: Source): void {
    if (chosenSource === source) return;
    // The keyboard would cover the layouts to choose from.
    Keyboard.dismiss();
    setSource(chosenSource);
    chooseTemplate(templatesBySource[chosenSource][0]);
  }

  function submitForm(): void {
    setHasSubmitted(true);
    // The input and its error may have been scrolled out of view.
    if (nameResult.status !== 'valid') return nameInputRef.current?.focus();
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    const ownerId = dispatch(createProject(nameResult.value, width, template));
    allowExit();
    // Back from the new project leads to the Projects tab, wherever the form was opened.
    navigation.reset({ index: 1, routes: [{ name: 'Library' }, { name: 'Workbench', params: { ownerId } }] });
  }

  return (
    <AppScreen
      title="New project"
      backIcon="close"
      footer={
        <BottomBar variant="panel">
          {Boolean(template?.description) && !isKeyboardOpen && (
            <AppText variant="caption" color="textMuted" numberOfLines={MAX_DESCRIPTION_LINE_COUNT}>
              {template?.description}
            </AppText>
          )}
          <Button label="Create project" onPress={submitForm} />
        </BottomBar>
      }
    >
      <ScrollContent>
        <Columns minColumnWidth={MIN_INPUT_WIDTH}>
          <TextField
            ref={nameInputRef}
            label="Name"
            value={nameText}
            onChangeText={setTypedName}
            error={hasSubmitted || typedName !== null ? getParseError(nameResult) : null}
            maxLength={MAX_NAME_LENGTH}
            hasCounter
            autoFocus={!initialTemplate}
            selectTextOnFocus={typedName === null}
            enterKeyHint="done"
          />
          <WidthField
            value={width}
            onChange={setWidth}
            isWidthDisabled={(option) => findFieldsBeyondWidth(template?.fields ?? [], option).length > 0}
          />
        </Columns>
        <Section title="Start from">
          <SegmentedControl
            accessibilityLabel="Start from"
            segments={SOURCES}
            value={source}
            onChange={chooseSource}
          />
        </Section>
        {template && (
          <TemplateGrid
            templates={templatesBySource[source]}
            selectedId={template.id}
            onSelect={chooseTemplate}
          />
        )}
        {source === 'template' && !template && (
          <Notice
            title="No templates yet"
            message="In a project, choose More, then Save as template. This project will start blank."
          />
        )}
        {source === 'blank' && <BlankSource width={width} />}
      </ScrollContent>
    </AppScreen>
  );
}
