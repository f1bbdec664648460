/* A phone draws no focus ring and reserves no space for scroll bars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A phone breaks a word that is wider than its container. */
[role="heading"] {
  max-width: 100%;
}

.desktop-frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: min(56px, 3vw);
  background: #dde3e1;
  color: #14201d;
}

.desktop-frame iframe {
  flex: none;
  width: 390px;
  height: min(844px, 96vh);
  border: none;
  border-radius: 40px;
  box-shadow: 0 12px 40px #14201d33;
}

.desktop-frame aside {
  flex: 0 1 280px;
}

.desktop-frame h1 {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0;
  font: 28px Inter_700Bold;
  letter-spacing: -0.6px;
}

.desktop-frame p {
  margin: 20px 0;
  color: #42504c;
  font: 15px/22px Inter_400Regular;
}

.account-picker {
  display: grid;
  gap: 8px;
}

.account-picker button {
  display: grid;
  grid-template-columns: 40px 1fr;
  align-items: center;
  column-gap: 12px;
  padding: 12px;
  border: none;
  border-radius: 14px;
  background: #ffffff;
  color: #5f6d69;
  font: 13px Inter_400Regular;
  text-align: left;
  cursor: pointer;
}

.account-picker button:hover {
  box-shadow: 0 0 0 2px #0a755e;
}

.account-picker span {
  grid-row: span 2;
  border-radius: 10px;
  background: #e2f4ee;
  color: #0a755e;
  font: 15px/40px Inter_700Bold;
  text-align: center;
}

.account-picker strong {
  color: #14201d;
  font: 15px Inter_600SemiBold;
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
  width: 250px;
  margin: 8px 0;
}
