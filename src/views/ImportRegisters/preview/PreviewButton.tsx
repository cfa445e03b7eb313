import type { ReactNode } from 'react';

import { IconButton } from '../../../component/IconButton';
import { useOverlay } from '../../../component/overlay/OverlayProvider';
import type { NormalizedRegister } from '../../../utils/importers/normalizeRegister';
import { RegisterSheet } from './RegisterSheet';

export function PreviewButton(normalizedRegister: NormalizedRegister): ReactNode {
  const overlay = useOverlay();
  return (
    <IconButton
      icon="eye-outline"
      size={20}
      color="textMuted"
      accessibilityLabel={`Preview ${normalizedRegister.register.name}`}
      onPress={() => void overlay.showSheet(() => <RegisterSheet {...normalizedRegister} />)}
    />
  );
}
