import { LIMITS } from '@pilfer/shared/schemas';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

/** A file in the cache, which the system may empty at any time. */
export type Picked = { uri: string; name: string; type: string; size?: number };
/** The sides are 0 where this device cannot decode the image, as with HEIC in a browser. */
export type Photo = Picked & { width: number; height: number };

export async function pickPdfs(): Promise<Picked[]> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size, type: 'application/pdf' }));
}

const photoOf = ({ uri, fileName, mimeType, width, height }: ImagePickerAsset): Photo => ({
  uri,
  name: fileName ?? 'Photo',
  type: mimeType ?? 'image/jpeg',
  width,
  height,
});

export async function pickPhotos(): Promise<Photo[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: LIMITS.pages,
  });
  return (assets ?? []).map(photoOf);
}

export async function takePhoto(): Promise<Photo | 'denied' | 'cancelled'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  const asset = (await launchCameraAsync({ mediaTypes: ['images'] })).assets?.[0];
  return asset ? photoOf(asset) : 'cancelled';
}

/** An upright JPEG within the longest edge, never enlarged. What cannot be decoded here is left to the server. */
export async function fitPhoto(photo: Photo, quarterTurns = 0): Promise<Photo> {
  if (photo.width <= 0) return photo;
  const context = ImageManipulator.manipulate(photo.uri);
  // A picker's sides may ignore the EXIF orientation, so the decoded image is measured.
  const decoded = await context.renderAsync();
  if (Math.max(decoded.width, decoded.height) > LIMITS.imageEdge)
    context.resize(decoded.width > decoded.height ? { width: LIMITS.imageEdge } : { height: LIMITS.imageEdge });
  if (quarterTurns > 0) context.rotate(quarterTurns * 90);
  const fitted = await context.renderAsync();
  // JPEG would turn a transparent ground black.
  const format = photo.type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await fitted.saveAsync({ format, compress: 0.9 });
  for (const held of [decoded, fitted, context]) held.release();
  return { name: photo.name, type: `image/${format}`, uri, width, height };
}
