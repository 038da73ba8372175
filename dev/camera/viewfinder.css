.viewfinder {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: #000;

  > * {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
    transition: filter 200ms;
  }
  &[data-torch="true"] > * {
    filter: brightness(1.45);
  }

  &::after {
    content: "";
    position: absolute;
    inset: 0;
    background: radial-gradient(transparent 50%, #05060e80);
  }
}
