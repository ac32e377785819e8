/** A phone's camera, its text recogniser and the folder that its photos land in. */

import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const lens = { allowed: false, textBlocks: [], photos: new Set() };

function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      lens.photos.add('file:///cache/card.jpg');
      return { uri: 'file:///cache/card.jpg' };
    },
  }));
  return <View testID="camera" {...props} />;
}

const permission = async () => ({ granted: lens.allowed });

export const cameraModule = {
  CameraView,
  Camera: { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission },
};

export const textModule = {
  extractTextFromImage: async (uri) => (lens.photos.has(uri) ? lens.textBlocks : []),
};

export const fileModule = {
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    write = () => lens.photos.add(this.uri);
    delete = () => lens.photos.delete(this.uri);
  },
};
