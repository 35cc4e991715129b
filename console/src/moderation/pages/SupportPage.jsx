import { ListPage } from '../components/ListPage.jsx';
import { Time } from '../components/Time.jsx';

const buildReplyUrl = ({ email, subject }) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}?subject=${encodeURIComponent(`Re: ${subject}`)}`;

const SupportRequest = ({ request }) => (
  <article className="card stack">
    <div className="card-header">
      <div className="card-title">
        <h2 dir="auto">{request.subject}</h2>
        <p className="caption">
          <bdi>{request.firstName}</bdi> · {request.email ?? request.phone} ·{' '}
          <Time value={request.createdAt} />
        </p>
      </div>
      {request.email && (
        <a className="button button-secondary" href={buildReplyUrl(request)}>
          Reply by e-mail
        </a>
      )}
    </div>
    <p className="member-text" dir="auto">
      {request.body}
    </p>
  </article>
);

export const SupportPage = () => (
  <ListPage
    title="Support requests"
    description="Newest first. Each one was also sent to the operator’s address."
    path="/support-requests"
    emptyText="No questions or ideas yet."
  >
    {requests =>
      requests.map(request => (
        <SupportRequest key={request.id} request={request} />
      ))
    }
  </ListPage>
);
