import { useId } from 'react';
import { createPortal } from 'react-dom';

const openDialog = dialog => dialog?.showModal();

// React bubbles a portal's events to the app's Pressables around it.
const stopPropagation = event => event.stopPropagation();

/** A modal drawn by the operating system, above the app. */
export const SystemSheet = ({
  title,
  confirmLabel,
  canConfirm = true,
  onConfirm,
  onCancel,
  children,
}) => {
  const titleId = useId();

  return createPortal(
    <dialog
      ref={openDialog}
      className="system-sheet"
      aria-labelledby={titleId}
      onCancel={() => onCancel()}
      onClick={stopPropagation}
      onKeyDown={stopPropagation}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(new FormData(event.currentTarget));
        }}
      >
        <h2 id={titleId}>{title}</h2>
        {children}
        <footer>
          <button type="button" onClick={() => onCancel()}>
            Cancel
          </button>
          <button type="submit" disabled={!canConfirm}>
            {confirmLabel}
          </button>
        </footer>
      </form>
    </dialog>,
    document.body,
  );
};
