import omit from 'lodash/omit';
import type { ReactNode } from 'react';

import { RowGroup } from '../../component/layout/Card';
import { Section } from '../../component/layout/Section';
import { Notice } from '../../component/Notice';
import { listWriteNotes } from '../../utils/inspector/describeWrite';
import { isWritable, type WritePreview, type WriteRequests } from '../../utils/inspector/previewWrite';
import { getValidFields } from '../../utils/layout/coverage';
import { sortFields } from '../../utils/layout/sortFields';
import type { Layout } from '../../utils/model/register';
import { ValueChange } from './ValueChange';
import { WriteFieldRow } from './WriteFieldRow';
import { WritePlanCard } from './WritePlanCard';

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
      {preview.plan && <WritePlanCard plan={preview.plan} width={layout.width} />}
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
