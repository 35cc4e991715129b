import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { useServices } from '../../store/runtimeContext';
import { useAction } from '../../utils/useAction';
import { FullScreenLayer } from './FullScreenLayer';
import { IconDisc } from './IconButtons';

const SWITCH_DISC_SIZE = 52;

export const CameraCapture = ({
  initialFacing,
  onCaptured,
  onDenied,
  onClose,
}) => {
  const { Viewfinder } = useServices().camera;
  const viewfinderRef = useRef(null);
  const [facing, setFacing] = useState(initialFacing);
  const capture = useAction(async () =>
    onCaptured(await viewfinderRef.current.capture()),
  );

  return (
    <FullScreenLayer title="Camera" onClose={onClose}>
      <View style={styles.frame}>
        <Viewfinder
          ref={viewfinderRef}
          facing={facing}
          onDenied={onDenied}
          style={styles.viewfinder}
        />
      </View>
      <View style={styles.controls}>
        <IconDisc
          icon="camera"
          label="Take photo"
          tone="accent"
          size={76}
          isDisabled={capture.isBusy}
          onPress={capture.run}
        />
        <IconDisc
          icon="camera-reverse-outline"
          label="Switch camera"
          size={SWITCH_DISC_SIZE}
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </View>
    </FullScreenLayer>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radii.photo,
    overflow: 'hidden',
    backgroundColor: palette.ink,
  },
  viewfinder: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
    paddingVertical: spacing.xxl,
    paddingLeft: SWITCH_DISC_SIZE + spacing.xxxl,
  },
});
