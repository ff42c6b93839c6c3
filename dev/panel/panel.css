.framed-layout {
  --surface: #0d1b2a;
  --border: #35424f;
  --muted: #a4a4ad;
  --accent: #3cabff;
  --changed: #ff9800;
  --error: #f9827a;
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: safe center;
  padding: 0 24px;
  overflow-x: auto;
  color: #ebebf0;
  font:
    13px/1.4 'Poppins-Regular',
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #000;
  border-radius: 32px;
  box-shadow: 0 0 0 2px #46525f;
}

.panel {
  flex: 0 1 660px;
  box-sizing: border-box;
  min-width: 300px;
  max-height: 100vh;
  padding: 12px 4px;
  overflow-y: auto;

  &[inert] {
    opacity: 0.5;
  }

  header {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 16px;
    align-items: baseline;
    justify-content: space-between;
    margin-bottom: 10px;
  }

  h1,
  h2 {
    margin: 0;
    font: 14px 'Poppins-SemiBold';
  }

  h1 {
    font-size: 18px;
  }

  button,
  input,
  select {
    box-sizing: border-box;
    height: 30px;
    padding: 0 8px;
    border: 1px solid var(--border);
    border-radius: 6px;
    background: #040b11;
    color: inherit;
    font: inherit;
  }

  select {
    padding: 0 4px;
  }

  input {
    appearance: textfield;
  }

  input::-webkit-inner-spin-button {
    display: none;
  }

  ::placeholder {
    color: #8a8f99;
  }

  :disabled {
    opacity: 0.4;
  }

  :focus-visible {
    outline: 2px solid var(--accent);
  }

  button {
    background: #16283b;
    white-space: nowrap;
    cursor: pointer;
  }

  button:hover {
    border-color: var(--accent);
  }

  button:active {
    opacity: 0.6;
  }

  .primary {
    background: #005aa0;
    color: #fff;
  }

  .destructive {
    color: var(--error);
  }

  kbd {
    margin-left: 4px;
    padding: 0 5px;
    border-radius: 4px;
    background: #00000050;
  }

  [data-changed='true'] {
    border-color: var(--changed);
    background: #2a1c06;
  }

  label:has(+ [data-changed='true']) {
    color: var(--changed);
  }

  [aria-invalid='true'] {
    border-color: var(--error);
  }

  [role='alert'] {
    margin: 0;
    color: var(--error);
  }
}

.activity {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  margin: 0;
  padding: 0;
  color: var(--muted);
  font-size: 12px;
  list-style: none;

  li::before {
    content: '';
    display: inline-block;
    width: 8px;
    height: 8px;
    margin-right: 5px;
    border-radius: 50%;
    background: var(--border);
  }

  [data-active='true']::before {
    background: #0cc25f;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 8px;

  button {
    flex: 1;
    height: 34px;
  }
}

.groups {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 8px;
}

.group {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 6px 10px;
  align-content: start;
  padding: 10px 12px 12px;
  border-radius: 12px;
  background: var(--surface);
}

.wide {
  grid-column: 1 / -1;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 1px;

  label {
    color: var(--muted);
    font-size: 12px;
  }

  button {
    margin-top: 18px;
  }
}
