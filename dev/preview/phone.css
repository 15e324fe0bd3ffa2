:root {
  --phone-top: clamp(0px, (100vh - var(--phone-height)) / 2, 20px);
  --phone-margin-bottom: max(0px, 100vh - var(--phone-top) - var(--phone-height));
  --phone-left: max(20px, 50vw - var(--phone-width));
  --phone-radius: calc(var(--top-inset) * 0.85);
}

body {
  margin: 0;
  background: #dde3ec;
  font-family: Figtree-Medium, sans-serif;
  -webkit-font-smoothing: antialiased;
}

/* react-native-web appends each modal to the body. The transform confines it to the phone. */
#phone,
body > div:has([aria-modal]) {
  position: absolute;
  top: var(--phone-top);
  left: var(--phone-left);
  width: var(--phone-width);
  height: var(--phone-height);
  display: flex;
  overflow: clip;
  border-radius: var(--phone-radius);
  transform: translateZ(0);
}

#phone {
  background: #fff;
  box-shadow: 0 0 0 8px #0b1320;
}

/* The safe-area library reads insets, measured from the window's edges, from this element. */
body > div[style*='safe-area-inset'] {
  padding-top: calc(var(--phone-top) + var(--top-inset)) !important;
  padding-bottom: calc(var(--phone-margin-bottom) + var(--bottom-inset)) !important;
}

/* On a phone, a covered screen keeps its layout, and with it the position of its sheet and map. */
#phone div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0;
}

/* The system text size. react-native-web marks the root of every text with dir="auto". */
[dir='auto']:not([style*='MaterialDesignIcons']) {
  zoom: var(--font-scale);
}

[role='tab'] [dir='auto']:not([style*='MaterialDesignIcons']) {
  zoom: min(var(--font-scale), 1.3);
}

#phone .leaflet-container [dir='auto'] {
  zoom: 1;
}

/* Phones have neither scroll bars nor a focus ring around text fields. */
#phone *,
[aria-modal] * {
  scrollbar-width: none;
}

#phone :is(input, textarea) {
  outline: none;
}

.status-bar,
.home-indicator {
  position: absolute;
  z-index: 10;
  pointer-events: none;
  /* Dark over a light screen and light over a dark one. */
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--top-inset);
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 0 30px;
  color: #fff;
  font: 15px Figtree-Bold;
}

.status-bar time {
  flex: 1;
}

.home-indicator {
  inset: auto 33% 6px;
  height: 4px;
  border-radius: 2px;
  background: #fff;
}

.notification {
  position: absolute;
  z-index: 20;
  inset: var(--top-inset) 8px auto;
  display: flex;
  border-radius: 20px;
  background: #f4f5f7;
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
}

.notification button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #111827;
  font: 20px Figtree-Medium;
  cursor: pointer;
}

.notification .notification-content {
  flex: 1;
  display: grid;
  gap: 2px;
  font-size: 14px;
  text-align: left;
}

.notification strong {
  font: 15px Figtree-Bold;
}

.permission-backdrop {
  position: absolute;
  z-index: 30;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 35%);
}

.permission-prompt {
  width: 270px;
  display: grid;
  border-radius: 14px;
  background: #f4f5f7;
  color: #111827;
  text-align: center;
}

.permission-prompt p {
  margin: 20px;
  font: 17px Figtree-Bold;
}

.permission-prompt button {
  height: 44px;
  border: 0;
  border-top: 1px solid #d1d5db;
  background: none;
  color: #1d4ed8;
  font: 17px Figtree-Medium;
  cursor: pointer;
}

.date-time-field {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  font: 16px Figtree-SemiBold;
}

.map-marker > * {
  position: absolute;
  width: max-content;
  transform: translate(-50%, -50%);
}

/* A phone detaches an inactive screen. The web only covers it, which leaves it in the tab order. */
#phone [aria-hidden='true']:has([tabindex='0']),
#phone [aria-hidden='true']:has([tabindex='0']) * {
  visibility: hidden !important;
}
