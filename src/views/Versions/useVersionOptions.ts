import { useMemo } from 'react';

import type { SelectOption } from '../../component/inputs/SelectField';
import type { Version } from '../../utils/model/version';
import { describeVersion } from './describeVersion';

/** Returns the options of a version picker. Their values are version ids, which cannot start with a colon. */
export function useVersionOptions(versions: readonly Version[]): SelectOption<string>[] {
  return useMemo(
    () =>
      versions.map((version) => ({
        value: version.id,
        label: version.name,
        description: describeVersion(version),
        groupTitle: 'Versions',
      })),
    [versions],
  );
}
