import { useImperativeHandle } from 'react';
import { Image } from 'react-native';
import { getSamplePhotoUrl, loadPhoto } from './photoFiles.js';

const SAMPLE_INDEX_BY_FACING = { front: 0, back: 4 };

const Viewfinder = ({ ref, facing, style }) => {
  const uri = getSamplePhotoUrl(SAMPLE_INDEX_BY_FACING[facing]);
  useImperativeHandle(ref, () => ({ capture: () => loadPhoto(uri) }), [uri]);
  return <Image source={{ uri }} resizeMode="cover" style={style} />;
};

export const createCamera = device => ({
  requestPermission: async () => device.getState().permissions.camera,
  Viewfinder,
});
