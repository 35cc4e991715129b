import { STATUS_ACTIVE, STATUS_PENDING } from '@amikina/rules/profile';
import { REPORT_REASON_LABELS } from '@amikina/rules/safety';
import { StatusBadge } from './Badge.jsx';
import { DecisionButton } from './DecisionButton.jsx';
import { PhotoStrip } from './PhotoStrip.jsx';
import { SuspendButton } from './SuspendButton.jsx';
import { Time } from './Time.jsx';

const WORDING_BY_TARGET_TYPE = {
  user: { noun: 'profile', action: 'Uphold', result: 'The report is upheld.' },
  message: {
    noun: 'message',
    action: 'Hide message',
    result: 'The message is hidden.',
  },
  event: {
    noun: 'event',
    action: 'Cancel event',
    result: 'The event is cancelled.',
  },
  post: { noun: 'post', action: 'Hide post', result: 'The post is hidden.' },
};

export const Report = ({ report, member }) => {
  const { id, targetType, content, reporter } = report;
  const wording = WORDING_BY_TARGET_TYPE[targetType];
  const title = targetType === 'user' ? content.authorName : content.title;

  return (
    <section className="report stack">
      <div>
        <h3>{REPORT_REASON_LABELS[report.reason]}</h3>
        <p className="caption">
          Reported by <bdi>{reporter.firstName}</bdi>{' '}
          <StatusBadge status={reporter.status} /> ·{' '}
          <Time value={report.createdAt} />
        </p>
      </div>
      {report.note && (
        <p className="member-text" dir="auto">
          {report.note}
        </p>
      )}
      <div className="quote">
        <p className="caption">The {wording.noun} when it was reported</p>
        {title && <strong dir="auto">{title}</strong>}
        <p className="member-text" dir="auto">
          {content.text}
        </p>
        <PhotoStrip photos={content.photos} label="Reported photo" />
      </div>
      <div className="actions">
        <DecisionButton
          tone="secondary"
          path={`/reports/${id}/action`}
          successText={wording.result}
        >
          {wording.action}
        </DecisionButton>
        {[STATUS_PENDING, STATUS_ACTIVE].includes(member.status) && (
          <SuspendButton member={member} reportId={id}>
            {wording.action} and suspend…
          </SuspendButton>
        )}
        <DecisionButton
          tone="outline"
          path={`/reports/${id}/dismiss`}
          successText="The report is dismissed."
        >
          Dismiss
        </DecisionButton>
      </div>
    </section>
  );
};
