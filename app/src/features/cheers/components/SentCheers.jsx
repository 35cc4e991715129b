import { useNavigation } from '@react-navigation/native';
import { CachedList, EmptyState } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useSentCheers } from '../store/cheerLists';
import { CheerTile, TileAction, TileStatus } from './CheerTile';

const SentTile = ({ cheer }) => {
  const navigation = useNavigation();
  const { conversationId, member } = cheer;
  return (
    <CheerTile cheer={cheer}>
      {conversationId ? (
        <TileAction
          icon="chatbubble"
          text="Message"
          label={`Message ${member.firstName}`}
          onPress={() =>
            navigation.navigate('Conversation', { conversationId })
          }
        />
      ) : (
        <TileStatus icon="checkmark" text="Cheer sent" />
      )}
    </CheerTile>
  );
};

const renderTile = ({ item }) => <SentTile cheer={item} />;

export const SentCheers = () => {
  const navigation = useNavigation();
  return (
    <CachedList
      list={useSentCheers()}
      numColumns={2}
      gutter={spacing.lg}
      renderItem={renderTile}
      empty={
        <EmptyState
          icon="wave"
          title="No cheers sent yet"
          hint="A cheer is a friendly hello. If she cheers back, you can chat."
          action={{
            label: 'Find friends',
            onPress: () => navigation.navigate('Discover'),
          }}
        />
      }
    />
  );
};
