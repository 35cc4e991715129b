import {
  DECISION_ACTION_REPORT,
  DECISION_APPROVE,
  DECISION_DISMISS_REPORT,
  DECISION_LIFT,
  DECISION_REFUSE,
  DECISION_SUSPEND,
} from '@amikina/rules/moderation';
import { Badge } from '../components/Badge.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { Table } from '../components/Table.jsx';
import { Time } from '../components/Time.jsx';

const DECISION_BADGES = {
  [DECISION_APPROVE]: { tone: 'good', label: 'Approved' },
  [DECISION_REFUSE]: { tone: 'danger', label: 'Refused' },
  [DECISION_SUSPEND]: { tone: 'danger', label: 'Suspended' },
  [DECISION_LIFT]: { tone: 'good', label: 'Suspension lifted' },
  [DECISION_ACTION_REPORT]: { tone: 'notice', label: 'Report actioned' },
  [DECISION_DISMISS_REPORT]: { tone: 'neutral', label: 'Report dismissed' },
};

const COLUMNS = {
  When: decision => <Time value={decision.createdAt} />,
  Member: decision => <bdi>{decision.firstName}</bdi>,
  Decision: decision => (
    <>
      <Badge {...DECISION_BADGES[decision.type]} />
      {decision.reason && (
        <p className="caption member-text">{decision.reason}</p>
      )}
    </>
  ),
  Moderator: decision => decision.moderatorEmail,
};

export const DecisionsPage = () => (
  <ListPage
    title="Decisions"
    description="Who decided what, newest first."
    path="/decisions"
    emptyText="No decisions yet."
  >
    {decisions => (
      <Table label="Decisions" columns={COLUMNS} rows={decisions} />
    )}
  </ListPage>
);
