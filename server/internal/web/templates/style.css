:root {
  color-scheme: light dark;
  --background: #f8faff;
  --surface: #ffffff;
  --border: #e4e8ee;
  --text: #0f172a;
  --text-muted: #586579;
  --primary: #1e3a6e;
  --on-primary: #ffffff;
  --primary-tint: #ebf2ff;
  --hero-start: #24457f;
  --hero-end: #152c4f;
  --on-hero: #ffffff;
  --accent: #e8b661;
  --on-accent: #152c4f;
  --success: #0f6b61;
  --success-tint: #d1fae5;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #151f32;
    --border: #27344d;
    --text: #eef2f9;
    --text-muted: #a0aec5;
    --primary: #8fb8ff;
    --on-primary: #0b1220;
    --primary-tint: #1d2e4f;
    --success: #5ee0bc;
    --success-tint: #10382f;
    --danger: #ff9c9c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding-bottom: 24px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  position: relative;
  padding: 24px 20px 80px;
  background: linear-gradient(135deg, var(--hero-start), var(--hero-end));
  color: var(--on-hero);
}

.pattern {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  opacity: 0.1;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  max-width: 520px;
  margin: auto;
  font-size: 1.375rem;
  font-weight: 800;
}

.brand svg {
  width: 32px;
  fill: var(--accent);
}

main {
  position: relative;
  width: calc(100% - 32px);
  max-width: 528px;
  margin: -56px auto 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.stack {
  display: grid;
  gap: 16px;
  padding: 20px;
}

.centered {
  padding: 36px 20px 28px;
  text-align: center;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}

section {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

h2 {
  margin-bottom: 4px;
  font-size: 1.125rem;
}

a {
  color: var(--primary);
}

.muted {
  color: var(--text-muted);
}

.small {
  font-size: 0.875rem;
}

.multiline {
  white-space: pre-line;
}

.amount {
  font-size: 1.75rem;
  font-weight: 800;
}

.row {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}

.row strong {
  flex: none;
}

.cover {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  object-fit: cover;
  background: var(--primary-tint);
}

.emblem {
  width: 88px;
  margin: auto;
  fill: var(--accent);
}

.emblem > path {
  fill: none;
  stroke: var(--on-accent);
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.badge {
  justify-self: start;
  padding: 4px 12px;
  border-radius: 20px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.badge.success {
  background: var(--success-tint);
  color: var(--success);
}

.progress {
  height: 10px;
  margin: 8px 0;
  border-radius: 5px;
  background: var(--border);
}

.progress div {
  max-width: 100%;
  height: 100%;
  border-radius: inherit;
  background: var(--primary);
}

.button {
  min-height: 52px;
  padding: 14px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button.secondary {
  background: var(--primary-tint);
  color: var(--primary);
}

.button:active {
  opacity: 0.8;
}
