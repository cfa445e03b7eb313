import type { ReactNode } from 'react';

import type { Adjustment } from '../../../utils/importers/importResult';
import { SelectionPage, type SelectionPageProps } from '../SelectionPage';
import { ReviewList } from './ReviewList';

type ReviewPageProps = SelectionPageProps & { otherAdjustments: readonly Adjustment[] };

export function ReviewPage({ otherAdjustments, ...pageProps }: ReviewPageProps): ReactNode {
  return (
    <SelectionPage title="Review import" {...pageProps}>
      <ReviewList registers={pageProps.selection.registers} otherAdjustments={otherAdjustments} />
    </SelectionPage>
  );
}
