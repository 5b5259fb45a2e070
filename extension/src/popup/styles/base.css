/* The colours are the app's design tokens. */
:root {
  --primary: #274b46;
  --primary-fill: #376a63;
  --primary-tint: #e3eeec;
  --on-primary-muted: #c9dcd8;
  --background: #fbfbfe;
  --surface: #fff;
  --surface-muted: #f3f4f6;
  --divider: #eef0f2;
  --field-border: #c7ccd1;
  --checkbox-border: #868d94;
  --text: #191c1b;
  --text-muted: #5f6663;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --success: #166534;
  --success-tint: #dcfce7;
  --neutral: #4b5563;
  --gutter: 20px;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  /* 600px is the tallest popup that Chromium allows. */
  width: 400px;
  height: 600px;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px 'Onest Variable',
    system-ui,
    sans-serif;
}

#root,
.form {
  display: flex;
  flex-direction: column;
  height: 100%;
}

h1 {
  font-size: 20px;
  font-weight: 600;
  line-height: 26px;
}
h2,
strong {
  font-size: 15px;
  font-weight: 600;
}
ul,
ol {
  list-style: none;
}
svg {
  flex: none;
}
button,
input {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--primary-fill);
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
}
.secondary {
  color: var(--text-muted);
  font-size: 13px;
  line-height: 19px;
}
.caption {
  color: var(--text-muted);
  font-size: 12px;
  line-height: 17px;
}
.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.text-stack {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.tone-primary {
  background: var(--primary-tint);
  color: var(--primary);
}
.tone-neutral {
  background: var(--surface-muted);
  color: var(--neutral);
}
.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.tone-success {
  background: var(--success-tint);
  color: var(--success);
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  height: 68px;
  padding: 0 10px 0 var(--gutter);
}
.header img {
  margin-right: 10px;
}
.header-back {
  gap: 4px;
  padding-left: 10px;
}

.scroller {
  flex: 1;
  min-height: 0;
  padding: 0 var(--gutter);
  overflow-y: auto;
  scrollbar-color: var(--field-border) transparent;
  scrollbar-width: thin;
}

.content {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding-bottom: 12px;
}

.action-bar {
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  gap: 10px 8px;
  padding: 14px var(--gutter);
  background: var(--surface);
  box-shadow: 0 -2px 8px rgb(0 0 0 / 6%);
}

.action-bar > :last-child {
  flex: 1;
}
.action-bar > p {
  width: 100%;
}
.action-hint {
  margin-top: -4px;
  text-align: center;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
  }
}
