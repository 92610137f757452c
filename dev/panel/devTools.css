.dev-tab {
  position: fixed;
  top: 45%;
  left: 0;
  width: 12px;
  padding: 10px 0;
  border-radius: 0 6px 6px 0;
  background: #555a66;
  color: white;
  font: 600 8px/12px system-ui;
  writing-mode: vertical-lr;
}

.dev-backdrop {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: flex-end;
  justify-content: center;
  background: #0008;
}

.dev-dialog {
  display: grid;
  gap: 12px;
  width: min(100%, 420px);
  max-height: 90%;
  padding: 20px;
  overflow: auto;
  overflow-wrap: anywhere;
  border-radius: 12px 12px 0 0;
  background: Canvas;
  color: CanvasText;
  color-scheme: light dark;
  font: 15px/1.4 system-ui;
}

.dev-dialog h2,
.dev-dialog legend {
  font-weight: 600;
}

.dev-dialog label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.dev-dialog blockquote {
  white-space: pre-wrap;
}

.dev-dialog a {
  color: LinkText;
  text-decoration: underline;
}

.dev-dialog fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.dev-dialog button,
.dev-dialog select,
.dev-date-input {
  padding: 6px 12px;
  border: 1px solid GrayText;
  border-radius: 8px;
  background: Field;
  color: FieldText;
}

.dev-date-input {
  min-height: 48px;
  font: 16px system-ui;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A browser scrolls a hidden overflow to show a focused field, which displaces an opening sheet. */
div[role='dialog'] {
  overflow: clip !important;
}

/* A native stack keeps a covered screen's layout. Without it, FlashList measures rows of zero
   height and mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A hidden job tab is only transparent, so a browser would still move focus into it. */
[role='tabpanel'][aria-hidden='true'] {
  visibility: hidden;
}

/* Tailwind's base styles give a placeholder a fixed grey. */
:is(input, textarea):placeholder-shown,
:is(input, textarea)::placeholder {
  color: var(--placeholderTextColor) !important;
}

/* A picker lies over its field at 1% opacity, the least at which TalkBack still finds it. */
select[style*='opacity'] {
  opacity: 0 !important;
}
