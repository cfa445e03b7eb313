import omit from 'lodash/omit';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';

import { Card, RowGroup } from '../../component/layout/Card';
import { Section } from '../../component/layout/Section';
import { Notice } from '../../component/Notice';
import { formatWriteStatement, listWriteNotes } from '../../utils/inspector/describeWrite';
import {
  listWritableFields,
  type WritePreview,
  type WriteRequests,
} from '../../utils/inspector/previewWrite';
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
  // The other notes change with each tick. Above the fields, they would move the rows under the finger.
  const [blockingNotes, otherNotes] = partition(
    listWriteNotes(preview, layout),
    ({ tone }) => tone === 'error',
  );
  return (
    <>
      {blockingNotes.map((note) => (
        <Notice key={note.title} {...note} />
      ))}
      <Section title="Fields to change in the canvas value">
        <RowGroup>
          {listWritableFields(layout).map((field) => (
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
      {otherNotes.map((note) => (
        <Notice key={note.title} {...note} />
      ))}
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
      {preview.plan && <ValueChange layout={layout} before={registerValue} after={preview.plan.stateAfter} />}
    </>
  );
}
