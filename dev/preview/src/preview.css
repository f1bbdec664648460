/* A phone draws no focus ring and reserves no space for scroll bars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

.desktop-frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dde3e1;
  color: #14201d;
  font-family: system-ui, sans-serif;
}

.desktop-frame iframe {
  width: 390px;
  height: min(844px, 96vh);
  border: none;
  border-radius: 40px;
  box-shadow: 0 12px 40px #14201d33;
}

.account-picker {
  display: grid;
  gap: 8px;
  width: 220px;
}

.account-picker h2 {
  margin: 0;
  font-size: 14px;
}

.account-picker button {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: none;
  border-radius: 12px;
  background: #ffffff;
  color: inherit;
  text-align: left;
  cursor: pointer;
}

.status-bar {
  position: fixed;
  z-index: 1;
  top: 10px;
  left: 50%;
  padding: 7px 14px;
  border-radius: 16px;
  background: #000000;
  color: #a9c2bb;
  font:
    11px system-ui,
    sans-serif;
  transform: translateX(-50%);
}

.status-bar summary {
  list-style: none;
  text-align: center;
  cursor: pointer;
}

.status-bar .account-picker {
  margin: 8px 0;
  color: #14201d;
}

.status-bar h2 {
  display: none;
}
