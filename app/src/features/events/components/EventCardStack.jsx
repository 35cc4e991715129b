import { useState } from 'react';
import { Button } from '../../../components/common';
import { EventCard } from './EventCard';

const BATCH_SIZE = 3;

/** A few compact cards of a cached `list`, for use inside another scroll view. */
export const EventCardStack = ({ list }) => {
  const [visibleCount, setVisibleCount] = useState(BATCH_SIZE);

  const handleShowMore = () => {
    setVisibleCount(visibleCount + BATCH_SIZE);
    if (visibleCount + BATCH_SIZE >= list.items.length) {
      list.loadMore();
    }
  };

  return (
    <>
      {list.items.slice(0, visibleCount).map(event => (
        <EventCard key={event.id} event={event} isCompact />
      ))}
      {(list.items.length > visibleCount || Boolean(list.nextCursor)) && (
        <Button tone="text" label="Show more" onPress={handleShowMore} />
      )}
    </>
  );
};
