import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { SearchField } from '../../../component/inputs/SearchField';
import { FixedContent } from '../../../component/layout/FixedContent';
import type { Adjustment } from '../../../utils/importers/importResult';
import type { CatalogGroup } from '../../../utils/importers/registerCatalog';
import { SelectionPage, type SelectionPageProps } from '../SelectionPage';
import { AdjustmentsCard } from './AdjustmentsCard';
import { CatalogList } from './CatalogList';
import { GroupRegisters } from './GroupRegisters';
import { SearchResults } from './SearchResults';
import { useGroupListing } from './useGroupListing';

export type BrowseRouteParams = {
  Catalog: undefined;
  Peripheral: { groupIndex: number };
  ImportReview: { otherAdjustments: Adjustment[] };
};

type CatalogPageProps = SelectionPageProps & { groups: CatalogGroup[]; openGroup: CatalogGroup | undefined };

/** Lists the registers of `openGroup`, or else `groups`. Either way, its search covers all of `groups`. */
export function CatalogPage({ groups, openGroup, onBack, ...pageProps }: CatalogPageProps): ReactNode {
  const { selection } = pageProps;
  const navigation = useNavigation<NavigationProp<BrowseRouteParams>>();
  const [query, setQuery] = useState('');
  const listing = useGroupListing(openGroup);
  const isSearching = query.trim() !== '';
  const otherAdjustments = listing.status === 'completed' ? listing.result.adjustments : [];

  const handleOpenGroup = useCallback(
    (group: CatalogGroup) => {
      Keyboard.dismiss();
      // On a peripheral's page, `navigate` changes the group of this same page.
      if (openGroup) setQuery('');
      navigation.navigate('Peripheral', { groupIndex: groups.indexOf(group) });
    },
    [navigation, groups, openGroup],
  );

  function startReview(): void {
    Keyboard.dismiss();
    navigation.navigate('ImportReview', { otherAdjustments });
  }

  function renderList(): ReactNode {
    const listProps = {
      selection,
      onOpenGroup: handleOpenGroup,
      footer: (
        <AdjustmentsCard
          registers={selection.registers}
          otherAdjustments={otherAdjustments}
          onPress={startReview}
        />
      ),
    };
    if (isSearching) return <SearchResults groups={groups} query={query} {...listProps} />;
    if (openGroup) return <GroupRegisters group={openGroup} listing={listing} {...listProps} />;
    return <CatalogList groups={groups} {...listProps} />;
  }

  return (
    <SelectionPage onBack={isSearching ? () => setQuery('') : onBack} onReview={startReview} {...pageProps}>
      <FixedContent>
        <SearchField
          label={groups.length > 1 ? 'Search this device' : 'Search registers'}
          value={query}
          onChangeText={setQuery}
        />
      </FixedContent>
      {renderList()}
    </SelectionPage>
  );
}
