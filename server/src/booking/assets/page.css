main {
  display: grid;
  gap: 16px;
  width: 100%;
  max-width: 640px;
  margin-inline: auto;
  padding: 46px 20px 0;
}

footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 32px 20px;
  color: var(--muted);
  font-size: 0.8125rem;
}

/* The shop window is plum in both schemes, as the cake is drawn for that ground. */
.window {
  --plum: #7b2d5b;
  --blush: #f7e8f0;
  --inset: max(20px, 50% - 300px);

  position: relative;
  padding: 158px var(--inset) 16px;
  background: var(--plum);
  color: white;
}

/* Two rows of piped icing. */
.window::after {
  content: '';
  position: absolute;
  inset: calc(100% - 1px) 0 auto;
  height: 22px;
  background:
    radial-gradient(20px 15px at 50% 0, var(--plum) 96%, transparent) 50% 0 / 39px 100%,
    radial-gradient(22px 21px at 50% 0, var(--brand-soft) 96%, transparent) calc(50% + 19.5px) 0 /
      39px 100%;
}

.window h1 {
  font-size: clamp(1.875rem, 9vw, 2.75rem);
  line-height: 1.1;
  text-wrap: balance;
}
.window h1.long {
  font-size: clamp(1.5rem, 6.5vw, 1.875rem);
}
.window p {
  margin-top: 6px;
  color: var(--blush);
  font-size: 1rem;
}

.cake {
  position: absolute;
  top: 10px;
  right: var(--inset);
  width: 136px;
  height: 136px;
}

.logo {
  position: absolute;
  top: 62px;
  width: 76px;
  height: 76px;
  border-radius: 22px;
  background: white;
  box-shadow: 0 0 0 4px rgb(255 255 255 / 18%);
  object-fit: contain;
}

.mark {
  background: none;
}

.initials {
  display: grid;
  place-items: center;
  background: var(--blush);
  color: var(--plum);
  font: 700 27px var(--serif);
}

.notice {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 36px;
  text-align: center;
}
.notice h2 {
  text-wrap: balance;
}
.notice p {
  max-width: 24rem;
  color: var(--muted);
}

.badge {
  display: grid;
  margin-bottom: 10px;
  padding: 18px;
  border-radius: 22px;
  background: var(--brand-tint);
  color: var(--brand);
}
.badge.done {
  background: var(--success-tint);
  color: var(--success);
}
.badge .icon {
  width: 30px;
  height: 30px;
}

form,
.steps {
  counter-reset: step;
}
.steps {
  margin-top: 6px;
  padding: 0;
  list-style: none;
}
.steps li {
  position: relative;
  padding: 12px 0 12px 2.875rem;
  color: var(--muted);
}
.steps li + li {
  border-top: 1px solid var(--hairline);
}
.steps li:last-child {
  padding-bottom: 0;
}
.steps strong {
  display: block;
  color: var(--ink);
  font-weight: 600;
}

legend::before,
.steps li::before {
  content: counter(step);
  counter-increment: step;
  display: grid;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 11px;
  background: var(--brand-tint);
  color: var(--brand);
  font: 700 1rem var(--serif);
}

.steps li::before {
  position: absolute;
  top: 18px;
  left: 0;
}

@media (min-width: 60rem) {
  body {
    display: grid;
    grid-template: 1fr auto / minmax(0, 5fr) minmax(0, 7fr);
    column-gap: 28px;
    max-width: 1180px;
    min-height: 100vh;
    margin-inline: auto;
    padding-inline: 32px 12px;
  }

  main {
    align-self: center;
  }

  .window {
    position: sticky;
    top: 32px;
    display: flex;
    flex-direction: column;
    grid-row: span 2;
    align-self: start;
    min-height: calc(100vh - 64px);
    margin-block: 32px;
    padding: 44px 40px 32px;
    border-radius: 28px;
  }

  .window::after {
    content: none;
  }
  .window p {
    margin-top: 10px;
    font-size: 1.125rem;
  }
  .logo {
    position: static;
    margin-bottom: 24px;
  }

  .cake {
    position: static;
    order: 1;
    width: 100%;
    height: min(50vh, 440px);
    margin-top: auto;
    padding-top: 16px;
  }
}
