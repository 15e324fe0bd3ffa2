#panel {
  position: absolute;
  top: var(--phone-top);
  left: calc(var(--phone-left) + var(--phone-width) + 40px);
  width: 360px;
  max-height: calc(100vh - 2 * var(--phone-top));
  overflow-y: auto;
  display: grid;
  gap: 12px;
  color: #111827;
  font-size: 14px;
}

#panel h1 {
  margin: 0;
  font: 22px Figtree-ExtraBold;
}

#panel fieldset {
  min-width: 0;
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 14px 16px;
  border: 0;
  border-radius: 16px;
  background: #fff;
}

#panel legend {
  float: left;
  padding: 0;
  color: #5b6472;
  font: 12px Figtree-Bold;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

#panel .control {
  display: grid;
  grid-template-columns: 1fr 160px;
  align-items: center;
}

#panel :is(select, input, button) {
  height: 32px;
  box-sizing: border-box;
  padding: 0 8px;
  border: 1px solid #c3cad5;
  border-radius: 8px;
  background: #fff;
  font: 13px Figtree-Medium;
}

#panel button {
  border-color: transparent;
  background: #eff6ff;
  color: #1d4ed8;
  font-family: Figtree-Bold;
  cursor: pointer;
}

#panel output {
  font-size: 13px;
  overflow-wrap: anywhere;
}

#server-notice {
  margin-top: 30vh;
  color: #111827;
  text-align: center;
}

#server-notice h1 {
  font: 22px Figtree-ExtraBold;
}
