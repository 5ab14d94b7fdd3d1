<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <link rel="icon" href="data:,">
    <title>{{ title }} · Cornerflag</title>
    <style>
      :root {
        --background: #f5f7f9; --surface: #fff; --outline: #838d9d; --text: #111827;
        --secondary-text: #566274; --primary: #047857; --on-primary: #fff; --danger: #b91c1c;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f172a; --surface: #1e293b; --outline: #71809a; --text: #f8fafc;
          --secondary-text: #a3b1c6; --primary: #10b981; --on-primary: #04261b; --danger: #fb8c8c;
        }
      }
      * { box-sizing: border-box; margin: 0; }
      body { background: var(--background); color: var(--text); font: 16px/1.4 Inter, system-ui, sans-serif; }
      main, form { display: grid; gap: 16px; }
      main { max-width: 430px; margin: 0 auto; padding: 16px; }
      header {
        padding: 24px; border-radius: 20px; color: #fff; overflow-wrap: anywhere;
        background: linear-gradient(135deg, #047857, #064e3b 60%, #0b3038);
      }
      header div { display: flex; align-items: center; gap: 12px; font-size: 20px; font-weight: 800; }
      header p { color: #d9f7ea; }
      h1 { margin: 48px 0 8px; font-size: 28px; line-height: 34px; font-weight: 800; }
      label { display: grid; gap: 4px; color: var(--secondary-text); font-size: 13px; font-weight: 600; }
      input, .code {
        width: 100%; padding: 14px 16px; border: 1px solid var(--outline); border-radius: 14px;
        background: var(--surface); color: var(--text); font-size: 16px;
      }
      .code { font-size: 28px; font-weight: 800; letter-spacing: 3px; text-align: center; user-select: all; }
      .button {
        padding: 15px; border: 0; border-radius: 14px; background: var(--primary); color: var(--on-primary);
        font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
      }
      .hint { color: var(--secondary-text); }
      .error { color: var(--danger); }
    </style>
  </head>
  <body>
    <main>
      <header>
        <div>
          <svg width="40" height="40" viewBox="0 0 44 44" aria-hidden="true">
            <rect width="44" height="44" rx="12" fill="#10b981"/>
            <path d="M15 8.5 33 15l-18 6.5Z" fill="#fff"/>
            <path d="M14 9v26h21M14 26a9 9 0 0 1 9 9" fill="none" stroke="#04261b" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>
          </svg>
          Cornerflag
        </div>
        <h1>{{ title }}</h1>
        <p>{{ message }}</p>
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
