import { formatShareCode, parseShareCode } from './share-code.js';

const STYLE = `
  * { box-sizing: border-box; margin: 0; }
  body {
    min-height: 100vh; display: grid; place-items: center; padding: 32px 20px;
    background: radial-gradient(420px 320px at 70% 0, #3a1f4f, transparent) no-repeat #0e0e0e;
    color: #fff; font: 15px/1.5 'Mona Sans', system-ui, sans-serif; text-align: center;
  }
  main { width: 100%; max-width: 360px; display: grid; gap: 16px; text-wrap: balance; }
  h1 { font-size: 30px; font-weight: 800; letter-spacing: -0.03em; line-height: 1.1; }
  p { color: #adaaaa; }
  .sphere {
    width: 88px; height: 88px; margin: 0 auto 8px; border-radius: 50%;
    background: radial-gradient(circle at 35% 30%, #fff, #cc97ff 38%, #5d4476);
    box-shadow: 0 0 48px #cc97ff59;
  }
  .label { font-size: 12px; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
  .card { padding: 16px; border: 1px solid #ffffff1a; border-radius: 20px; background: #ffffff0d; }
  .code {
    color: #fff; font-size: 28px; font-weight: 800; letter-spacing: 0.06em;
    -webkit-user-select: all; user-select: all;
  }
  a {
    padding: 16px; border-radius: 28px; background: #cc97ff; color: #1c0a2e;
    font-size: 17px; font-weight: 700; text-decoration: none;
  }
  a:active { transform: scale(0.97); }
`;

const INVALID_LINK_CONTENT = `
  <h1>This link is incomplete</h1>
  <p>Ask your runner to send it again, or enter their 10-character code on the Live tab in Milecall.</p>
`;

function renderInvitation(code: string): string {
  return `
    <h1>Follow your runner live</h1>
    <p>See where they are and send a cheer. Their coach reads it aloud as they run.</p>
    <div class="card">
      <p class="label">Share code</p>
      <p class="code">${formatShareCode(code)}</p>
    </div>
    <a href="milecall://live/${code}">Open in Milecall</a>
    <p>New to Milecall? Install the app, create an account, then enter this code on the Live tab.</p>
  `;
}

/** Only a parsed code reaches the markup, and no data is read: the page cannot confirm a guess. */
export function renderSharePage(typedCode: string): string {
  const code = parseShareCode(typedCode);
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#0e0e0e">
    <meta name="robots" content="noindex">
    <meta property="og:title" content="Follow my run on Milecall">
    <meta property="og:description" content="Track me live and send a cheer that I hear as I run.">
    <title>Follow live on Milecall</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <div class="sphere"></div>
      <p class="label">Milecall</p>
      ${code ? renderInvitation(code) : INVALID_LINK_CONTENT}
    </main>
  </body>
</html>`;
}
