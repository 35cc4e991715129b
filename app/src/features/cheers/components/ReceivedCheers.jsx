import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  CachedList,
  EmptyState,
  LabelledRule,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useIsOffline } from '../../../store/runtimeContext';
import { formatCount } from '../../../utils/text';
import { useAction } from '../../../utils/useAction';
import { PremiumLockedRow } from '../../shop/components/PremiumLockedRow';
import { useReceivedCheers } from '../store/cheerLists';
import { useCheerStore } from '../store/cheerStore';
import { useCheerGate } from '../store/useCheerGate';
import { CheerTile, TileAction } from './CheerTile';

const ReceivedTile = ({ cheer, guardCheer }) => {
  const isOffline = useIsOffline();
  const dismissal = useAction(
    useCheerStore(state => state.dismissReceivedCheer),
  );
  const answer = useAction(useCheerStore(state => state.returnReceivedCheer));
  const name = cheer.member?.firstName;

  return (
    <CheerTile cheer={cheer}>
      <TileAction
        icon="close"
        color="skip"
        label={name ? `Dismiss cheer from ${name}` : 'Dismiss cheer'}
        isBusy={dismissal.isBusy}
        isDisabled={isOffline || answer.isBusy}
        onPress={() => dismissal.run(cheer.id)}
      />
      <TileAction
        icon="wave"
        label={name ? `Cheer back to ${name}` : 'Cheer back'}
        isBusy={answer.isBusy}
        isDisabled={isOffline || dismissal.isBusy}
        onPress={() => guardCheer(() => answer.run(cheer.id))}
      />
    </CheerTile>
  );
};

export const ReceivedCheers = () => {
  const navigation = useNavigation();
  const list = useReceivedCheers();
  const { guardCheer } = useCheerGate();
  const { count } = list.extra;

  return (
    <CachedList
      list={list}
      numColumns={2}
      gutter={spacing.lg}
      // The key keeps a recycled cell from inheriting another cheer's busy state.
      renderItem={({ item }) => (
        <ReceivedTile key={item.id} cheer={item} guardCheer={guardCheer} />
      )}
      ListHeaderComponent={
        count > 0 ? (
          <View style={styles.header}>
            <PremiumLockedRow benefit="senders" />
            <LabelledRule
              label={`${formatCount(count, 'cheer', 'cheers')} waiting`}
            />
          </View>
        ) : null
      }
      empty={
        <EmptyState
          icon="wave"
          title="No cheers waiting"
          hint="When someone cheers you, she appears here. Why not wave first?"
          action={{
            label: 'Find friends',
            onPress: () => navigation.navigate('Discover'),
          }}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: spacing.sm },
});
