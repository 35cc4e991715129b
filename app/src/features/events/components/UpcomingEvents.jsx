import {
  ErrorState,
  Section,
  VerificationBanner,
} from '../../../components/common';
import { useIsVerified } from '../../../store/meStore';
import { useIsOffline } from '../../../store/runtimeContext';
import { useMemberEvents } from '../store/eventQueries';
import { EventCardStack } from './EventCardStack';

/** A profile's section of upcoming events. Renders nothing when she has none. */
export const UpcomingEvents = ({ memberId, style }) => {
  const isVerified = useIsVerified();
  const isOffline = useIsOffline();
  const list = useMemberEvents(memberId, { isEnabled: isVerified });
  const hasFailed = Boolean(list.error) && !list.hasData && !isOffline;

  if (isVerified && !hasFailed && list.items.length === 0) {
    return null;
  }
  return (
    <Section icon="calendar" title="Upcoming events" style={style}>
      <VerificationBanner text="Her events open once you’re verified." />
      {hasFailed && (
        <ErrorState isInline error={list.error} onRetry={list.refresh} />
      )}
      <EventCardStack list={list} />
    </Section>
  );
};
