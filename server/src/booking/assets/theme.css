/* The app's colours, from theme/colours.ts. A test keeps the two alike. */
:root {
  --brand: #7b2d5b;
  --brand-mid: #b56a93;
  --brand-soft: #e9b3ce;
  --brand-tint: #f7e8f0;
  --on-brand: #ffffff;
  --page: #fcf8f4;
  --card: #ffffff;
  --well: #f5ece6;
  --ink: #24161c;
  --muted: #6f5f60;
  --hairline: #ebe0da;
  --field-border: #dccfc8;
  --danger: #b3261e;
  --danger-tint: #fde7e4;
  --warning: #9a4a00;
  --warning-tint: #ffe6c7;
  --success: #2f6b45;
  --success-tint: #e4f2e8;

  --serif: Fraunces, Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand: #eba6ca;
    --brand-soft: #7d4263;
    --brand-tint: #40222f;
    --on-brand: #33101f;
    --page: #191114;
    --card: #261b20;
    --well: #33262b;
    --ink: #f8efea;
    --muted: #bba9ab;
    --hairline: #3b2d32;
    --field-border: #57464c;
    --danger: #ffa79d;
    --danger-tint: #48201e;
    --warning: #ffbc78;
    --warning-tint: #452b14;
    --success: #93d5aa;
    --success-tint: #1d3527;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

html {
  -webkit-text-size-adjust: 100%;
  scroll-padding-block: 3rem;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    0.9375rem/1.5 'Plus Jakarta Sans Variable',
    system-ui,
    sans-serif;
  /* Otherwise the font redraws an x or a hyphen between digits. */
  font-variant-ligatures: no-contextual;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
legend {
  font: 700 1.1875rem/1.2 var(--serif);
}
h2 {
  font-size: 1.5rem;
}
button,
input,
textarea {
  color: inherit;
  font: inherit;
}
[hidden] {
  display: none;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.card {
  min-width: 0;
  padding: clamp(16px, 5vw, 28px);
  border: 0;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 1px 6px rgb(36 22 28 / 7%);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 54px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
  transition: opacity 0.15s;
}

.button.quiet {
  border-color: var(--field-border);
  background: var(--card);
  color: var(--ink);
}
.button:hover {
  opacity: 0.92;
}
.button:active,
.button:disabled {
  opacity: 0.75;
}
