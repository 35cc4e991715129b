import { DecisionButton } from '../components/DecisionButton.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { MemberCard, MemberProfile } from '../components/MemberCard.jsx';
import { SuspendButton } from '../components/SuspendButton.jsx';

const WaitingActions = ({ member }) => (
  <>
    <DecisionButton
      path={`/members/${member.id}/approve`}
      body={{
        statusVersion: member.statusVersion,
        profileDigest: member.profileDigest,
      }}
      successText={`${member.firstName} is approved.`}
    >
      Approve
    </DecisionButton>
    <SuspendButton member={member}>Refuse…</SuspendButton>
  </>
);

export const WaitingPage = () => (
  <ListPage
    title="Waiting members"
    description="Oldest first. She can’t cheer, chat or join events until you approve her."
    path="/members/waiting"
    emptyText="Nobody is waiting. New members appear here."
  >
    {members =>
      members.map(member => (
        <MemberCard
          key={member.id}
          member={member}
          actions={<WaitingActions member={member} />}
        >
          <MemberProfile member={member} />
        </MemberCard>
      ))
    }
  </ListPage>
);
