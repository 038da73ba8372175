:root {
  --desk: #06070d;
  --card: #171a2c;
  --raised: #21253c;
  --track: #323753;
  --text: #f2f0fa;
  --muted: #a9acc6;
  --primary: #ffb86b;
  --secondary: #bfc2ff;
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  color: var(--text);
  background: var(--desk);
  font:
    14px/1.4 Outfit-Regular,
    sans-serif;
}

.glyph::before {
  content: attr(data-glyph);
  display: block;
  font: 18px/1 MaterialDesignIcons;
}

:focus-visible {
  outline: 2px solid var(--secondary);
}

#screen {
  position: relative;
  flex: 1;
  min-width: 0;
  overflow: clip;
  background: #0d0f1c;
}

#app {
  display: flex;
  height: 100%;
  user-select: none;
  -webkit-tap-highlight-color: transparent;

  * {
    scrollbar-width: none;
    /* As on Android, content that grows pushes down what follows it. */
    overflow-anchor: none;
  }
  :focus-visible {
    outline-offset: -2px;

    > * {
      z-index: -1;
    }
  }
  /* Sets the ring apart from an orange fill. */
  button:focus-visible {
    box-shadow: inset 0 0 0 4px var(--card);
  }

  input:focus-visible {
    outline: none;
  }
  ::selection {
    background: #ffb86b55;
  }
}

.system-bars {
  position: absolute;
  inset: 0;
  pointer-events: none;

  &::after {
    content: "";
    position: absolute;
    inset: auto 36% 6px;
    height: 4px;
    border-radius: 2px;
    background: #f2f0fa80;
  }
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 12px 28px 0;

  &::before {
    content: attr(data-time);
    flex: 1;
    font-family: Outfit-Medium;
  }
  .glyph::before {
    font-size: 16px;
  }
}

[data-brightness] {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-right: 4px;
  color: var(--primary);

  &::after {
    content: attr(data-brightness) "%";
  }
}

@media (min-width: 600px) {
  body {
    align-items: center;
    justify-content: center;
    gap: clamp(16px, 5vw, 72px);
    padding: 0 16px;
    background:
      radial-gradient(90% 60% at 40% 115%, #6b346866, transparent), var(--desk);
  }

  #screen {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border-radius: 36px;
    box-shadow:
      0 0 0 8px #020205,
      0 0 0 10px var(--track),
      0 32px 96px #000;
  }
}
