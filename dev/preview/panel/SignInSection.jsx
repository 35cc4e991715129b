import { useState } from 'react';
import { MODERATOR_EMAIL, PERSONAS } from '../../demo/personas.js';
import { signInAsMember, signInAsModerator } from './demoSignIn.js';
import { PanelSection } from './PanelSection.jsx';

export const SignInSection = ({ phone, onSignedIn }) => {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  const runSignIn = async signIn => {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await signIn();
    } catch (error) {
      setErrorMessage(error.response?.data?.error?.message ?? error.message);
    } finally {
      setIsBusy(false);
    }
  };

  const handleMemberPress = email =>
    runSignIn(async () => {
      phone.device.getState().reinstallApp(await signInAsMember(email));
      phone.restartApp();
      onSignedIn();
    });

  const handleModeratorPress = () =>
    runSignIn(async () => {
      await signInAsModerator(MODERATOR_EMAIL);
      window.open('/console/', 'console');
    });

  return (
    <PanelSection title="Sign in as">
      <div className="persona-grid">
        {Object.values(PERSONAS).map(({ email, firstName, description }) => (
          <button
            key={email}
            type="button"
            title={email}
            disabled={isBusy || !phone}
            onClick={() => handleMemberPress(email)}
          >
            <strong>{firstName}</strong> <span>{description}</span>
          </button>
        ))}
        <button
          type="button"
          title={MODERATOR_EMAIL}
          disabled={isBusy}
          onClick={handleModeratorPress}
        >
          <strong>Moderator</strong> <span>Opens the console</span>
        </button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <p className="hint">
        Or sign up in the app with any address. The code arrives below, and the
        moderator approves new members in the{' '}
        <a href="/console/" target="console">
          console
        </a>
        .
      </p>
    </PanelSection>
  );
};
