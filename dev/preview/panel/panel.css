.panel {
  color-scheme: light dark;
  box-sizing: border-box;
  width: 400px;
  height: min(844px, 100%);
  padding: 20px;
  overflow-y: auto;
  border-radius: 20px;
  background: light-dark(#fff, #13212e);
  color: light-dark(#0f172a, #eaf0f7);
  font:
    13px/18px Inter_400Regular,
    sans-serif;
}
.panel h1 {
  margin: 0;
  font:
    18px/24px Inter_700Bold,
    sans-serif;
}
.panel h2 {
  margin: 18px 0 8px;
  font:
    11px/14px Inter_700Bold,
    sans-serif;
  letter-spacing: 1.3px;
  text-transform: uppercase;
  opacity: 0.7;
}
.panel .controls {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel button,
.panel details {
  padding: 7px 10px;
  border: 1px solid light-dark(#cfd8e3, #2a3e50);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.panel button:hover {
  border-color: #1f5fe0;
}
.panel button[aria-pressed='true'] {
  background: #124563;
  color: #fff;
}
.panel .message {
  box-sizing: border-box;
  width: 100%;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
