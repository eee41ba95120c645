@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('/vendor/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/vendor/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('/vendor/Inter_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: #0e0f11;
}
#root {
  display: flex;
}
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}
.phone:lang(ko) {
  word-break: keep-all;
}
/* On a phone, a multiline input is as tall as its text. */
.phone textarea {
  field-sizing: content;
}
.panel {
  display: none;
}

/* A narrower window shows the app alone, at the window's size. */
@media (min-width: 800px) {
  body {
    background: #dfe1e5;
  }
  #root {
    align-items: center;
    justify-content: center;
    gap: 32px;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(804px, 100vh - 80px);
    padding: 20px 0;
    border: 8px solid #1b1d21;
    border-radius: 40px;
    background: #000;
  }
  .panel {
    display: block;
    width: 320px;
    max-height: calc(100vh - 56px);
    padding: 16px;
    overflow-y: auto;
    border-radius: 16px;
    background: #fff;
    color: #15171a;
    font:
      13px/18px Inter,
      sans-serif;
  }
}

.panel h2 {
  margin: 14px 0 6px;
  color: #5e636b;
  font-size: 12px;
  font-weight: 600;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 3px 0;
}
.panel select,
.panel button {
  padding: 4px 8px;
  border: 1px solid #e3e3df;
  border-radius: 8px;
  background: #f4f4f2;
  color: inherit;
  font: inherit;
}
.panel select {
  width: 170px;
}
.panel button {
  margin-right: 8px;
  cursor: pointer;
}
.panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
.panel a {
  color: #7a5a00;
  overflow-wrap: anywhere;
}
