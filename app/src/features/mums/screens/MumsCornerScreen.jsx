import {
  BarHeader,
  CachedList,
  EmptyState,
  IconTile,
  Screen,
} from '../../../components/common';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useIsOffline } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { MumsOnly } from '../components/MumsOnly';
import { ThreadRow } from '../components/ThreadRow';
import { useMumThreads } from '../store/mumQueries';

const renderThread = ({ item }) => <ThreadRow thread={item} />;

const ThreadList = () => {
  const { navigate } = useSession();
  const list = useMumThreads();
  const startAction = {
    label: 'Start a topic',
    isDisabled: useIsOffline(),
    onPress: () => navigate('NewMumThread'),
  };

  return (
    <Screen
      header={
        <BarHeader
          title="Mums corner"
          right={
            <IconTile
              icon="add"
              tone="blush"
              size={MIN_TOUCH_SIZE}
              {...startAction}
            />
          }
        />
      }
    >
      <CachedList
        list={list}
        renderItem={renderThread}
        empty={
          <EmptyState
            icon="chatbubbles"
            title="No topics yet"
            hint="Ask a question or share a tip. Only mums can read along."
            action={startAction}
          />
        }
      />
    </Screen>
  );
};

export const MumsCornerScreen = () => (
  <MumsOnly>
    <ThreadList />
  </MumsOnly>
);
