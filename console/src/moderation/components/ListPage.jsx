import { useEffect, useRef } from 'react';
import { Button } from '../../common/Button.jsx';
import { ErrorNotice } from '../../common/ErrorNotice.jsx';
import { usePagedList } from '../queries.js';

/** A page over the paged list at `path`. `children` renders the loaded items. */
export const ListPage = ({ title, description, path, emptyText, children }) => {
  const list = usePagedList(path);
  const headingRef = useRef(null);

  useEffect(() => {
    document.title = `${title} · Amikina moderation`;
    headingRef.current.focus();
  }, [title]);

  return (
    <>
      <div>
        <h1 ref={headingRef} tabIndex={-1}>
          {title}
        </h1>
        <p className="soft">{description}</p>
      </div>
      <ErrorNotice error={list.error} onRetry={list.refetch} />
      {list.isPending && <p className="empty">Loading…</p>}
      {list.data?.length === 0 && <p className="empty">{emptyText}</p>}
      {list.data?.length > 0 && children(list.data)}
      {list.hasNextPage && (
        <Button
          tone="outline"
          isBusy={list.isFetchingNextPage}
          onClick={() => list.fetchNextPage()}
        >
          Show more
        </Button>
      )}
    </>
  );
};
