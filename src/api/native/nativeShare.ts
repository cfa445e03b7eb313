import Share from 'react-native-share';

import type { ShareService } from '../services';
import { getFileUri } from './fileLocations';

export const nativeShare: ShareService = {
  async shareFile({ location, mimeType }) {
    // The library's Android FileProvider covers only the cache. For any other path it shares no file, silently.
    if (location.baseDirectory !== 'cache') {
      throw new Error(`location.baseDirectory must be "cache", received "${location.baseDirectory}"`);
    }
    const { success } = await Share.open({ url: getFileUri(location), type: mimeType, failOnCancel: false });
    return success ? 'completed' : 'cancelled';
  },
};
