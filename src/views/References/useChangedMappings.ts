import { useMemo, useState } from 'react';

import type { SelectOption } from '../../component/inputs/SelectField';
import { useAppSelector } from '../../redux/hooks';
import { selectFields } from '../../redux/layout/layoutSelectors';
import { selectProjectReferences } from '../../redux/references/referenceSelectors';
import { selectProjectVersions } from '../../redux/versions/versionSelectors';
import type { FieldChange } from '../../utils/diff/change';
import { diffMappings } from '../../utils/diff/diffMappings';
import { useVersionOptions } from '../Versions/useVersionOptions';

const REFERENCES_OPTION: SelectOption<string> = {
  value: ':references',
  label: 'Saved references',
  description: 'The layout that each reference’s expected values came from',
};

export type ChangedMappings = {
  options: SelectOption<string>[];
  /** `undefined` when the project has neither references nor versions. */
  baselineId: string | undefined;
  setBaselineId: (baselineId: string) => void;
  fieldChanges: FieldChange[];
};

/** The default baseline is that of the references, or the newest version if there are none. */
export function useChangedMappings(projectId: string): ChangedMappings {
  const fields = useAppSelector((state) => selectFields(state, projectId));
  const references = useAppSelector((state) => selectProjectReferences(state, projectId));
  const versions = useAppSelector((state) => selectProjectVersions(state, projectId));
  const [selectedId, setBaselineId] = useState<string>();

  const options = [...(references.length > 0 ? [REFERENCES_OPTION] : []), ...useVersionOptions(versions)];
  const baselineId = (options.find((option) => option.value === selectedId) ?? options[0])?.value;
  const fieldChanges = useMemo(() => {
    const version = versions.find(({ id }) => id === baselineId);
    const baselines = version
      ? [version.snapshot.fields]
      : references.map((reference) => reference.baselineMappings);
    return diffMappings(baselines, fields);
  }, [baselineId, fields, references, versions]);

  return { options, baselineId, setBaselineId, fieldChanges };
}
