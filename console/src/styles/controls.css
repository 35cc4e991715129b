.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  box-shadow: var(--floating-shadow);
}
.button:active,
.button[aria-disabled='true'] {
  opacity: 0.7;
}
.button[aria-disabled='true'] {
  cursor: progress;
}
.button-primary {
  background: var(--accent);
  color: var(--page);
}
.button-secondary {
  background: var(--blush);
}
.button-outline {
  border-color: var(--outline);
  background: var(--page);
  color: var(--ink);
}
.button-danger {
  background: var(--danger);
  color: var(--page);
}
.centered-card .actions .button {
  width: 100%;
  min-height: 52px;
  border-radius: 16px;
}

.field {
  position: relative;
  margin-top: 8px;
}
.field label {
  position: absolute;
  top: -10px;
  left: 14px;
  padding: 0 6px;
  background: var(--page);
  color: var(--ink-soft);
  font-size: 13px;
}
.field :is(input, textarea) {
  display: block;
  width: 100%;
  padding: 16px 20px;
  border: 1px solid var(--field-outline);
  border-radius: 16px;
  color: inherit;
  font: inherit;
  resize: vertical;
}
.field :focus-visible {
  border-color: var(--accent);
  outline: 2px solid transparent;
  box-shadow: inset 0 0 0 1px var(--accent);
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
}
.field .caption:not(:empty) {
  margin: 6px 20px 0;
}
.field [role='alert'] {
  color: var(--danger);
  font-weight: 700;
}

.error-notice {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--danger-soft);
  color: var(--danger);
}

dialog {
  width: min(100% - 32px, 560px);
  padding: clamp(20px, 5vw, 32px);
  border: 0;
  border-radius: 24px;
  color: inherit;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog [role='group'] .button {
  padding-inline: 16px;
  border-radius: 22px;
  font-size: 14px;
}
dialog .actions:last-child {
  padding-top: 16px;
  border-top: 1px solid var(--hairline);
}
