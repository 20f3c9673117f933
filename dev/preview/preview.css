:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: light-dark(#dcdcdc, #2a2a2a);
  font:
    13px Inter-Regular,
    sans-serif;
}

#preview {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 32px;
  height: 100dvh;
}

#phone {
  position: relative;
  flex: none;
  overflow: clip;
  user-select: none;
}

#phone * {
  scrollbar-width: none;
}

#phone :is(input, textarea) {
  outline: none;
}

.screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.screen.push {
  animation: push-in 200ms ease-out;
}

.screen.modal {
  animation: modal-in 200ms ease-out;
}

.screen.menu {
  width: 296px;
  transition:
    translate 200ms ease-out,
    visibility 200ms;
}

.screen.menu[inert] {
  translate: -100%;
  visibility: hidden;
}

@keyframes push-in {
  from {
    translate: 100%;
  }
}

@keyframes modal-in {
  from {
    translate: 0 100%;
  }
}

.scrim {
  position: absolute;
  inset: 0;
  background: rgb(0 0 0 / 50%);
}

.system-bars {
  position: absolute;
  inset: 0;
  color: #141414;
  pointer-events: none;
}

.dark .system-bars {
  color: #f3f3f2;
}

.system-bars::before {
  content: '9:41';
  position: absolute;
  top: 16px;
  left: 48px;
  font: 16px Inter-SemiBold;
}

.system-bars::after {
  content: '';
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

#controls {
  display: none;
  flex: none;
  box-sizing: border-box;
  width: 280px;
  max-height: min(844px, 100dvh);
  overflow-y: auto;
}

#controls fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 12px;
  border: 1px solid light-dark(#bbb, #555);
  border-radius: 12px;
}

#controls legend {
  font-family: Inter-SemiBold;
}

#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

#controls :is(select, input[type='range']) {
  width: 120px;
}

#controls p {
  margin: 0;
}

@media (min-width: 720px) {
  #phone {
    border-radius: 44px;
  }

  #controls {
    display: block;
  }
}

/* A browser scrolls even a hidden overflow to reveal the focused field of a sheet that is sliding in. */
[role='dialog'] > div > div {
  overflow: clip !important;
}
