import { launchImageLibraryAsync } from 'expo-image-picker';
import { Failure } from '../utils/failures';

/** The system photo picker, which needs no permission. */
export const gallery = {
  /** Resolves to the URI of a temporary copy of the chosen photo, or `null` when cancelled. */
  async pickPhoto() {
    try {
      const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      return canceled ? null : assets[0].uri;
    } catch (cause) {
      throw new Failure('invalid_image', 'launchImageLibraryAsync failed', { cause });
    }
  },
};
