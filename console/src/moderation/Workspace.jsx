import { MAX_QUEUE_COUNT } from '@amikina/rules/moderation';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Brand } from '../common/Brand.jsx';
import { Button } from '../common/Button.jsx';
import { client } from '../common/client.js';
import { DecisionsPage } from './pages/DecisionsPage.jsx';
import { DeletionsPage } from './pages/DeletionsPage.jsx';
import { ReportsPage } from './pages/ReportsPage.jsx';
import { SupportPage } from './pages/SupportPage.jsx';
import { SuspendedPage } from './pages/SuspendedPage.jsx';
import { WaitingPage } from './pages/WaitingPage.jsx';
import { OutcomeContext } from './useDecision.js';

const OUTCOME_DURATION_MS = 8000;

const PAGES = [
  {
    hash: '#waiting',
    label: 'Waiting',
    countName: 'waitingMembers',
    Page: WaitingPage,
  },
  {
    hash: '#reports',
    label: 'Reports',
    countName: 'reportedMembers',
    Page: ReportsPage,
  },
  { hash: '#suspended', label: 'Suspended', Page: SuspendedPage },
  { hash: '#support', label: 'Support', Page: SupportPage },
  { hash: '#deletions', label: 'Deletions', Page: DeletionsPage },
  { hash: '#decisions', label: 'Decisions', Page: DecisionsPage },
];

function subscribeToHash(listener) {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

const QueueCount = ({ count }) =>
  count > 0 && (
    <span className="count">
      {count}
      {count === MAX_QUEUE_COUNT && '+'}
    </span>
  );

export const Workspace = ({ session, onSignedOut }) => {
  const currentHash = useSyncExternalStore(
    subscribeToHash,
    () => location.hash,
  );
  const current = PAGES.find(({ hash }) => hash === currentHash) ?? PAGES[0];
  const [outcome, setOutcome] = useState(null);
  const signOut = useMutation({
    mutationFn: () => client.post('/moderation/auth/sign-out', {}),
    onError: ({ message }) => setOutcome({ text: message, isError: true }),
    onSettled: onSignedOut,
  });

  useEffect(() => {
    const timer = setTimeout(() => setOutcome(null), OUTCOME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  return (
    <div className="workspace">
      <header className="sidebar">
        <Brand />
        <nav aria-label="Moderation">
          {PAGES.map(({ hash, label, countName }) => (
            <a
              key={hash}
              href={hash}
              aria-current={hash === current.hash ? 'page' : undefined}
            >
              {label} <QueueCount count={session.counts[countName]} />
            </a>
          ))}
        </nav>
        <p className="caption">{session.email}</p>
        <Button
          tone="outline"
          isBusy={signOut.isPending}
          onClick={() => signOut.mutate()}
        >
          Sign out
        </Button>
      </header>
      <main className="page stack">
        <OutcomeContext value={setOutcome}>
          <current.Page />
        </OutcomeContext>
        <div role="status">
          {outcome && (
            <p className="toast" data-error={outcome.isError}>
              {outcome.text}
            </p>
          )}
        </div>
      </main>
    </div>
  );
};
