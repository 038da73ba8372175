.controls .file {
  position: relative;

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    font-size: 0;
    opacity: 0;
    cursor: pointer;
  }
  &:hover button {
    background: var(--track);
  }
  &:has(:focus-visible) button {
    outline: auto;
  }
}

.controls .camera-note {
  flex-basis: 100%;
  font-size: 12px;
}

.controls .subjects {
  width: 108px;
}
