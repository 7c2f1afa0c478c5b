<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Private Photo Backup</title>
    <style>
      :root {
        color-scheme: light dark;
        --screen: light-dark(#ffffff, #000000);
        --control: light-dark(#ffffff, #26292d);
        --secondary: light-dark(#565e66, #a4abb3);
      }
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 48px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        background: light-dark(#e9ebed, #17191c);
        font:
          15px/1.4 Roboto,
          system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 72px);
        border: 10px solid light-dark(#14171a, #3a3f45);
        border-radius: 32px;
        background: var(--screen);
      }
      form,
      label {
        display: grid;
        gap: 6px;
      }
      form {
        gap: 16px;
        width: 240px;
      }
      h1,
      p {
        margin: 0;
      }
      h1 {
        font-size: 22px;
      }
      p,
      label {
        color: var(--secondary);
      }
      select,
      button {
        min-height: 44px;
        padding: 0 12px;
        border: 0;
        border-radius: 12px;
        background: var(--control);
        font: inherit;
        cursor: pointer;
      }
      button {
        color: light-dark(#006b75, #5ad1db);
        font-weight: 600;
      }
      button:active {
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="The app" allow="clipboard-write; fullscreen"></iframe>
    <form>
      <h1>Simulated phone</h1>
      <p>The app talks to a local stand-in for GitHub. Nothing leaves this computer.</p>
      <label>
        Connection
        <select name="connectionType">
          <option value="wifi">Wi-Fi</option>
          <option value="cellular">Cellular</option>
          <option value="offline">Offline</option>
        </select>
      </label>
      <label>
        Upload speed
        <select name="uplink">
          <option value="unlimited">Unlimited</option>
          <option value="slow">2 Mbit/s</option>
        </select>
      </label>
      <label>
        Photo access
        <select name="permission">
          <option value="granted">Full</option>
          <option value="limited">Limited</option>
          <option value="denied">Denied</option>
          <option value="undetermined">Not asked yet</option>
        </select>
      </label>
      <button type="button" name="relaunch">Force-quit and relaunch</button>
      <button type="button" name="revoke">Revoke GitHub access</button>
    </form>
    <script type="module">
      const form = document.querySelector('form');
      const controls = await (await fetch('/phone/controls')).json();
      for (const [name, value] of Object.entries(controls)) form.elements[name].value = value;

      form.addEventListener('change', () =>
        fetch('/phone/controls', {
          method: 'PUT',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(Object.fromEntries(new FormData(form))),
        }),
      );
      form.elements.relaunch.addEventListener('click', () => frames[0].location.replace('/'));
      form.elements.revoke.addEventListener('click', () =>
        fetch('/phone/tokens', { method: 'DELETE' }),
      );
    </script>
  </body>
</html>
