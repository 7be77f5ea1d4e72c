import { File } from 'expo-file-system';
import { Video } from 'react-native-compressor';

import type { CompressVideo } from '../mediaPicker';

const MAX_SIDE_PIXELS = 1280;

export const compressVideo: CompressVideo = async (uri, bitRate) => {
  const compressedUri = await Video.compress(uri, {
    compressionMethod: 'manual',
    maxSize: MAX_SIDE_PIXELS,
    bitrate: bitRate,
  });
  if (compressedUri !== uri) new File(uri).delete();
  return compressedUri;
};
