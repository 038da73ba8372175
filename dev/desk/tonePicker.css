#screen {
  anchor-name: --screen;
}

/* In the lock screen's teal, so that nobody takes it for the app. */
.tone-picker {
  position-anchor: --screen;
  place-self: anchor-center;
  width: 280px;
  margin: 0;
  padding: 24px 0 12px;
  border: 0;
  border-radius: 28px;
  background: #16363f;
  color: #f2f0fa;
  font-size: 16px;

  &::backdrop {
    background: #0009;
  }

  form {
    display: grid;
  }

  h2 {
    margin: 0 24px 12px;
    font: inherit;
    font-size: 24px;
  }

  button {
    height: 48px;
    padding: 0 24px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: left;
    outline-offset: -2px;
    cursor: pointer;

    &:hover {
      background: #f2f0fa1f;
    }

    &:last-child {
      justify-self: end;
      margin-right: 8px;
      border-radius: 24px;
      color: #9fe0d6;
    }
  }
}
