import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { launchImageLibrary } from 'react-native-image-picker';
import { deviceDocuments } from '@/lib/device/documents';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/capture.jpg' });
    render = () => null;
  },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 2048 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const expectedJpeg = {
  uri: 'file:///cache/converted.jpeg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 2048,
};

/** `uprightSize` is the size after the EXIF orientation is applied. */
function mockPhoto(uprightSize, asset = {}) {
  const image = {
    ...uprightSize,
    saveAsync: async ({ format }) => ({ uri: `file:///cache/converted.${format}` }),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo.jpg', ...asset }] });
  return context;
}

describe('pickPhoto', () => {
  it('resolves to null when the picker is cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await expect(deviceDocuments.pickPhoto()).resolves.toBeNull();
  });

  it('rejects when the picker resolves with an error code', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(deviceDocuments.pickPhoto()).rejects.toThrow('others');
  });

  it('converts a HEIC photo to JPEG', async () => {
    mockPhoto({ width: 800, height: 600 }, { uri: 'file:///tmp/photo.heic', type: 'image/heic' });

    await expect(deviceDocuments.pickPhoto()).resolves.toEqual(expectedJpeg);
  });

  it('limits the width of a landscape photo to 1600 px', async () => {
    const context = mockPhoto({ width: 4032, height: 3024 });

    await deviceDocuments.pickPhoto();

    expect(context.resize).toHaveBeenCalledWith({ width: 1600 });
  });

  it('limits the height of a rotated photo that the picker reports as landscape', async () => {
    const context = mockPhoto({ width: 3024, height: 4032 }, { width: 4032, height: 3024 });

    await deviceDocuments.pickPhoto();

    expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  });

  it('does not enlarge a small photo', async () => {
    const context = mockPhoto({ width: 800, height: 600 });

    await deviceDocuments.pickPhoto();

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('returns a file:// address for a content:// photo', async () => {
    mockPhoto({ width: 800, height: 600 }, { uri: 'content://media/picker/0/42' });

    const photo = await deviceDocuments.pickPhoto();

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('content://media/picker/0/42');
    expect(photo.uri).toBe(expectedJpeg.uri);
  });
});

describe('pickPdf', () => {
  it('resolves to null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await expect(deviceDocuments.pickPdf()).resolves.toBeNull();
  });

  it('returns a measured copy of a content:// document that reports no size', async () => {
    getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
      const uri = copyToCacheDirectory ? 'file:///cache/1.pdf' : 'content://downloads/1';
      return { canceled: false, assets: [{ uri, name: 'License.pdf' }] };
    });

    await expect(deviceDocuments.pickPdf()).resolves.toEqual({
      uri: 'file:///cache/1.pdf',
      name: 'License.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 2048,
    });
  });
});

describe('camera', () => {
  it.each([true, false])('resolves to %s as the permission result does', async (granted) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

    await expect(deviceDocuments.requestCameraPermission()).resolves.toBe(granted);
  });

  it('converts the captured picture to JPEG', async () => {
    mockPhoto({ width: 3024, height: 4032 });
    const ref = createRef();
    render(<deviceDocuments.Camera ref={ref} onReady={jest.fn()} onError={jest.fn()} />);

    await expect(ref.current.takePhoto()).resolves.toEqual(expectedJpeg);
  });
});

describe('createUploadBody', () => {
  it('creates a part that React Native streams from its uri', () => {
    globalThis.FormData = NativeFormData;

    const [part] = deviceDocuments.createUploadBody(expectedJpeg).getParts();

    expect(part).toMatchObject({
      uri: expectedJpeg.uri,
      headers: {
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    });
  });
});
