import { DOCUMENTS } from '@/storage/documents';

import { changeDocument } from './persistence/changeDocument';
import { loadDocuments } from './persistence/loadDocuments';
import { selectDocument } from './persistence/selectors';
import { updateProfile } from './profile';
import type { AppThunk } from './types';

/**
 * Adopts the device's language if it has changed since the last call. The latest choice therefore
 * applies, whether it was made in the app or in the system's per-app language setting.
 */
export function syncDeviceLanguage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    await dispatch(loadDocuments([DOCUMENTS.deviceLanguage]));
    const previousLanguage = selectDocument(getState(), DOCUMENTS.deviceLanguage);
    const { language } = services.device.getRegionalSettings();
    if (language === previousLanguage) return;
    if (previousLanguage !== null) dispatch(updateProfile({ locale: language }));
    dispatch(changeDocument(DOCUMENTS.deviceLanguage, () => language));
  };
}
