.panel {
  display: grid;
  align-content: start;
  gap: 16px;
  box-sizing: border-box;
  max-width: 720px;
  max-height: 100dvh;
  padding: 24px 4px;
  overflow: auto;
  scrollbar-width: thin;

  h1,
  h2,
  p,
  dl,
  dd {
    margin: 0;
  }
  h1 {
    font: 24px/1.3 Outfit-Medium;
  }
  h2 {
    margin-bottom: 6px;
    color: var(--primary);
    font: 13px/1.4 Outfit-Medium;
  }
  p,
  dt {
    color: var(--muted);
  }
}

.readout {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(150px, 40%), 1fr));
  gap: 8px 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--card);

  dt {
    font-size: 12px;
  }

  dd {
    overflow: hidden;
    font-size: 15px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  dd::first-letter {
    text-transform: uppercase;
  }
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;

  button,
  select {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 34px;
    padding: 0 12px;
    border: 0;
    border-radius: 10px;
    color: inherit;
    background: var(--raised);
    font: inherit;
    cursor: pointer;

    &:hover {
      background: var(--track);
    }
    &:disabled {
      opacity: 0.45;
      pointer-events: none;
    }
  }

  .glyph {
    color: var(--secondary);
  }
  [aria-pressed="true"] .glyph {
    color: #8fddb0;
  }
  [aria-pressed="false"] {
    color: var(--muted);
    background: var(--card);
  }
}

.handle {
  position: fixed;
  top: 0;
  left: calc(50% - 22px);
  z-index: 2;
  display: grid;
  place-content: center;
  width: 44px;
  height: 14px;
  border: 0;
  border-radius: 0 0 10px 10px;
  color: var(--muted);
  background: #32375399;
}

@media (max-width: 599.9px) {
  .panel {
    position: fixed;
    inset: 0 0 auto;
    z-index: 1;
    max-width: none;
    max-height: 70dvh;
    padding: 24px 16px;
    border-radius: 0 0 24px 24px;
    background: var(--desk);
    box-shadow:
      0 1px 0 var(--track),
      0 16px 48px #000;
  }
}
