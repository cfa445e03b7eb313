import omit from 'lodash/omit';
import type { ReactNode } from 'react';

import { Card, RowGroup } from '../../component/layout/Card';
import { Section } from '../../component/layout/Section';
import { Notice } from '../../component/Notice';
import { formatWriteStatement, listWriteNotes } from '../../utils/inspector/describeWrite';
import { isWritable, type WritePreview, type WriteRequests } from '../../utils/inspector/previewWrite';
import { getValidFields } from '../../utils/layout/coverage';
import { sortFields } from '../../utils/layout/sortFields';
import type { Layout } from '../../utils/model/register';
import { CopyRow } from './CopyRow';
import { ValueChange } from './ValueChange';
import { WriteFieldRow } from './WriteFieldRow';

type WriteTabProps = {
  layout: Layout;
  registerValue: bigint;
  requests: WriteRequests;
  preview: WritePreview;
  onChange: (requests: WriteRequests) => void;
};

export function WriteTab({ layout, registerValue, requests, preview, onChange }: WriteTabProps): ReactNode {
  const writableFields = sortFields(getValidFields(layout).filter(isWritable));
  if (writableFields.length === 0) {
    return (
      <Notice
        title="Nothing to write"
        message="This layout has no writable field. Add one, or change a field’s access."
      />
    );
  }

  return (
    <>
      {preview.plan && (
        <Card>
          <CopyRow
            label="In C, safe for any value read"
            noun="C statement"
            variant="monoCaption"
            text={formatWriteStatement(preview.plan, layout.width)}
          />
        </Card>
      )}
      {listWriteNotes(preview, layout).map((note) => (
        <Notice key={note.title} {...note} />
      ))}
      <Section title="Fields to change, from the value on the canvas">
        <RowGroup>
          {writableFields.map((field) => (
            <WriteFieldRow
              key={field.id}
              field={field}
              readValue={registerValue}
              request={requests[field.id]}
              onChange={(request) =>
                onChange(
                  request === undefined ? omit(requests, field.id) : { ...requests, [field.id]: request },
                )
              }
            />
          ))}
        </RowGroup>
      </Section>
      {preview.plan && <ValueChange layout={layout} before={registerValue} after={preview.plan.stateAfter} />}
    </>
  );
}
