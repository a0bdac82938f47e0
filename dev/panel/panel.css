/* The body is the phone. Its transform keeps the app's dialogs inside it. */
html {
  overflow: auto;
  background: #22213a;
}

html body {
  position: relative;
  overflow: visible;
  max-width: 430px;
  transform: translateZ(0);
}

#root {
  overflow: hidden;
}

aside {
  position: absolute;
  top: 100%;
  box-sizing: border-box;
  width: 100%;
  padding: 8px 16px;
  color: #efeff5;
  font:
    13px/1.4 system-ui,
    sans-serif;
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

aside :is(h2, p, pre) {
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
    top: 0;
    left: 100%;
  }
}
