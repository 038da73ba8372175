#screen:has(.cover) #app {
  visibility: hidden;
}

.cover {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: min(96px, 11dvh) 16px 40px;
  /* Three hills under a teal sky, so that nobody takes it for the app. */
  background:
    radial-gradient(110% 24% at 15% 100%, #0c1f29 99.6%, transparent),
    radial-gradient(105% 31% at 95% 100%, #16363f 99.7%, transparent),
    radial-gradient(100% 37% at 10% 100%, #27535a 99.7%, transparent),
    linear-gradient(#0a1826, #1a3a4b 42%, #63a39a 76%);
  font-size: 16px;

  &.locked header {
    text-align: center;
  }
  &.launcher header {
    padding: 0 12px;

    .cover-time {
      font-size: 56px;
    }
  }

  p {
    margin: 0;
  }

  button {
    display: flex;
    align-items: center;
    border: 0;
    border-radius: 24px;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:active {
      opacity: 0.7;
    }
  }

  > button {
    flex-direction: column;
    align-self: center;
    gap: 8px;
    padding: 8px 16px;
    background: none;
    font-size: 14px;
  }
}

.cover-time {
  font: 88px/1.1 Outfit-Light;
}

.cover-notifications {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 4px;
  margin: 32px 0 16px;
  overflow: auto;

  button {
    gap: 12px;
    padding: 14px 16px;
    background: #06070d80;
    text-align: left;
  }
}

.unlock .glyph::before {
  padding: 15px;
  border-radius: 50%;
  background: #f2f0fa1f;
  font-size: 34px;
}
