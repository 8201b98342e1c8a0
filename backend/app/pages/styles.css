@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url(poppins-700.woff2);
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(inter-400.woff2);
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(inter-600.woff2);
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f4f6f3;
  --border: #e3e7e2;
  --text: #14231a;
  --text-muted: #55615a;
  --primary: #14532d;
  --danger: #c62828;
  --orange-tint: #fff3e0;
  --blue-tint: #e3f2fd;
  --gutter: max(20px, 50% - 19rem);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101813;
    --surface: #1b261f;
    --border: #2c3a31;
    --text: #f2f5f1;
    --text-muted: #a9b5ad;
    --primary: #7bd88f;
    --danger: #ff8a80;
    --orange-tint: #33291a;
    --blue-tint: #172a3a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 Inter,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

h1,
h2,
.wordmark,
.code {
  font-family: Poppins, sans-serif;
  font-weight: 700;
  line-height: 1.2;
}

h1 {
  font-size: clamp(2rem, 6vw, 2.75rem);
}

h2 {
  font-size: 1.0625rem;
}

/* The yellow header keeps the light colors in both schemes. */
header {
  padding: 20px var(--gutter) 56px;
  background: #ffde1a;
  color: #14231a;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  color: #14532d;
  font-size: 1.0625rem;
}

.title {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 20px;
  margin: 20px 0 12px;
}

.illustration {
  flex: none;
  width: 88px;
  height: 88px;
  padding: 18px;
  overflow: visible;
  border-radius: 50%;
  background: #ffffff;
}

.summary {
  max-width: 30rem;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 28px;
  margin-top: -28px;
  padding: 28px var(--gutter);
  border-radius: 28px 28px 0 0;
  background: var(--background);
}

section p {
  margin-top: 10px;
  color: var(--text-muted);
}

.card {
  padding: 20px;
  border-radius: 20px;
  background: var(--orange-tint);
  font-size: 0.9375rem;
}

.card + .card {
  margin-top: -16px;
  background: var(--blue-tint);
}

form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 1px solid var(--text-muted);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input::placeholder {
  color: var(--text-muted);
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.code {
  min-height: 64px;
  font-size: 1.75rem;
  letter-spacing: 0.3em;
  text-align: center;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.hint {
  color: var(--text-muted);
  font-size: 0.875rem;
}

button,
.button {
  display: grid;
  place-items: center;
  min-height: 54px;
  padding: 0 24px;
  border: 0;
  border-radius: 27px;
  background: var(--primary);
  color: var(--background);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

:is(button, .button):is(:hover, :active) {
  opacity: 0.85;
}

.danger {
  background: var(--danger);
}

.secondary {
  border: 1px solid;
  background: none;
  color: var(--text);
}

.plain {
  min-height: 44px;
  background: none;
  color: var(--primary);
}

footer {
  padding: 0 var(--gutter) 12px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  border-top: 1px solid var(--border);
}

nav a {
  padding: 14px 0;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
  text-underline-offset: 3px;
}
