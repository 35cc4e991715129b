import { useState } from 'react';
import { useRuntime } from '../../store/runtimeContext';
import { useAction } from '../../utils/useAction';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { Banner } from './Banners';
import { Button } from './Button';
import { CameraCapture } from './CameraCapture';
import { Sheet } from './Sheet';

const PROBLEMS = {
  galleryDenied: {
    text: 'Amikina isn’t allowed to open your photos.',
    isPermission: true,
  },
  cameraDenied: {
    text: 'Amikina isn’t allowed to use your camera.',
    isPermission: true,
  },
  unreadable: {
    text: 'We couldn’t read that photo. Please pick another.',
    isPermission: false,
  },
};

/**
 * Picks up to `limit` photos from the gallery or camera and passes them,
 * resized for upload, to `onPicked`. After a denied permission the sheet stays
 * open and offers to pick again or skip.
 */
export const PhotoSourceSheet = ({
  isVisible,
  limit = 1,
  cameraFacing = 'back',
  onPicked,
  onClose,
}) => {
  const { services, showToast } = useRuntime();
  const { camera, gallery, photoFiles, system } = services;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [problem, setProblem] = useState(null);

  useAnnouncement(problem?.text);

  const handleClose = () => {
    setProblem(null);
    onClose();
  };

  const resizeAndDeliver = async photos => {
    const results = await Promise.allSettled(
      photos.slice(0, limit).map(photo => photoFiles.resizePhoto(photo)),
    );
    const resizedPhotos = results
      .filter(result => result.status === 'fulfilled')
      .map(result => result.value);
    setIsCameraOpen(false);
    if (resizedPhotos.length === 0) {
      setProblem(PROBLEMS.unreadable);
      return;
    }
    if (resizedPhotos.length < photos.length) {
      showToast('Not all of those photos could be added.');
    }
    handleClose();
    onPicked(resizedPhotos);
  };

  const handleCameraDenied = () => {
    setIsCameraOpen(false);
    setProblem(PROBLEMS.cameraDenied);
  };

  const openGallery = useAction(async () => {
    const { status, photos } = await gallery.pickPhotos({ limit });
    if (status === 'picked') {
      await resizeAndDeliver(photos);
    } else if (status !== 'cancelled') {
      setProblem(
        status === 'denied' ? PROBLEMS.galleryDenied : PROBLEMS.unreadable,
      );
    }
  });

  const openCamera = useAction(async () => {
    if (await camera.requestPermission()) {
      setIsCameraOpen(true);
    } else {
      handleCameraDenied();
    }
  });

  return (
    <>
      <Sheet
        isVisible={isVisible && !isCameraOpen}
        title={limit > 1 ? 'Add photos' : 'Add a photo'}
        onClose={handleClose}
      >
        {problem && (
          <Banner
            icon="alert-circle-outline"
            text={problem.text}
            action={
              problem.isPermission && {
                label: 'Open settings',
                onPress: system.openSettings,
              }
            }
          />
        )}
        <Button
          label={
            problem && problem !== PROBLEMS.cameraDenied
              ? 'Pick again'
              : 'Choose from gallery'
          }
          icon="images"
          isBusy={openGallery.isBusy}
          onPress={openGallery.run}
        />
        <Button
          label="Take a photo"
          icon="camera"
          tone="secondary"
          onPress={openCamera.run}
        />
        {problem && (
          <Button label="Skip for now" tone="text" onPress={handleClose} />
        )}
      </Sheet>
      {isCameraOpen && (
        <CameraCapture
          initialFacing={cameraFacing}
          onCaptured={photo => resizeAndDeliver([photo])}
          onDenied={handleCameraDenied}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
};
