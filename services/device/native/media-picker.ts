import * as DocumentPicker from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { parseExifTime } from "@/domain/images";
import type { MediaPicker, PickedImage } from "@/services/device/media-picker";

function toPickedImage({ uri, fileName, exif }: ImagePicker.ImagePickerAsset): PickedImage {
  return {
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf("/") + 1),
    takenAt: parseExifTime(exif ?? {}),
  };
}

export function createNativeMediaPicker(): MediaPicker {
  return {
    async takePhoto() {
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      if (!permission.granted) return { status: "denied" };

      const result = await ImagePicker.launchCameraAsync({ mediaTypes: "images", exif: true });
      if (result.canceled) return { status: "canceled" };
      return { status: "picked", image: toPickedImage(result.assets[0]) };
    },

    async pickLibraryImages({ maxCount } = {}) {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        exif: true,
        allowsMultipleSelection: maxCount !== 1,
        orderedSelection: true,
        // 0 selects the system's own limit.
        selectionLimit: maxCount ?? 0,
      });
      // Android ignores selectionLimit where it falls back to the file picker.
      return (assets ?? []).slice(0, maxCount).map(toPickedImage);
    },

    async pickFiles({ allowsMultiple, mimeTypes }) {
      const { assets } = await DocumentPicker.getDocumentAsync({
        type: mimeTypes,
        multiple: allowsMultiple,
        copyToCacheDirectory: true,
      });
      return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
    },

    async getPendingImages() {
      const result = await ImagePicker.getPendingResultAsync();
      const assets = result && "assets" in result ? result.assets : null;
      return (assets ?? []).map(toPickedImage);
    },
  };
}
