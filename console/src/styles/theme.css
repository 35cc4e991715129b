@font-face {
  font-family: 'Nunito Sans';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/nunito-sans/400Regular/NunitoSans_400Regular.ttf');
}
@font-face {
  font-family: 'Nunito Sans';
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/nunito-sans/700Bold/NunitoSans_700Bold.ttf');
}

:root {
  --accent: #cf2742;
  --plum: #8a2387;
  --blush: #fff0f3;
  --lilac: #f3f0ff;
  --page: #fff;
  --well: #f7f7f7;
  --hairline: #f0f0f0;
  --outline: #e8e6ea;
  --field-outline: #8f8d96;
  --ink: #1f1f1f;
  --ink-soft: #5b5b5b;
  --ink-faint: #6b6b76;
  --danger: #b91c1c;
  --danger-soft: #fef2f2;
  --good: #137333;
  --good-soft: #e6f4ea;
  --notice: #a04a08;
  --notice-soft: #fef3c7;
  --scrim: rgb(0 0 0 / 45%);
  --card-shadow: 0 1px 8px rgb(0 0 0 / 5%);
  --floating-shadow: 0 6px 24px rgb(0 0 0 / 10%);
}

* {
  box-sizing: border-box;
}
body,
h1,
h2,
h3,
p,
ul {
  margin: 0;
}
body {
  background: var(--well);
  color: var(--ink);
  font:
    16px/1.5 'Nunito Sans',
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 28px;
  line-height: 1.3;
}
h2 {
  font-size: 20px;
  line-height: 1.3;
  overflow-wrap: anywhere;
}
h3 {
  font-size: 16px;
}
ul {
  padding: 0;
  list-style: none;
}
a {
  color: var(--accent);
}
time {
  white-space: nowrap;
}
:focus-visible {
  outline: 3px solid var(--plum);
  outline-offset: 2px;
}
h1:focus-visible {
  outline: none;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}
.inline,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.soft {
  color: var(--ink-soft);
}
.caption {
  color: var(--ink-faint);
  font-size: 14px;
}
.bullets {
  display: grid;
  gap: 6px;
  padding-left: 20px;
  list-style: disc;
}
.bullets ::marker {
  color: var(--accent);
}
.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  font-size: 22px;
  font-weight: 700;
}

.centered-page {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  padding: 16px;
  background: linear-gradient(160deg, var(--blush), var(--page), var(--lilac));
}
.centered-card {
  width: min(100%, 480px);
  padding: clamp(20px, 6vw, 40px);
  border-radius: 24px;
  background: var(--page);
  box-shadow: var(--floating-shadow);
}
