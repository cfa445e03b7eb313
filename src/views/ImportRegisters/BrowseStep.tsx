import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SearchField } from '../../component/inputs/SearchField';
import { FixedContent } from '../../component/layout/FixedContent';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import type { CatalogGroup, RegisterCatalog } from '../../utils/importers/registerCatalog';
import type { Register } from '../../utils/model/register';
import { formatCount } from '../../utils/text/formatCount';
import { AdjustmentsCard } from './AdjustmentsCard';
import { CatalogList } from './CatalogList';
import { GroupRegisters, useGroupListing } from './GroupRegisters';
import { ImportStep } from './ImportStep';
import { Layer } from './Layer';
import { ReviewList } from './ReviewList';
import { SearchResults } from './SearchResults';
import { SelectionBar } from './SelectionBar';
import { StepScreen } from './StepScreen';
import { useRegisterSelection } from './useRegisterSelection';

type BrowseStepProps = { sourceName: string; catalog: RegisterCatalog; onBack: () => void };

export function BrowseStep({ sourceName, catalog: { summary, groups }, onBack }: BrowseStepProps): ReactNode {
  const overlay = useOverlay();
  const selection = useRegisterSelection();
  const hasGroupList = groups.length > 1;
  const [openGroup, setOpenGroup] = useState(hasGroupList ? undefined : groups[0]);
  const [query, setQuery] = useState('');
  const [isReviewing, setIsReviewing] = useState(false);
  const [importedRegisters, setImportedRegisters] = useState<Register[] | null>(null);
  const listing = useGroupListing(openGroup, hasGroupList ? undefined : selection.selectEntries);

  const isSearching = query.trim() !== '';
  const selectedRegisters = [...selection.registersByEntry.values()];
  const otherAdjustments = listing.status === 'completed' ? listing.result.adjustments : [];

  const handleOpenGroup = useCallback((group: CatalogGroup) => {
    Keyboard.dismiss();
    setQuery('');
    setOpenGroup(group);
  }, []);

  function startReview(): void {
    Keyboard.dismiss();
    setIsReviewing(true);
  }

  async function handleBack(): Promise<void> {
    if (isReviewing) return setIsReviewing(false);
    if (isSearching) return setQuery('');
    if (openGroup && hasGroupList) return setOpenGroup(undefined);
    if (selectedRegisters.length <= 1) return onBack();
    const isConfirmed = await overlay.confirmAction({
      title: 'Discard selection?',
      message: `The ${formatCount(selectedRegisters.length, 'register')} you selected haven’t been imported.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep selecting',
      isDestructive: true,
    });
    if (isConfirmed) onBack();
  }

  if (importedRegisters) {
    return (
      <ImportStep
        sourceName={sourceName}
        registers={importedRegisters}
        onBack={() => setImportedRegisters(null)}
      />
    );
  }

  const reviewProps = { registers: selectedRegisters, otherAdjustments };
  const listProps = {
    selection,
    onOpenGroup: handleOpenGroup,
    footer: <AdjustmentsCard {...reviewProps} onPress={startReview} />,
  };
  return (
    <StepScreen
      title={isReviewing ? 'Review import' : undefined}
      subtitle={`${sourceName} · ${summary}`}
      onBack={() => void handleBack()}
      footer={
        <SelectionBar
          selection={selection}
          onReview={isReviewing ? undefined : startReview}
          onImport={() => setImportedRegisters(selectedRegisters.map(({ register }) => register))}
        />
      }
    >
      <Layer isVisible={!isReviewing}>
        <FixedContent>
          <SearchField
            label={hasGroupList ? 'Search peripherals and registers' : 'Search registers'}
            value={query}
            onChangeText={setQuery}
          />
        </FixedContent>
        <View style={styles.content}>
          {hasGroupList && (
            <Layer isVisible={!isSearching && !openGroup}>
              <CatalogList groups={groups} sections={[]} {...listProps} />
            </Layer>
          )}
          {isSearching && <SearchResults groups={groups} query={query} {...listProps} />}
          {openGroup && !isSearching && <GroupRegisters group={openGroup} listing={listing} {...listProps} />}
        </View>
      </Layer>
      {isReviewing && <ReviewList {...reviewProps} />}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
