import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  Photo,
  PhotoViewer,
  Text,
  Touchable,
} from '../../../components/common';
import {
  gradients,
  palette,
  radii,
  shadows,
  spacing,
} from '../../../constants/theme';
import { useIsVerified, useMe } from '../../../store/meStore';
import { formatCount } from '../../../utils/text';
import { InterestList } from './InterestPicker';

/** Her profile with the fields that other members see. */
export const OwnProfileCard = ({ onEdit }) => {
  const { firstName, age, city, bio, interests, isMum, photos } = useMe();
  const isVerified = useIsVerified();
  const [viewerIndex, setViewerIndex] = useState(null);

  return (
    <View style={styles.card}>
      <Touchable
        label={`${firstName}, ${age}, ${city.name}. View your photos`}
        onPress={() => setViewerIndex(0)}
        style={styles.cover}
      >
        <Photo
          photo={photos[0]}
          contentPosition={{ top: '40%' }}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.badges}>
          <Badge
            label={formatCount(photos.length, 'photo', 'photos')}
            icon="images"
            tone="scrim"
          />
          {isVerified && (
            <Badge label="Verified" icon="checkmark-circle" tone="good" />
          )}
        </View>
        <LinearGradient colors={gradients.photoFade} style={styles.caption}>
          <Text
            variant="heading"
            color="onAccent"
          >{`${firstName}, ${age}`}</Text>
          <Text variant="small" weight="semibold" color="onAccent">
            {isMum ? `${city.name} · Mum` : city.name}
          </Text>
        </LinearGradient>
      </Touchable>
      <View style={styles.details}>
        <Text color="inkSoft">
          {bio || 'A few words about you make it easier to say hello.'}
        </Text>
        {interests.length > 0 && <InterestList interests={interests} />}
        <Button
          isCompact
          tone="secondary"
          icon="create-outline"
          label="Edit profile"
          onPress={onEdit}
        />
      </View>
      <PhotoViewer
        photos={photos}
        index={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.photo,
    overflow: 'hidden',
    backgroundColor: palette.page,
    ...shadows.card,
  },
  cover: { minHeight: 300, justifyContent: 'space-between' },
  badges: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  caption: { padding: spacing.lg, paddingTop: spacing.huge },
  details: { gap: spacing.lg, padding: spacing.lg },
});
