import { memo, type ReactNode } from 'react';

import { ReferenceStatusBadge, StatusCountBadges } from '../../component/evidence/ReferenceStatusBadge';
import { Icon } from '../../component/Icon';
import { RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import type { ReferenceInput } from '../../utils/model/reference';
import { sortFailingFirst } from '../../utils/references/sortFailingFirst';
import { formatInteger } from '../../utils/text/formatCount';
import { useAppNavigation } from '../navigation/routes';
import { useRecheckAll } from '../References/useRecheckAll';
import { useReferenceActions } from '../References/useReferenceActions';
import { RawValueText } from './RawValueText';

/** The rows are in a form, where they cannot be virtualized. The rest are counted by status. */
const MAX_ROW_COUNT = 10;

type LinkedReferencesProps = { projectId: string; reviewId: string; references: ReferenceInput[] };

export const LinkedReferences = memo(function LinkedReferences({
  projectId,
  reviewId,
  references,
}: LinkedReferencesProps): ReactNode {
  const navigation = useAppNavigation();
  const recheckAll = useRecheckAll(projectId);
  const { openReference } = useReferenceActions(projectId);
  const sortedReferences = sortFailingFirst(references);
  const unlistedReferences = sortedReferences.slice(MAX_ROW_COUNT);
  const openLinks = (): void => navigation.navigate('ReviewLinks', { projectId, reviewId });
  const isRecheckNeeded = references.some(
    ({ lastStatus }) => lastStatus === 'stale' || lastStatus === 'unchecked',
  );
  return (
    <Section title="Linked references">
      <RowGroup>
        {sortedReferences.slice(0, MAX_ROW_COUNT).map((reference) => (
          <ListRow
            key={reference.id}
            title={reference.name}
            trailing={<ReferenceStatusBadge status={reference.lastStatus} />}
            onPress={() => void openReference(reference)}
          >
            <RawValueText reference={reference} />
          </ListRow>
        ))}
        {unlistedReferences.length > 0 && (
          <ListRow
            title={`${formatInteger(unlistedReferences.length)} more`}
            titleColor="textMuted"
            trailing={<StatusCountBadges references={unlistedReferences} />}
            onPress={openLinks}
          />
        )}
        {isRecheckNeeded && (
          <ListRow title="Recheck all" leading={<Icon name="refresh" size={20} />} onPress={recheckAll} />
        )}
        <ListRow
          title="Choose references"
          leading={<Icon name="link-variant" size={20} />}
          onPress={openLinks}
        />
      </RowGroup>
    </Section>
  );
});
