/* A phone mirrors a Text's `left` under RTL, and draws no focus ring or permanent scroll bar. */
.phone .text-left {
  text-align: right;
}

.phone :is(input, textarea) {
  outline: none;
}

.phone * {
  scrollbar-width: none;
}

.phone :is(div, h1)[class*='font-'] {
  zoom: var(--font-scale);
}

.phone :is(input, textarea) {
  font-size: calc(16px * var(--font-scale));
  line-height: 1.6;
}

.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
}

.phone {
  display: flex;
  flex: 1;
  overflow: clip;
  min-width: 0;
}

.device-panel {
  display: none;
}

@media (min-width: 820px) {
  .workbench {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dedbd5;
  }

  .phone,
  .device-panel {
    height: min(844px, 100vh - 32px);
  }

  .phone {
    flex: 0 0 390px;
    border-radius: 32px;
    box-shadow: 0 12px 40px #0003;
  }

  .device-panel {
    display: block;
    width: 360px;
    overflow-y: auto;
    color: #262020;
    font:
      13px/1.6 Vazirmatn-Regular,
      sans-serif;
  }
}

.device-panel section {
  margin-bottom: 8px;
  padding: 10px 14px;
  border-radius: 14px;
  background: #fbfaf8;
}

.device-panel h2 {
  font-family: Vazirmatn-Bold, sans-serif;
}

.device-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.device-panel :is(button, select) {
  margin: 4px 4px 0 0;
  padding: 2px 10px;
  border: 1px solid #948d8a;
  border-radius: 8px;
  background: #fff;
}

.device-panel button:disabled {
  opacity: 0.4;
}

.device-panel ul {
  max-height: 220px;
  overflow-y: auto;
}

.device-panel li {
  padding: 6px 0;
  border-top: 1px solid #e8e4e0;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
