import { DecisionButton } from '../components/DecisionButton.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { CollapsedProfile, MemberCard } from '../components/MemberCard.jsx';

const LiftButton = ({ member }) => (
  <DecisionButton
    tone="secondary"
    path={`/members/${member.id}/lift`}
    body={{ statusVersion: member.statusVersion }}
    successText={`${member.firstName} is no longer suspended.`}
  >
    Lift suspension
  </DecisionButton>
);

export const SuspendedPage = () => (
  <ListPage
    title="Suspended members"
    description="Lifting a refusal puts her back among the waiting members."
    path="/members/suspended"
    emptyText="Nobody is suspended."
  >
    {members =>
      members.map(member => (
        <MemberCard
          key={member.id}
          member={member}
          actions={<LiftButton member={member} />}
        >
          <div className="quote">
            <p className="caption">Reason sent to {member.address}</p>
            <p className="member-text">{member.suspensionReason}</p>
          </div>
          <CollapsedProfile member={member} />
        </MemberCard>
      ))
    }
  </ListPage>
);
