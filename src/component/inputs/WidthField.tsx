import type { ReactNode } from 'react';

import { REGISTER_WIDTHS, type RegisterWidth } from '../../utils/model/register';
import { Section } from '../layout/Section';
import { InlineError } from './InlineError';
import { SegmentedControl } from './SegmentedControl';

type WidthFieldProps = {
  value: RegisterWidth;
  onChange: (width: RegisterWidth) => void;
  isWidthDisabled?: (width: RegisterWidth) => boolean;
  error?: string;
};

export function WidthField({ value, onChange, isWidthDisabled, error }: WidthFieldProps): ReactNode {
  const segments = REGISTER_WIDTHS.map((width) => ({
    value: width,
    label: String(width),
    accessibilityLabel: `${width} bits`,
    isDisabled: isWidthDisabled?.(width),
  }));
  return (
    <Section title="Width">
      <SegmentedControl accessibilityLabel="Width" segments={segments} value={value} onChange={onChange} />
      <InlineError message={error} />
    </Section>
  );
}
