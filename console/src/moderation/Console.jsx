import { CenteredPage } from '../common/CenteredPage.jsx';
import { CodeSignIn } from '../common/CodeSignIn.jsx';
import { ErrorNotice } from '../common/ErrorNotice.jsx';
import { useModeratorSession } from './queries.js';
import { Workspace } from './Workspace.jsx';

export const Console = () => {
  const { data: session, error, isPending, refetch } = useModeratorSession();

  if (session) {
    return <Workspace session={session} onSignedOut={() => refetch()} />;
  }

  return (
    <CenteredPage title="Moderation">
      {isPending && <p className="soft">Loading…</p>}
      <ErrorNotice error={error} onRetry={refetch} />
      {session === null && (
        <CodeSignIn
          authPath="/moderation/auth"
          methods={['email']}
          describeDelivery={address =>
            `If ${address} belongs to a moderator, a code is on its way.`
          }
          onSignedIn={() => refetch()}
        />
      )}
    </CenteredPage>
  );
};
