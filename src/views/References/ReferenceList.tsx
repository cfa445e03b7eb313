import { useMemo, type ReactNode } from 'react';

import { List } from '../../component/layout/List';
import { useAppSelector } from '../../redux/hooks';
import { selectLayout } from '../../redux/layout/layoutSelectors';
import type { ReferenceInput } from '../../utils/model/reference';
import { sortFailingFirst } from '../../utils/references/sortFailingFirst';
import { ReferenceCard } from './ReferenceCard';
import { useReferenceActions } from './useReferenceActions';

type ReferenceListProps = { projectId: string; references: ReferenceInput[] };

export function ReferenceList({ projectId, references }: ReferenceListProps): ReactNode {
  const layout = useAppSelector((state) => selectLayout(state, projectId));
  const { openReference, acceptDecode } = useReferenceActions(projectId);
  const sortedReferences = useMemo(() => sortFailingFirst(references), [references]);
  return (
    <List
      variant="spaced"
      items={sortedReferences}
      getKey={(reference) => reference.id}
      renderItem={(reference) => (
        <ReferenceCard
          reference={reference}
          layout={layout}
          onPress={() => void openReference(reference)}
          onUpdateExpected={() => void acceptDecode(reference)}
        />
      )}
    />
  );
}
