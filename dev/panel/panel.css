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
#dev-panel header {
  margin-bottom: 12px;
}
#dev-panel details {
  border-top: 1px solid #e5e8ee;
}
#dev-panel summary {
  padding: 8px 0;
  font-weight: 700;
  cursor: pointer;
}
#dev-panel .section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 4px;
  padding-bottom: 12px;
}
#dev-panel .field {
  display: flex;
  flex-basis: 100%;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#dev-panel :where(a, button, select, input:not([type='checkbox'])) {
  padding: 5px 6px;
  border: 1px solid #c5ccd6;
  border-radius: 8px;
  background: #f5f7fa;
  color: inherit;
  font: inherit;
  text-decoration: none;
}
#dev-panel :is(a, button):hover {
  background: #e5e8ee;
  cursor: pointer;
}
#dev-panel :is(select, input[type='number']) {
  box-sizing: border-box;
  width: 150px;
}
#dev-panel output {
  flex-basis: 100%;
  color: #566070;
}

@media (min-width: 760px) {
  #dev-panel {
    top: max(2vh, 50vh - 422px);
    right: auto;
    left: calc(50% + 50px);
  }
  #dev-panel .toggle {
    display: none;
  }
  #dev-panel .controls {
    display: block;
    height: auto;
    max-height: min(844px, 96vh);
    border-radius: 20px;
    box-shadow: none;
  }
}
