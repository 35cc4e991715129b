import {
  RELATIONSHIP_CHEER_RECEIVED,
  RELATIONSHIP_SELF,
} from '@amikina/rules/discover';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Chip,
  ChipGroup,
  Photo,
  Section,
  Text,
  Touchable,
} from '../../../components/common';
import { radii, spacing } from '../../../constants/theme';
import { formatDistance, listInterests } from '../memberText';

const InterestSection = ({ interests, ...sectionProps }) =>
  interests.length === 0 ? null : (
    <Section {...sectionProps}>
      <ChipGroup>
        {interests.map(({ key, label, icon, isShared }) => (
          <Chip key={key} label={label} icon={icon} isSelected={isShared} />
        ))}
      </ChipGroup>
    </Section>
  );

const Introduction = ({ member, isSelf }) => (
  <View style={styles.introduction}>
    <View>
      <Text isHeading variant="title">
        {`${member.firstName}, ${member.age}`}
      </Text>
      <Text color="inkSoft">{member.city.name}</Text>
    </View>
    <ChipGroup>
      {member.relationship === RELATIONSHIP_CHEER_RECEIVED && (
        <Badge label="Cheered you" icon="wave" tone="accent" />
      )}
      {!isSelf && (
        <>
          <Badge label="Verified" icon="shield-checkmark" tone="good" />
          <Badge label={formatDistance(member.distanceKm)} icon="location" />
        </>
      )}
      {member.isMum && <Badge label="Mum" icon="people" tone="neutral" />}
    </ChipGroup>
  </View>
);

export const ProfileSections = ({ member, onOpenPhoto }) => {
  const isSelf = member.relationship === RELATIONSHIP_SELF;
  const interests = listInterests(
    isSelf ? { ...member, sharedInterests: [] } : member,
  );
  const sharedInterests = interests.filter(interest => interest.isShared);

  return (
    <>
      <Introduction member={member} isSelf={isSelf} />
      <InterestSection
        icon="sparkles"
        title="You share"
        interests={sharedInterests}
      />
      {Boolean(member.bio) && (
        <Section icon="person" title="About">
          <Text color="inkSoft">{member.bio}</Text>
        </Section>
      )}
      <InterestSection
        icon="color-palette"
        title={sharedInterests.length > 0 ? 'She also enjoys' : 'Interests'}
        interests={interests.filter(interest => !interest.isShared)}
      />
      {member.photos.length > 1 && (
        <Section icon="images" title="Photos">
          <View style={styles.gallery}>
            {member.photos.map((photo, index) => (
              <Touchable
                key={photo.id}
                label={`Enlarge photo ${index + 1}`}
                onPress={() => onOpenPhoto(index)}
                style={styles.galleryCell}
              >
                <Photo photo={photo} size="thumbnail" style={styles.photo} />
              </Touchable>
            ))}
          </View>
        </Section>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  introduction: { gap: spacing.md },
  gallery: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  galleryCell: { width: '33.3%', aspectRatio: 1, padding: spacing.xs },
  photo: { flex: 1, borderRadius: radii.tile },
});
