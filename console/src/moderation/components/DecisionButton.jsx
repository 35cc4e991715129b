import { useContext } from 'react';
import { Button } from '../../common/Button.jsx';
import { OutcomeContext, useDecision } from '../useDecision.js';

export const DecisionButton = ({
  path,
  body = {},
  successText,
  ...buttonProps
}) => {
  const decision = useDecision(path, successText);
  const showOutcome = useContext(OutcomeContext);

  const handleClick = event => {
    // The second click of a double click would land on the next row's button.
    if (event.detail <= 1) {
      decision.mutate(body, {
        onError: ({ message }) => showOutcome({ text: message, isError: true }),
      });
    }
  };

  return (
    <Button
      isBusy={decision.isPending}
      onClick={handleClick}
      {...buttonProps}
    />
  );
};
