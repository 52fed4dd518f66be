form {
  display: grid;
  gap: 16px;
}
form .button {
  margin-top: 8px;
}
.welcome p {
  margin-block: 4px;
  color: var(--muted);
}
.small-print {
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}

/* Floating takes a legend out of its fieldset's border. */
legend {
  display: flex;
  float: left;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 0 0 18px;
}

.questions {
  display: flex;
  flex-wrap: wrap;
  clear: both;
  gap: 18px 16px;
}
.question {
  flex: 1 1 14rem;
  min-width: 0;
}
.question-designNotes,
.question-allergies,
.question-photos {
  flex-basis: 100%;
}

label {
  display: flex;
  align-items: baseline;
  gap: 8px;
  padding-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}
label span {
  flex: none;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 400;
}

input,
textarea {
  display: block;
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border: 1px solid var(--field-border);
  border-radius: 14px;
  background: var(--card);
  /* Any smaller, and an iPhone zooms in on it. */
  font-size: 1rem;
  appearance: none;
}

input[type='date'] {
  height: 3.125rem;
}
::-webkit-date-and-time-value {
  text-align: left;
}
textarea {
  max-height: 20rem;
  resize: none;
  field-sizing: content;
}
#designNotes {
  min-height: 7.5rem;
}
::placeholder {
  color: var(--muted);
  opacity: 0.9;
}
input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}
[aria-invalid] {
  border-color: var(--danger);
  box-shadow: 0 0 0 3px var(--danger-tint);
}

.question p {
  margin-top: 6px;
  color: var(--muted);
  font-size: 0.8125rem;
}
.question p:empty {
  display: none;
}
.question .error {
  color: var(--danger);
  font-weight: 600;
}
.question .reminder {
  color: var(--warning);
  font-weight: 600;
}

.refusal {
  position: relative;
  padding: 16px 16px 16px 3rem;
  border-radius: 16px;
  outline: 0;
  background: var(--danger-tint);
  color: var(--danger);
}
.refusal.gentle {
  background: var(--warning-tint);
  color: var(--warning);
}
.refusal .icon {
  position: absolute;
  top: 17px;
  left: 1rem;
}
.refusal h2 {
  font: inherit;
  font-weight: 700;
}
.refusal ul {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
  padding: 0;
  list-style: none;
}
.refusal a {
  display: block;
  padding-block: 11px;
  color: inherit;
  font-weight: 600;
  text-underline-offset: 3px;
}
.refusal p {
  font-size: 0.875rem;
}

.button:disabled {
  cursor: progress;
}
.button:disabled .icon {
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  stroke: none;
}

@media (prefers-reduced-motion: no-preference) {
  .button:disabled .icon {
    animation: turn 0.9s linear infinite;
  }
}

@keyframes turn {
  to {
    rotate: 1turn;
  }
}
