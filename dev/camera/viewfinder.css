.viewfinder {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: #000;

  canvas {
    width: 100%;
    height: 100%;
    object-fit: cover;
    transition: filter 200ms;
  }
  &[data-torch="true"] canvas {
    filter: brightness(1.45);
  }

  &::after {
    content: "";
    position: absolute;
    inset: 0;
    background: radial-gradient(transparent 50%, #05060e80);
  }
}
