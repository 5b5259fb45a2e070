button {
  border: 0;
  background: none;
  cursor: pointer;
}
button:enabled:hover {
  filter: brightness(0.95);
}
button:enabled:active {
  opacity: 0.7;
}

.button {
  height: 52px;
  padding: 0 18px;
  border-radius: 12px;
  font-size: 16px;
  font-weight: 500;
  white-space: nowrap;
}
.button-primary {
  background: var(--primary-fill);
  color: var(--surface);
}
.button-secondary {
  background: var(--surface-muted);
}
.button-danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.button-text {
  height: 28px;
  padding: 0;
  border-radius: 4px;
  color: var(--primary);
  font-size: 14px;
}
.button-text:hover {
  text-decoration: underline;
}
.button:disabled {
  background: var(--divider);
  color: var(--text-muted);
  cursor: default;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
}
.icon-button:hover {
  background: var(--surface-muted);
}

.field {
  display: flex;
  flex-direction: column;
  padding: 8px 14px;
  border: 1px solid var(--field-border);
  border-radius: 10px;
  background: var(--surface);
  cursor: text;
}

.field:focus-within {
  border-color: var(--primary-fill);
  box-shadow: 0 0 0 1px var(--primary-fill);
}
.field:has([aria-invalid='true']) {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}
.field input {
  border: 0;
  outline: 0;
  background: none;
  font-size: 16px;
  line-height: 22px;
}
.field .code-input {
  font-size: 22px;
  font-weight: 600;
  letter-spacing: 3px;
  line-height: 30px;
}
.field-error {
  margin-top: 6px;
  color: var(--danger);
  font-size: 13px;
  line-height: 18px;
}

.check-row {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 58px;
  border-bottom: 1px solid var(--divider);
}
.check-row:has(:enabled) {
  cursor: pointer;
}
.row-title {
  font-size: 15px;
  font-weight: 500;
  text-align: left;
}

.checkbox {
  display: grid;
  place-items: center;
  padding: 2px;
  color: var(--surface);
}
.checkbox > * {
  grid-area: 1 / 1;
}
.checkbox input {
  width: 20px;
  height: 20px;
  border: 1.5px solid var(--checkbox-border);
  border-radius: 50%;
  appearance: none;
  cursor: inherit;
}
.checkbox input:checked {
  border-color: var(--primary-fill);
  background: var(--primary-fill);
}
.checkbox input:disabled {
  border-color: var(--field-border);
}
.checkbox svg {
  pointer-events: none;
}
.checkbox svg path {
  stroke-width: 56;
}
.checkbox input:not(:checked) + svg {
  visibility: hidden;
}

.pill {
  flex: none;
  padding: 3px 9px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 500;
  line-height: 17px;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border-radius: 12px;
  font-size: 13px;
  line-height: 18px;
}

.card {
  padding: 4px 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(0 0 0 / 6%);
}

.detail-row {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 11px 0;
}
.detail-row + .detail-row {
  border-top: 1px solid var(--divider);
}
.detail-row dt {
  color: var(--text-muted);
}
.detail-row dd {
  font-weight: 500;
}

.progress-bar {
  width: 220px;
  height: 6px;
  margin-top: 16px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--primary-tint);
}
.progress-bar::before {
  display: block;
  width: 40%;
  height: 100%;
  border-radius: inherit;
  background: var(--primary-fill);
  animation: slide 1.1s ease-in-out infinite alternate;
  content: '';
}

@keyframes slide {
  to {
    transform: translateX(150%);
  }
}
