/* The colors and sizes are those of the app's constants/tokens.ts. */
@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url("fonts/inter-500.woff2");
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url("fonts/inter-700.woff2");
}
@font-face {
  font-family: Inter;
  font-weight: 900;
  font-display: swap;
  src: url("fonts/inter-900.woff2");
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --card: #ffffff;
  --surface: #f6f7f9;
  --foreground: #000000;
  --muted: #5b6472;
  --border: #e5e5e5;
  --primary: #0f172a;
  --accent: #2563eb;
  --danger: #dc2626;
  --danger-fill: #fee2e2;
  --danger-text: #991b1b;
  --success-fill: #dcfce7;
  --success-text: #166534;
  --warning-fill: #fef3c7;
  --warning-text: #92400e;
  --info-fill: #dbeafe;
  --info-text: #1e40af;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --card: #121212;
    --surface: #16181d;
    --foreground: #ffffff;
    --muted: #a1a8b3;
    --border: #333333;
    --primary: #f1f5f9;
    --accent: #60a5fa;
    --danger: #f87171;
    --danger-fill: #3b1414;
    --danger-text: #fca5a5;
    --success-fill: #0f2e1c;
    --success-text: #86efac;
    --warning-fill: #33260a;
    --warning-text: #fcd34d;
    --info-fill: #12254a;
    --info-text: #93c5fd;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
body {
  max-width: 680px;
  margin: 0 auto;
  padding: 24px 20px 40px;
  background: var(--background);
  color: var(--foreground);
  font:
    500 1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form {
  display: grid;
  gap: 20px;
}
section {
  display: grid;
  gap: 6px;
}
h1 {
  font-size: 2.25rem;
  font-weight: 900;
  line-height: 1.1;
  letter-spacing: -0.03em;
}
h2,
time,
.wordmark {
  display: block;
  font-size: 1.25rem;
  font-weight: 900;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
svg {
  flex: none;
  width: 28px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.wordmark {
  margin-bottom: 28px;
}
.label {
  color: var(--muted);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.muted {
  color: var(--muted);
}
.error {
  color: var(--danger);
}
.small {
  font-size: 0.875rem;
}
.user-text {
  white-space: pre-line;
}

.badges,
.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 6px;
}
.photos img {
  display: block;
  width: 88px;
  height: 88px;
  border-radius: 16px;
  object-fit: cover;
}
.badge {
  padding: 5px 12px;
  border-radius: 16px;
  background: var(--surface);
  color: var(--muted);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
  font-size: 0.875rem;
}
.sent,
.scheduled {
  background: var(--info-fill);
  color: var(--info-text);
}
.accepted,
.done {
  background: var(--success-fill);
  color: var(--success-text);
}
.urgent,
.warning {
  background: var(--warning-fill);
  color: var(--warning-text);
}
.declined {
  background: var(--danger-fill);
  color: var(--danger-text);
}

.card,
.facts,
.appointment {
  gap: 16px;
  padding: 20px;
  border-radius: 24px;
}
.card {
  border: 1px solid var(--border);
  background: var(--card);
}
.facts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  background: var(--surface);
  font-weight: 700;
}
.full-width {
  grid-column: 1 / -1;
}
.appointment {
  display: flex;
  align-items: center;
  background: var(--primary);
  color: var(--background);
  font-size: 0.875rem;
}
.contact {
  display: flex;
  align-items: center;
  color: inherit;
  text-decoration: none;
}
.contact > span {
  display: grid;
  flex: 1;
}
.contact svg {
  width: 44px;
  padding: 11px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--background);
}

.field {
  display: grid;
  flex: 1 1 9rem;
  align-content: start;
  gap: 4px;
}
.field-row {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
input,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 6px 0;
  border: 0;
  border-bottom: 2px solid var(--border);
  border-radius: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 1.125rem;
  appearance: none;
  resize: none;
}
textarea {
  field-sizing: content;
}
:is(input, textarea):focus-visible {
  border-color: var(--primary);
  outline: 0;
}
:is(input, textarea)[aria-invalid] {
  border-color: var(--danger);
}
details form {
  margin-top: 20px;
}
.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  padding: 8px 20px;
  border: 0;
  border-radius: 28px;
  background: var(--primary);
  color: var(--background);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button::-webkit-details-marker {
  display: none;
}
.button.secondary,
[open] > .button {
  border: 2px solid var(--border);
  background: none;
  color: inherit;
}
.button.danger {
  background: var(--danger);
}
.button:active,
a:active {
  transform: scale(0.98);
}
