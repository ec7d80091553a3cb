import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { ComponentType } from 'react';
import { launchImageLibrary } from 'react-native-image-picker';
import { DeviceCamera, type CameraProps } from './documents-camera';
import { convertPhotoToJpeg, type LocalDocument } from './documents-photo';

declare global {
  interface FormData {
    /** React Native's networking streams a part of this shape from its `uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** A picker resolves to null when it is cancelled, and rejects when the file is unreadable. */
export interface DocumentService {
  /** Prompts if the system still allows it. Resolves to whether access is granted. */
  requestCameraPermission: () => Promise<boolean>;
  Camera: ComponentType<CameraProps>;
  pickPhoto: () => Promise<LocalDocument | null>;
  pickPdf: () => Promise<LocalDocument | null>;
  /** A multipart body with `document` as its `file` part. */
  createUploadBody: (document: LocalDocument) => FormData;
}

export const deviceDocuments: DocumentService = {
  async requestCameraPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },

  Camera: DeviceCamera,

  // Both systems' photo pickers run outside the app and need no permission.
  async pickPhoto() {
    const { assets, errorCode } = await launchImageLibrary({ mediaType: 'photo' });
    if (errorCode) throw new Error(`launchImageLibrary failed with errorCode (${errorCode})`);
    const uri = assets?.[0]?.uri;
    return uri ? convertPhotoToJpeg(uri) : null;
  },

  async pickPdf() {
    const mimeType = 'application/pdf';
    // Android's access to a content:// address is temporary, and its provider may report no size.
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return { uri: asset.uri, name: asset.name, mimeType, sizeBytes: new File(asset.uri).size };
  },

  createUploadBody({ uri, name, mimeType }) {
    const body = new FormData();
    body.append('file', { uri, name, type: mimeType });
    return body;
  },
};
