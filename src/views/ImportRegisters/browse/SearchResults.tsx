import { useCallback, useState, type ReactNode } from 'react';

import { EmptyState } from '../../../component/EmptyState';
import { FixedContent } from '../../../component/layout/FixedContent';
import { Notice } from '../../../component/Notice';
import type { CatalogGroup } from '../../../utils/importers/registerCatalog';
import { searchCatalog, type SearchResult } from '../../../utils/importers/searchCatalog';
import { runTask, type TaskOptions } from '../../../utils/tasks/runTask';
import { formatCount } from '../../../utils/text/formatCount';
import { useTaskState } from '../../shared/useTaskState';
import { CatalogList, type SharedListProps } from './CatalogList';
import { ProgressCard } from '../../shared/ProgressScreen';

type SearchResultsProps = SharedListProps & { groups: CatalogGroup[]; query: string };

export function SearchResults({ groups, query, ...listProps }: SearchResultsProps): ReactNode {
  const search = useTaskState(
    useCallback((options: TaskOptions) => runTask(searchCatalog(groups, query), options), [groups, query]),
  );

  // The previous result stays on screen while the next search runs, so typing does not flicker.
  const [result, setResult] = useState<SearchResult | null>(null);
  if (search.status === 'completed' && search.result !== result) setResult(search.result);

  if (search.status === 'failed') {
    return (
      <EmptyState
        icon="file-alert-outline"
        title="Search failed"
        message="Clear the search and open a peripheral instead."
      />
    );
  }
  if (!result)
    return search.status === 'running' && <ProgressCard label="Searching" progress={search.progress} />;

  const [firstUnreadableGroup] = result.unreadableGroups;
  return (
    <>
      {firstUnreadableGroup && (
        <FixedContent>
          <Notice
            tone="warning"
            title={`${formatCount(result.unreadableGroups.length, 'peripheral')} couldn’t be searched`}
            message={`Open ${firstUnreadableGroup.name} to see why.`}
          />
        </FixedContent>
      )}
      {result.groups.length > 0 || result.sections.length > 0 ? (
        <CatalogList groups={result.groups} sections={result.sections} {...listProps} />
      ) : (
        <EmptyState
          icon="magnify"
          title="No matches"
          message="Try part of a name, a word from a description or an address such as 0x4002."
        />
      )}
    </>
  );
}
