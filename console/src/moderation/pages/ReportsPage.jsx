import { STATUS_DELETED } from '@amikina/rules/profile';
import { Badge, StatusBadge } from '../components/Badge.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { CollapsedProfile, MemberCard } from '../components/MemberCard.jsx';
import { Report } from '../components/Report.jsx';

const ReportGroup = ({ member, isHidden, reportCount, reports }) => (
  <MemberCard
    member={member}
    badges={
      <>
        <StatusBadge status={member.status} />
        {isHidden && <Badge tone="danger" label="Hidden from Discover" />}
      </>
    }
  >
    {member.status !== STATUS_DELETED && <CollapsedProfile member={member} />}
    {reports.map(report => (
      <Report key={report.id} report={report} member={member} />
    ))}
    {reportCount > reports.length && (
      <p className="caption">
        {reportCount - reports.length} more will appear as you review these.
      </p>
    )}
  </MemberCard>
);

export const ReportsPage = () => (
  <ListPage
    title="Reports"
    description="Grouped by member. Profiles that three members have reported are hidden, and come first."
    path="/reports"
    emptyText="There are no open reports."
  >
    {groups =>
      groups.map(group => <ReportGroup key={group.member.id} {...group} />)
    }
  </ListPage>
);
