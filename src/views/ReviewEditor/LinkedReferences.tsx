import { memo, type ReactNode } from 'react';

import { ReferenceStatusBadge } from '../../component/evidence/ReferenceStatusBadge';
import { Icon } from '../../component/Icon';
import { RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import type { ReferenceInput } from '../../utils/model/reference';
import { useAppNavigation } from '../navigation/routes';
import { useRecheckAll } from '../References/useRecheckAll';
import { RawValueText } from './RawValueText';

type LinkedReferencesProps = { projectId: string; reviewId: string; references: ReferenceInput[] };

export const LinkedReferences = memo(function LinkedReferences({
  projectId,
  reviewId,
  references,
}: LinkedReferencesProps): ReactNode {
  const navigation = useAppNavigation();
  const recheckAll = useRecheckAll(projectId);
  const isRecheckNeeded = references.some(
    ({ lastStatus }) => lastStatus === 'stale' || lastStatus === 'unchecked',
  );
  return (
    <Section title="Linked references">
      <RowGroup>
        {references.map((reference) => (
          <ListRow
            key={reference.id}
            title={reference.name}
            trailing={<ReferenceStatusBadge status={reference.lastStatus} />}
            onPress={() => navigation.navigate('References', { projectId })}
          >
            <RawValueText reference={reference} />
          </ListRow>
        ))}
        {isRecheckNeeded && (
          <ListRow title="Recheck all" leading={<Icon name="refresh" size={20} />} onPress={recheckAll} />
        )}
        <ListRow
          title="Choose references"
          leading={<Icon name="link-variant" size={20} />}
          onPress={() => navigation.navigate('ReviewLinks', { projectId, reviewId })}
        />
      </RowGroup>
    </Section>
  );
});
