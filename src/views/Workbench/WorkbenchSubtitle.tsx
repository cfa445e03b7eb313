import type { ReactNode } from 'react';

import { useAppSelector } from '../../redux/hooks';
import { selectIsProject, selectWidth } from '../../redux/layout/layoutSelectors';
import { SaveStatusText } from '../shared/SaveStatusText';

export function WorkbenchSubtitle({ ownerId }: { ownerId: string }): ReactNode {
  const isProject = useAppSelector((state) => selectIsProject(state, ownerId));
  const width = useAppSelector((state) => selectWidth(state, ownerId));
  return (
    <>
      {isProject ? `${width}-bit` : `${width}-bit template`} · <SaveStatusText />
    </>
  );
}
