import { Badge } from '../components/Badge.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { Table } from '../components/Table.jsx';
import { Time } from '../components/Time.jsx';

const COLUMNS = {
  Account: request => <code>{request.id}</code>,
  Requested: request => <Time value={request.requestedAt} />,
  Erased: request =>
    request.completedAt ? (
      <Time value={request.completedAt} />
    ) : (
      <Badge tone="notice" label="In progress" />
    ),
};

export const DeletionsPage = () => (
  <ListPage
    title="Deletion requests"
    description="Newest first. Erasure runs by itself, within 30 days."
    path="/deletion-requests"
    emptyText="Nobody has asked for deletion."
  >
    {requests => (
      <Table label="Deletion requests" columns={COLUMNS} rows={requests} />
    )}
  </ListPage>
);
