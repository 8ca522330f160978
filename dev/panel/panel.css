#dev-panel {
  position: fixed;
  z-index: 10000;
  top: 0;
  right: 0;
  font:
    13px/1.4 system-ui,
    sans-serif;
  color: #111827;
}
#dev-panel .toggle {
  position: fixed;
  top: 0;
  left: calc(50% - 24px);
  width: 48px;
  padding: 1px 0;
  border-radius: 0 0 8px 8px;
  font-size: 10px;
  opacity: 0.7;
}
#dev-panel .controls {
  display: none;
  box-sizing: border-box;
  width: min(320px, 100vw);
  height: 100vh;
  overflow-y: auto;
  padding: 20px 16px;
  background: #ffffff;
  box-shadow: 0 0 24px rgb(0 0 0 / 25%);
}
#dev-panel .controls.open {
  display: block;
}
#dev-panel h2 {
  margin: 0;
  font-size: 15px;
}
#dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}
#dev-panel legend {
  padding: 0 0 4px;
  font-weight: 700;
}
#dev-panel button,
#dev-panel select,
#dev-panel input[type='number'] {
  max-width: 110px;
  padding: 5px 8px;
  border: 1px solid #c5ccd6;
  border-radius: 8px;
  background: #f5f7fa;
  color: inherit;
  font: inherit;
}
#dev-panel input[type='number'] {
  width: 56px;
}
#dev-panel output {
  flex-basis: 100%;
  color: #566070;
}
#dev-panel a {
  color: #047857;
}

@media (min-width: 760px) {
  #dev-panel {
    top: 50%;
    right: auto;
    left: calc(50% + 50px);
    transform: translateY(-50%);
  }
  #dev-panel .toggle {
    display: none;
  }
  #dev-panel .controls {
    display: block;
    height: auto;
    max-height: 96vh;
    border-radius: 20px;
    box-shadow: none;
  }
}
