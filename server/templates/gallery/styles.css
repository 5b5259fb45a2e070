:root {
  --overlap: clamp(56px, 7vw, 84px);
  --text-muted: #5f6663;
  --tint: color-mix(in srgb, var(--accent) 14%, #f6f7f8);
  --on-tint: color-mix(in srgb, var(--accent) 50%, #000);
  --card-shadow: 0 0 0 1px #0000000a, 0 2px 8px #0000000f;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: #fbfbfe;
  color: #191c1b;
  font:
    1rem/1.45 Onest,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2 {
  font-weight: 600;
}

svg {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

a:focus-visible {
  outline: 3px solid #191c1b;
  box-shadow: 0 0 0 6px #fff;
}

.symbols {
  display: none;
}

.column {
  width: 100%;
  max-width: 1400px;
  margin-inline: auto;
  padding-inline: clamp(20px, 5vw, 56px);
}

.banner {
  padding: clamp(24px, 3.5vw, 44px) 0 calc(var(--overlap) + clamp(28px, 3.5vw, 46px));
  background: var(--accent);
  color: var(--on-accent);
}

.banner h1 {
  max-width: 28ch;
  margin-top: clamp(24px, 3vw, 40px);
  font-size: clamp(2rem, 4.6vw, 3.75rem);
  line-height: 1.1;
  letter-spacing: -0.025em;
}

.studio {
  display: flex;
  align-items: center;
  gap: 14px;
  font-size: clamp(1.125rem, 1.8vw, 1.375rem);
  font-weight: 600;
}

.initials {
  display: grid;
  flex: none;
  place-items: center;
  width: 3rem;
  height: 3rem;
  border: 1.5px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: 50%;
  font-size: 1rem;
}

.logo {
  width: 40px;
  height: 40px;
  stroke-width: 1.6;
}

.count {
  margin-top: 12px;
  font-size: clamp(1rem, 1.6vw, 1.1875rem);
}

main.column {
  flex: 1;
  margin-top: calc(-1 * var(--overlap));
}

.tours {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 19.5rem), 1fr));
  gap: clamp(18px, 2.2vw, 28px);
  padding: 0;
  list-style: none;
}

/* One or two tours take half the row each, so that the page does not look unfinished. */
.tours:not(:has(> :nth-child(3))) {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 28rem), 1fr));
}

.tour,
.message {
  border-radius: 20px;
  background: #fff;
  box-shadow: var(--card-shadow);
}

.tour {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
  color: inherit;
  text-decoration: none;
}

.picture {
  display: grid;
  place-items: center;
  aspect-ratio: 5 / 3;
  overflow: hidden;
  background: var(--tint);
}

.picture img {
  width: 100%;
  height: auto;
  aspect-ratio: 5 / 3;
  object-fit: cover;
}

.mark {
  width: 72px;
  height: 72px;
  color: var(--on-tint);
  stroke-width: 1;
}

.caption {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 14px 20px 16px;
}

.caption h2 {
  font-size: 1.125rem;
  line-height: 1.3;
}

.caption p {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.arrow {
  width: 44px;
  height: 44px;
  padding: 11px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--on-tint);
  stroke-width: 2;
}

.tour:hover .arrow {
  background: var(--accent);
  color: var(--on-accent);
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: clamp(48px, 8vw, 104px) 24px;
  text-align: center;
  text-wrap: balance;
}

.message .mark {
  width: 96px;
  height: 96px;
  margin-bottom: 12px;
  padding: 22px;
  border-radius: 50%;
  background: var(--tint);
  stroke-width: 1.3;
}

.message :is(h1, h2) {
  font-size: 1.5rem;
  line-height: 1.25;
}

.message p {
  max-width: 42ch;
  color: var(--text-muted);
}

.pages {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px;
  margin-top: 36px;
  color: var(--text-muted);
}

.pages a {
  padding: 12px 22px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 500;
  text-decoration: none;
}

footer.column {
  padding-block: 40px 32px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

@media (prefers-reduced-motion: no-preference) {
  .picture img {
    transition: scale 250ms;
  }

  .tour:hover img {
    scale: 1.03;
  }
}
