body {
  background: #dcded6;
}

/* A phone draws no focus ring around a text input, and grows a multi-line one with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
  word-break: keep-all;
}

/* A phone keeps the layout of a covered screen. With display: none, its list would lose its position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#root {
  overflow: clip;
}

/* The app measures its frame from the root element, so that is what takes the size of a phone. */
@media (min-width: 520px) {
  :root {
    width: 390px;
    height: min(844px, 100vh);
    margin: max(0px, 50vh - 422px) auto 0;
  }

  #root {
    border-radius: 28px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 25%);
  }
}

.map-label {
  color: #85857e;
  font: 11px Pretendard-SemiBold;
  text-align: center;
}

dialog {
  border: 0;
  border-radius: 16px;
  font: 15px Pretendard-Regular;
}

dialog button {
  display: block;
  width: 240px;
  min-height: 44px;
  margin-top: 8px;
  font: inherit;
}

.leaflet-marker-icon svg {
  z-index: auto !important;
}
