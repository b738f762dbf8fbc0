<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Stand-in consent page</title>
    <style>
      body {
        max-width: 360px;
        margin: 15vh auto;
        padding: 16px;
        font: 16px/1.5 system-ui;
      }
      button {
        padding: 12px 24px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <h1></h1>
    <p>Allow Topset to read your measurements? They are generated; no real account is involved.</p>
    <button value="dev-code">Allow</button>
    <button value="">Deny</button>
    <script>
      const params = new URLSearchParams(location.search);
      const providerName = params.get('name');
      document.querySelector('h1').textContent = `${providerName} stand-in`;

      const submitConsent = async code => {
        const query = new URLSearchParams({ state: params.get('state'), code });
        const callbackUrl = `/devices/${providerName.toLowerCase()}/callback?${query}`;
        if (!opener) {
          location.assign(callbackUrl);
          return;
        }
        // The preview cannot register the topset:// scheme, so it receives the link as a message.
        const response = await fetch(callbackUrl);
        opener.postMessage({ link: response.headers.get('Refresh').replace('0; url=', '') }, '*');
      };

      for (const button of document.querySelectorAll('button')) {
        button.addEventListener('click', () => submitConsent(button.value));
      }
    </script>
  </body>
</html>
