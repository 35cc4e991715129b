/** `tone` is primary, secondary, outline, danger or text. */
export const Button = ({
  tone = 'primary',
  isBusy = false,
  onClick,
  ...props
}) => (
  <button
    type="button"
    className={`button button-${tone}`}
    // A disabled button would lose the keyboard focus.
    aria-disabled={isBusy}
    onClick={isBusy ? event => event.preventDefault() : onClick}
    {...props}
  />
);
