import { truncateValue } from '../../utils/bits/fieldMath';
import { formatHex } from '../../utils/bits/formatValue';
import type { Settings } from '../../utils/forms/settingsForm';
import type { AppThunk } from '../types';
import { editLayout } from './editLayout';
import { selectIsProject, selectRegisterValue } from './layoutSelectors';

/** Truncates the current value to `settings.width`. */
export function saveSettings(ownerId: string, settings: Settings): AppThunk {
  return (dispatch, getState) => {
    const { name, description, width } = settings;
    const currentValue = formatHex(truncateValue(selectRegisterValue(getState(), ownerId), width));
    const storedSettings = selectIsProject(getState(), ownerId) ? settings : { name, description, width };
    dispatch(editLayout(ownerId, { ...storedSettings, currentValue }));
  };
}
