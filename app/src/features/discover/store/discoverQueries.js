import { RELATIONSHIP_NONE } from '@amikina/rules/discover';
import {
  fetchAlternatives,
  fetchMember,
  listSuggestions,
} from '../../../services/discoverApi';
import { defineCachedList } from '../../../store/cachedList';
import { defineCachedResource } from '../../../store/cachedResource';

const involvesMember = (member, memberId) => member.id === memberId;

/** Keyed by the deck's `search`. */
export const useSuggestions = defineCachedList({
  name: 'discover.suggestions',
  fetchPage: (client, { key, cursor }) => listSuggestions(client, key, cursor),
  involvesMember,
});

/** Keyed by the deck's `search`. */
export const useAlternatives = defineCachedResource({
  name: 'discover.alternatives',
  fetchData: fetchAlternatives,
});

export const useMemberProfile = defineCachedResource({
  name: 'discover.member',
  fetchData: fetchMember,
  involvesMember,
});

/** Opens the profile of `card`, which fills the screen until the server replies. */
export const openCardProfile = (session, card) => {
  const profile = useMemberProfile.getStore(session, card.id).getState();
  profile.setData({
    relationship: RELATIONSHIP_NONE,
    ...profile.data,
    ...card,
  });
  session.navigate('MemberDetail', { memberId: card.id });
};
