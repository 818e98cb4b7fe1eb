/** The colours are those of the app's default theme. */
export const STYLESHEET = `
:root {
  color-scheme: dark;
  --background: #0a0618;
  --surface: #150e2e;
  --border: #33275e;
  --primary: #ff3fa4;
  --secondary: #2de2f6;
  --highlight: #ffd84a;
  --text: #f6f2ff;
  --muted: #b0a7d6;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--muted);
  font: 1rem/1.55 'Plus Jakarta Sans', system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding-top: 24px;
  border-bottom: 2px solid var(--secondary);
  background: linear-gradient(var(--background), #2b0a57 55%, #8f1a72);
}
header svg { display: block; width: 189px; margin: 0 auto 16px; }
header::after {
  content: '';
  display: block;
  width: 112px;
  height: 56px;
  margin: 0 auto;
  border-radius: 56px 56px 0 0;
  background: linear-gradient(var(--highlight), #ff4f9a);
  mask: linear-gradient(#000 28px, #0000 0 30px, #000 0 38px, #0000 0 41px, #000 0 48px, #0000 0 52px, #000 0);
}
.pit { fill: var(--secondary); }
.split { fill: var(--primary); }
main, footer { max-width: 40rem; margin: 0 auto; padding: 0 16px; }
h1, h2 { font-family: ui-monospace, monospace; letter-spacing: 0.06em; line-height: 1.25; text-transform: uppercase; }
h1 { margin: 24px 0 12px; color: var(--highlight); font-size: 1.375rem; }
h2 { margin: 32px 0 8px; color: var(--secondary); font-size: 1rem; }
p, ol, ul { margin: 8px 0; }
ol, ul { padding-left: 24px; }
li { margin: 8px 0; }
ul { list-style: square; }
::marker { color: var(--primary); font-weight: 700; }
strong, .summary { color: var(--text); }
a { color: var(--secondary); }
.card { margin-top: 24px; padding: 8px 16px; border: 1px solid var(--border); border-radius: 8px; background: var(--surface); }
.card h2 { margin-top: 8px; }
.glow { border-color: var(--primary); box-shadow: 0 0 16px #ff3fa455; }
.code { display: flex; flex-wrap: wrap; justify-content: center; gap: 4px; margin: 8px 0; color: var(--secondary); font: 700 1.5rem/2 ui-monospace, monospace; user-select: all; }
.code span { flex: 1 0 0; max-width: 2em; border: 1px solid var(--border); border-bottom: 3px solid var(--secondary); border-radius: 6px; background: var(--background); text-align: center; }
.code.long span { flex-basis: 30%; max-width: none; font-size: 1.125rem; letter-spacing: 0.1em; }
.button { display: block; margin: 16px 0 12px; padding: 12px 16px; border: 1px solid var(--secondary); border-radius: 8px; font: 700 1rem/1.5 ui-monospace, monospace; letter-spacing: 0.06em; text-align: center; text-decoration: none; text-transform: uppercase; }
.button.filled { border-color: var(--primary); background: var(--primary); box-shadow: 0 4px #8c235a; color: var(--background); }
.button:active { transform: translateY(2px); }
footer { display: flex; flex-wrap: wrap; column-gap: 24px; padding-block: 12px 24px; }
footer a { padding: 10px 0; }
`;
