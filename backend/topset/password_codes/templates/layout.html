{#- Tables and inline styles, because many mail clients drop style sheets. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f6f5fa">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0"
      style="width: 100%; max-width: 480px; table-layout: fixed; overflow-wrap: break-word; color: #17141f;
        font: 16px/24px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
      <tr>
        <td style="padding: 24px; border-radius: 20px 20px 0 0; background: #4a17c9">
          <div style="color: #dcceff; font-size: 12px; font-weight: 700; letter-spacing: 0.6px;
            text-transform: uppercase">{{ club_name }}</div>
          <h1 style="margin: 0; color: #ffffff; font-size: 26px; line-height: 32px">
            {%- block heading %}{% endblock -%}
          </h1>
        </td>
      </tr>
      <tr>
        <td style="padding: 8px 24px; border-radius: 0 0 20px 20px; background: #ffffff">
          {% block content %}{% endblock %}
        </td>
      </tr>
    </table>
  </body>
</html>
