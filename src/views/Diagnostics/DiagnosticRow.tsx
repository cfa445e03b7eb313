import type { ReactNode } from 'react';

import { Icon } from '../../component/Icon';
import { ListRow } from '../../component/layout/ListRow';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { TONE_ICONS } from '../../component/theme/tones';
import type { Diagnostic } from '../../utils/layout/diagnostics/diagnostic';
import { formatFieldLabel } from '../../utils/layout/formatFieldLabel';
import type { Field } from '../../utils/model/field';

type DiagnosticRowProps = { diagnostic: Diagnostic; fields: Field[]; onEditField: (field: Field) => void };

export function DiagnosticRow({ diagnostic, fields, onEditField }: DiagnosticRowProps): ReactNode {
  const { severity, title, message, fieldIds } = diagnostic;
  const overlay = useOverlay();
  const involvedFields = fields.filter((field) => fieldIds.includes(field.id));
  const [firstField, secondField] = involvedFields;

  function chooseField(): void {
    overlay.showMenu({
      title,
      subtitle: 'Choose the field to edit.',
      items: involvedFields.map((field) => ({
        label: formatFieldLabel(field),
        icon: 'pencil-outline',
        onPress: () => onEditField(field),
      })),
    });
  }

  return (
    <ListRow
      accessibilityLabel={`${title}, ${severity}. ${message}`}
      title={title}
      subtitle={message}
      leading={<Icon name={TONE_ICONS[severity]} color={severity} />}
      trailing={firstField && <Icon name="chevron-right" size={20} color="textMuted" />}
      onPress={secondField ? chooseField : firstField && (() => onEditField(firstField))}
    />
  );
}
