/* The colours and radii repeat the app's theme in src/theme/. */
:root {
  color-scheme: light dark;
  --background: #f4f6f9;
  --glow: #ffe9dc;
  --surface: #ffffff;
  --muted-surface: #f3f4f6;
  --title: #111827;
  --body: #374151;
  --muted: #4b5563;
  --border: #e5e7eb;
  --brand: #f16733;
  --brand-fill: #c2410c;
  --brand-text: #c2410c;
  --soft-fill: #fff3ee;
  --danger: #b91c1c;
  --danger-fill: #fee2e2;
  --success: #15803d;
  --success-fill: #dcfce7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0f1a;
    --glow: #2a170f;
    --surface: #1a2130;
    --muted-surface: #2b3445;
    --title: #f3f4f6;
    --body: #d1d5db;
    --muted: #a8b0bf;
    --border: #3b465a;
    --brand-text: #ff9466;
    --soft-fill: #4a2412;
    --danger: #fca5a5;
    --danger-fill: #4c1d1d;
    --success: #86efac;
    --success-fill: #14391f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 32px 16px;
  background: linear-gradient(var(--background) 45%, var(--glow));
  color: var(--body);
  font:
    16px/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 14px;
  color: var(--muted);
  font-size: 14px;
}
header img {
  border-radius: 17px;
  box-shadow: 0 8px 20px rgb(241 103 51 / 30%);
}
header strong {
  display: block;
  color: var(--brand-text);
  font-size: 26px;
  font-weight: 800;
  line-height: 1.2;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  width: min(100%, 460px);
  padding: clamp(20px, 6vw, 32px);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 6px 24px rgb(17 24 39 / 5%);
}
main:has(> .icon) {
  text-align: center;
}

h1 {
  color: var(--title);
  font-size: 22px;
  font-weight: 800;
  line-height: 1.25;
}
h2 {
  margin-top: 8px;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.introduction {
  margin: -8px 0 4px;
  color: var(--muted);
  font-size: 15px;
}

svg {
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon {
  justify-self: center;
  width: 72px;
  height: 72px;
  padding: 20px;
  border-radius: 50%;
  background: var(--soft-fill);
  color: var(--brand-text);
}
.icon-check {
  background: var(--success-fill);
  color: var(--success);
}

form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 16px;
}
label {
  display: block;
  margin-bottom: 6px;
  color: var(--title);
  font-size: 14px;
  font-weight: 700;
}

input,
select {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--muted-surface);
  color: var(--title);
  font: inherit;
}
select {
  padding-right: 40px;
  appearance: none;
  background: var(--muted-surface) url('chevron.svg') no-repeat right 14px center / 18px;
}
::placeholder {
  color: var(--muted);
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 1px;
}
[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.password {
  position: relative;
}
.password input {
  padding-right: 48px;
}
.password button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 48px;
  padding: 14px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--muted);
  cursor: pointer;
}
.password button[aria-pressed='true'] {
  color: var(--brand-text);
}

.error {
  margin-top: 6px;
  color: var(--danger);
  font-size: 13px;
}
.alert,
.note {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--muted-surface);
  font-size: 14px;
}
.alert {
  background: var(--danger-fill);
  color: var(--danger);
}
.footnote {
  color: var(--muted);
  font-size: 13px;
  text-align: center;
}

dl {
  text-align: left;
}
dt {
  color: var(--muted);
  font-size: 12px;
}
dd {
  color: var(--title);
  font-weight: 700;
  user-select: all;
}
dd + dt {
  margin-top: 8px;
}

.button {
  margin-top: 4px;
  padding: 14px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--brand-fill);
  box-shadow: 0 6px 16px rgb(241 103 51 / 25%);
  color: #ffffff;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.94);
}
.button:active,
.button:disabled {
  opacity: 0.7;
}

nav a {
  display: inline-block;
  padding: 12px 10px;
  color: var(--muted);
  font-size: 14px;
  text-decoration: none;
}
nav a[aria-current] {
  color: var(--title);
  font-weight: 700;
}
