import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { MediaPicker } from '../mediaPicker';

const PHOTO_QUALITY = 0.8;

export const mediaPicker: MediaPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      quality: PHOTO_QUALITY,
      // JPEG instead of HEIC, which many clients' phones cannot show.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map(({ uri, width, height, mimeType = 'image/jpeg' }) => ({
      uri,
      width,
      height,
      fileName: `Photo.${mimeType.replace('image/', '')}`,
    }));
  },

  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => ({ uri, fileName: name }));
  },

  async recordVideo(maxDurationMs) {
    const { assets } = await launchCameraAsync({
      mediaTypes: 'videos',
      videoMaxDuration: maxDurationMs / 1000,
    });
    return (assets ?? []).map(({ uri, width, height, duration }) => ({
      uri,
      width,
      height,
      durationMs: duration ?? undefined,
      fileName: 'Video message.mp4',
    }));
  },
};
