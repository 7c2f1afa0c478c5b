import { DEFAULT_USER } from '../state/state-file';

const STYLE = `
  :root {
    color-scheme: light dark;
    --page: light-dark(#f6f8fa, #010409);
    --card: light-dark(#ffffff, #0d1117);
    --border: light-dark(#d1d9e0, #3d444d);
    --muted: light-dark(#59636e, #9198a1);
    --error: light-dark(#d1242f, #f85149);
    --success: light-dark(#1f883d, #238636);
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-content: center; gap: 20px; min-height: 100vh; padding: 24px;
    grid-template-columns: minmax(0, 380px); background: var(--page); text-align: center;
    color: light-dark(#1f2328, #f0f6fc); font: 16px/1.5 Inter, Roboto, system-ui, sans-serif;
  }
  main, form { display: grid; gap: 12px; }
  main { padding: 32px 24px 24px; border: 1px solid var(--border); border-radius: 12px; background: var(--card); }
  svg {
    justify-self: center; width: 64px; height: 64px; padding: 16px; border-radius: 50%;
    background: #59636e; fill: none; stroke: #fff; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
  }
  svg.approved { background: var(--success); }
  h1 { font-size: 22px; line-height: 1.3; }
  p, footer { color: var(--muted); }
  footer { font-size: 13px; }
  h1, footer { text-wrap: balance; }
  label { margin-top: 8px; font-size: 14px; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; border: 1px solid var(--border); border-radius: 8px; color: inherit; }
  input {
    padding: 12px; background: none; text-align: center; text-transform: uppercase;
    font: 600 26px ui-monospace, monospace; letter-spacing: 3px;
  }
  button { background: var(--page); font: inherit; font-weight: 600; cursor: pointer; }
  button:active { opacity: 0.7; }
  button[value='approve'] { margin-top: 8px; border: 0; background: var(--success); color: #fff; }
  [role='alert'] { color: var(--error); font-size: 14px; }
`;

const ICONS = {
  phone:
    '<svg viewBox="0 0 24 24" aria-hidden="true"><rect x="6" y="2" width="12" height="20" rx="2"/><path d="M11 18h2"/></svg>',
  approved:
    '<svg viewBox="0 0 24 24" aria-hidden="true" class="approved"><path d="m4 12 5 5L20 6"/></svg>',
  denied: '<svg viewBox="0 0 24 24" aria-hidden="true"><path d="m6 6 12 12M18 6 6 18"/></svg>',
};

/** Neither value is escaped: `userCode` must hold only letters, digits and hyphens. */
export function renderApprovalForm(form: { userCode?: string; error?: string }): string {
  return renderPage(
    ICONS.phone,
    'Authorise Private Photo Backup',
    `<p>It will be able to read and write the repositories of <b>${DEFAULT_USER.login}</b>.</p>
    <form method="post">
      <label for="user-code">Code shown in the app</label>
      <input id="user-code" name="user_code" value="${form.userCode ?? ''}" required
        autocomplete="off" autocapitalize="characters" spellcheck="false">
      ${form.error ? `<p role="alert">${form.error}</p>` : ''}
      <button name="decision" value="approve">Approve</button>
      <button name="decision" value="deny">Deny</button>
    </form>`,
  );
}

export function renderApprovalResult(isApproved: boolean): string {
  const content = '<p>You can close this page and return to the app.</p>';
  return isApproved
    ? renderPage(ICONS.approved, 'Your device is connected', content)
    : renderPage(ICONS.denied, 'Access denied', content);
}

function renderPage(icon: string, title: string, content: string): string {
  return `<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${title}</title>
  <style>${STYLE}</style>
  <main>${icon}<h1>${title}</h1>${content}</main>
  <footer>A local stand-in for GitHub. Nothing leaves this computer.</footer>
</html>`;
}
