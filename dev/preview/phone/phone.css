html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #fff;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/* A phone has no scrollbars, image selection or focus ring around text fields. */
* {
  scrollbar-width: none;
}
#root img {
  user-select: none;
}
#root input,
#root textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
#root textarea {
  field-sizing: content;
}

.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 16px max(20px, env(safe-area-inset-bottom));
  border: 0;
  border-radius: 16px 16px 0 0;
  background: #f2f2f7;
  color: #1c1c1e;
  font:
    16px/1.4 system-ui,
    sans-serif;
}
.system-sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}
.system-sheet form {
  display: grid;
  gap: 16px;
}
.system-sheet h2 {
  margin: 0;
  font-size: 17px;
  text-align: center;
}
.system-sheet footer {
  display: flex;
  gap: 12px;
}
.system-sheet button,
.system-sheet .system-input {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: #0057c2;
  font: inherit;
}
.system-sheet button {
  cursor: pointer;
}
.system-sheet button[type='submit'] {
  background: #0057c2;
  color: #fff;
  font-weight: 600;
}
.system-sheet button:disabled {
  opacity: 0.4;
}
.system-sheet input[type='file'] {
  width: 100%;
  margin-top: 4px;
}

.photo-choices {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 4px;
}
.photo-choices label {
  position: relative;
  cursor: pointer;
}
.photo-choices img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 4;
  border-radius: 6px;
  object-fit: cover;
}
.photo-choices input {
  position: absolute;
  right: 2px;
  bottom: 2px;
  width: 24px;
  height: 24px;
}
