import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useIsReduceMotionEnabled } from '../../../component/theme/useIsReduceMotionEnabled';
import type { CatalogGroup } from '../../../utils/importers/registerCatalog';
import { formatCount } from '../../../utils/text/formatCount';
import { ReviewPage } from '../preview/ReviewPage';
import type { SelectionPageProps } from '../SelectionPage';
import { useDiscardGuard } from '../useDiscardGuard';
import { CatalogPage, type BrowseRouteParams } from './CatalogPage';

const Stack = createNativeStackNavigator<BrowseRouteParams>();

type BrowseNavigatorProps = SelectionPageProps & { groups: CatalogGroup[]; onBack: () => void };

/** A stack of its own gives each page the system's transition, back gesture and screen reader focus. */
export function BrowseNavigator({ groups, onBack, ...pageProps }: BrowseNavigatorProps): ReactNode {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const selectedCount = pageProps.selection.registers.length;
  const leaveCatalog = useDiscardGuard(
    selectedCount > 1,
    {
      title: 'Discard selection?',
      message: `The ${formatCount(selectedCount, 'register')} you selected haven’t been imported.`,
      cancelLabel: 'Keep selecting',
    },
    onBack,
  );

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isReduceMotionEnabled ? 'none' : 'default' }}
    >
      <Stack.Screen name="Catalog">
        {() => (
          <CatalogPage
            groups={groups}
            openGroup={groups.length === 1 ? groups[0] : undefined}
            onBack={leaveCatalog}
            {...pageProps}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Peripheral">
        {({ route: { params } }) => (
          <CatalogPage groups={groups} openGroup={groups[params.groupIndex]} {...pageProps} />
        )}
      </Stack.Screen>
      <Stack.Screen name="ImportReview">
        {({ route: { params } }) => <ReviewPage otherAdjustments={params.otherAdjustments} {...pageProps} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
