import { suspensionSchema } from '@amikina/rules/moderation';
import { STATUS_PENDING } from '@amikina/rules/profile';
import { useId, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { Button } from '../../common/Button.jsx';
import { Field } from '../../common/Field.jsx';
import { Form } from '../../common/Form.jsx';
import { useDecision } from '../useDecision.js';

const REFUSAL_WORDING = {
  verb: 'Refuse',
  result: 'was refused',
  effect:
    'She will see only a notice with your reason. You can lift this later.',
  reasons: {
    'Unclear photos': 'We couldn’t see you clearly in any of your photos.',
    'Not her photos': 'The photos on your profile don’t seem to be of you.',
    'Women only':
      'Amikina is for women only, and we couldn’t confirm this from your profile.',
  },
};

const SUSPENSION_WORDING = {
  verb: 'Suspend',
  result: 'is suspended',
  effect:
    'She will see only a notice with your reason. Her events and meetings are cancelled, and stay cancelled if you lift this later.',
  reasons: {
    Flirting: 'Amikina is for friendship only, and flirting isn’t allowed.',
    Harassment:
      'You treated other members in a way that our rules don’t allow.',
    Spam: 'Advertising and selling aren’t allowed on Amikina.',
  },
};

const CommonReasons = ({ reasons }) => {
  const { setValue } = useFormContext();
  return (
    <div className="actions" role="group" aria-label="Common reasons">
      {Object.entries(reasons).map(([label, text]) => (
        <Button
          key={label}
          tone="secondary"
          onClick={() => setValue('reason', text, { shouldValidate: true })}
        >
          {label}
        </Button>
      ))}
    </div>
  );
};

/** With `reportId`, that report is actioned too. */
export const SuspendButton = ({ member, reportId, children }) => {
  const { id, firstName, status, statusVersion } = member;
  const wording =
    status === STATUS_PENDING ? REFUSAL_WORDING : SUSPENSION_WORDING;
  const decision = useDecision(
    `/members/${id}/suspend`,
    `${firstName} ${wording.result}.`,
  );
  const dialogRef = useRef(null);
  const titleId = useId();

  const handleSubmit = async ({ reason }) => {
    await decision.mutateAsync({ reason, statusVersion, reportId });
    dialogRef.current?.close();
  };

  return (
    <>
      <Button
        tone="outline"
        aria-haspopup="dialog"
        onClick={() => dialogRef.current.showModal()}
      >
        {children}
      </Button>
      <dialog ref={dialogRef} aria-labelledby={titleId}>
        <Form
          schema={suspensionSchema}
          defaultValues={{ reason: '' }}
          submitLabel={wording.verb}
          submitTone="danger"
          secondaryAction={{
            label: 'Cancel',
            onClick: () => dialogRef.current.close(),
          }}
          onSubmit={handleSubmit}
        >
          <h2 id={titleId}>
            {wording.verb} <bdi>{firstName}</bdi>?
          </h2>
          <p className="soft">{wording.effect}</p>
          <Field
            name="reason"
            label="Reason"
            hint="She will read this. Never name who reported her."
            isMultiline
            rows={3}
          />
          <CommonReasons reasons={wording.reasons} />
        </Form>
      </dialog>
    </>
  );
};
