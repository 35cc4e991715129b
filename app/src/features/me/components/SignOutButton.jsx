import { useState } from 'react';
import { Button } from '../../../components/common';
import { SignOutDialog } from './SignOutDialog';

export const SignOutButton = () => {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        tone="outline"
        onPress={() => setIsConfirming(true)}
      />
      <SignOutDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
