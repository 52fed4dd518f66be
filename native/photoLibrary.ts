import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PermissionsAndroid, Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { PALETTES } from '../theme/colours';
import { pickedFiles } from './files';
import type { InstallFlag } from './installFlag';
import type { PhotoLibrary } from './photoPicker';

/** The iOS picker answers while still sliding away, when nothing else can be presented. */
const PICKER_EXIT_MS = Platform.OS === 'ios' ? 500 : 0;

/** The system pickers need no permission. Only the cropper does, up to Android 10. */
const CROPPER_ASKS = Platform.OS === 'android' && Platform.Version <= 29;

export function createPhotoLibrary(asked: InstallFlag): PhotoLibrary {
  return {
    ...pickedFiles,
    async isDenied() {
      if (!CROPPER_ASKS || !asked.isSet()) return false;
      return !(await PermissionsAndroid.check('android.permission.WRITE_EXTERNAL_STORAGE'));
    },
    choose: (most, longerSide) =>
      launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: most,
        maxWidth: longerSide,
        maxHeight: longerSide,
        // Below 1, HEIC and WebP come back as JPEG whatever their size.
        quality: 0.8,
      }),
    async crop(uri, side) {
      if (CROPPER_ASKS) asked.set();
      await new Promise(resolve => setTimeout(resolve, PICKER_EXIT_MS));
      const cropped = await ImageCropPicker.openCropper({
        mediaType: 'photo',
        path: uri,
        width: side,
        height: side,
        compressImageQuality: 0.9,
        cropperToolbarTitle: 'Crop your logo',
        cropperActiveWidgetColor: PALETTES.dark.brand,
      });
      return cropped.path;
    },
    async toJpeg(uri) {
      const image = await ImageManipulator.manipulate(uri).renderAsync();
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
      return saved.uri;
    },
  };
}
