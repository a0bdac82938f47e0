/* The body is the phone. Its transform keeps the app's dialogs inside it. */
html {
  overflow: hidden;
  background: #22213a;
}

html body {
  overflow: visible;
  transform: translateZ(0);
}

#root {
  overflow: hidden;
}

/* In a narrow window the panel folds into a tab on the right edge. */
aside {
  position: absolute;
  top: 0;
  right: 0;
  z-index: 10000;
  max-width: 390px;
  max-height: 100vh;
  overflow: auto;
  color: #efeff5;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

aside details {
  background: #22213a;
}

aside details[open] {
  padding: 8px 16px;
}

aside summary {
  padding: 6px 0;
  font-weight: bold;
  cursor: pointer;
}

aside details:not([open]) summary {
  font-size: 10px;
  writing-mode: vertical-rl;
}

aside fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0 0 10px;
  border: 1px solid #595d7c;
  border-radius: 10px;
}

aside label {
  display: flex;
  justify-content: space-between;
  gap: 8px;
}

aside select {
  width: 150px;
}

aside :is(p, pre) {
  margin: 4px 0;
  white-space: pre-wrap;
}

aside a {
  color: #d5ccff;
}

@media (min-width: 800px) {
  html body {
    width: 390px;
    max-height: 844px;
    margin-left: calc(50% - 390px);
  }

  aside {
    right: auto;
    left: 100%;
    width: 390px;
  }
}
