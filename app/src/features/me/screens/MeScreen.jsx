import { ScrollScreen, TabHeader } from '../../../components/common';
import { SignOutButton } from '../components/SignOutButton';

export const MeScreen = () => (
  <ScrollScreen tone="well" header={<TabHeader title="Me" />}>
    <SignOutButton />
  </ScrollScreen>
);
