/* The colours are the tokens of packages/theme. */
:root {
  color-scheme: light dark;
  --background: #fafaf8;
  --surface: #ffffff;
  --border: #ecece8;
  --text: #2c2c28;
  --text-secondary: #676761;
  --text-on-fill: #2c2c28;
  --primary-tint: #d6f0e6;
  --primary-text: #2a6f54;
  --accent: #f5a623;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111512;
    --surface: #191f1b;
    --border: #2d3a34;
    --text: #fafaf8;
    --text-secondary: #b7bdb7;
    --primary-tint: #1f342c;
    --primary-text: #6fcfaa;
  }
}

body {
  max-width: 560px;
  margin: 0 auto;
  padding: 8px 16px 24px;
  background: var(--background);
  color: var(--text);
  font-family: Pretendard, system-ui, sans-serif;
  line-height: 1.55;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary-text);
}

h1 {
  margin: 0;
  font-size: 1.5rem;
  line-height: 1.3;
}

h2 {
  margin: 28px 0 0;
  font-size: 1.0625rem;
}

p,
ul,
ol {
  margin: 10px 0 0;
}

ul,
ol {
  padding-left: 22px;
}

li + li {
  margin-top: 6px;
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 20px;
  font-size: 0.875rem;
}

header {
  justify-content: space-between;
  margin-bottom: 8px;
}

header a,
nav a,
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  text-decoration: none;
}

footer {
  margin-top: 16px;
}

footer a {
  color: var(--text-secondary);
}

.brand {
  gap: 8px;
  color: var(--text);
  font-size: 1.375rem;
  font-weight: 800;
}

.card {
  overflow: hidden;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.cover {
  display: block;
  width: calc(100% + 40px);
  margin: -20px -20px 20px;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.chip {
  width: fit-content;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font-size: 0.875rem;
  font-weight: 600;
}

.user-text {
  white-space: pre-line;
}

.button {
  min-height: 52px;
  margin-top: 16px;
  border-radius: 26px;
  background: var(--accent);
  color: var(--text-on-fill);
  font-weight: 700;
}

.button:active {
  opacity: 0.8;
}
