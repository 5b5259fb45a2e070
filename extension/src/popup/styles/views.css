.hero {
  padding: 18px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--surface);
}
.hero p {
  margin-top: 4px;
  color: var(--on-primary-muted);
  font-size: 13px;
}

.steps {
  display: grid;
  gap: 10px;
  margin: 6px 0;
  counter-reset: step;
}
.steps li {
  display: flex;
  align-items: center;
  gap: 10px;
}
.steps li::before {
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 12px;
  font-weight: 600;
  content: counter(step);
  counter-increment: step;
}

.review {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}
.review-heading {
  display: flex;
  align-items: flex-start;
  padding: 0 var(--gutter) 6px;
}
.review > .notice {
  margin: 4px var(--gutter);
}

.tour-list {
  position: relative;
}
.tour-list li {
  position: absolute;
  right: 0;
  left: 0;
}

.status-panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  gap: 8px;
  min-height: 0;
  padding: 0 var(--gutter) 28px;
  overflow-y: auto;
  text-align: center;
  animation: fade-in 250ms ease-out;
}

.status-panel > .muted {
  max-width: 340px;
  text-wrap: balance;
}
.status-panel > .card {
  width: 100%;
  margin-top: 10px;
  text-align: left;
}
.status-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 76px;
  height: 76px;
  margin-bottom: 10px;
  border-radius: 50%;
}
.next-step {
  display: grid;
  gap: 2px;
  padding: 14px 16px;
}

.settings-section {
  display: grid;
  justify-items: start;
  gap: 4px;
  margin-top: 10px;
}

.skeleton-row {
  display: flex;
  align-items: center;
  gap: 14px;
  height: 58px;
  padding-left: 2px;
  border-bottom: 1px solid var(--divider);
}
.skeleton {
  height: 12px;
  border-radius: 6px;
  background: var(--divider);
  animation: pulse 800ms ease-in-out infinite alternate;
}
.skeleton-circle {
  width: 20px;
  height: 20px;
  border-radius: 50%;
}
.skeleton-caption {
  width: 24%;
  height: 9px;
  margin-top: 8px;
}

@keyframes fade-in {
  from {
    opacity: 0;
    transform: translateY(10px);
  }
}
@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
