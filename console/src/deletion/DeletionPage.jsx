import { DELETION_CONFIRMATION, deletionSchema } from '@amikina/rules/account';
import { PROFILE_REQUIRED } from '@amikina/rules/refusals';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { CenteredPage } from '../common/CenteredPage.jsx';
import { client } from '../common/client.js';
import { CodeSignIn } from '../common/CodeSignIn.jsx';
import { Field } from '../common/Field.jsx';
import { Form } from '../common/Form.jsx';

// Any address can sign in, so a mistaken one must not pass for her real account.
async function loadAccount({ accessToken }) {
  const headers = { authorization: `Bearer ${accessToken}` };
  try {
    const { firstName } = await client.get('/me', { headers });
    return { headers, firstName };
  } catch (error) {
    if (error.code !== PROFILE_REQUIRED.code) {
      throw error;
    }
    return { headers, firstName: null };
  }
}

export const DeletionPage = () => {
  const [account, setAccount] = useState(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const { data: meta } = useQuery({
    queryKey: ['/meta'],
    queryFn: () => client.get('/meta'),
  });

  const handleDelete = async values => {
    await client.post('/me/deletion', values, { headers: account.headers });
    setIsDeleted(true);
  };

  if (isDeleted) {
    return (
      <CenteredPage title="Your account is deleted">
        <p className="soft" role="alert">
          Nobody can see your profile any more, and you are signed out
          everywhere. We will erase your data and photos within 30 days. Thank
          you for having been part of Amikina.
        </p>
      </CenteredPage>
    );
  }

  return (
    <CenteredPage title="Delete your account">
      <ul className="bullets soft">
        <li>Your profile is hidden at once, and you are signed out.</li>
        <li>
          Your data, photos, messages and posts are erased within 30 days.
        </li>
        <li>
          This can’t be undone. For a copy of your data, download it in the app
          first.
        </li>
      </ul>
      {account ? (
        <Form
          schema={deletionSchema}
          defaultValues={{ confirm: '' }}
          submitLabel="Delete my account"
          submitTone="danger"
          secondaryAction={{
            label: 'Cancel',
            onClick: () => setAccount(null),
          }}
          onSubmit={handleDelete}
        >
          <p>
            {account.firstName
              ? `You are signed in as ${account.firstName}.`
              : 'There is no profile for this address, so only the address itself will be deleted. If you signed up with another one, cancel and use that.'}
          </p>
          <Field
            name="confirm"
            label={`Type ${DELETION_CONFIRMATION} to confirm`}
            autoCapitalize="characters"
            autoComplete="off"
            autoFocus
          />
        </Form>
      ) : (
        <CodeSignIn
          authPath="/auth"
          methods={meta?.signInMethods ?? ['email']}
          describeDelivery={address =>
            `To check that it’s you, we sent a code to ${address}.`
          }
          onSignedIn={async tokens => setAccount(await loadAccount(tokens))}
        />
      )}
      {meta && (
        <p className="caption">
          Need help? Write to{' '}
          <a href={`mailto:${meta.operatorEmail}`}>{meta.operatorEmail}</a>.
        </p>
      )}
    </CenteredPage>
  );
};
