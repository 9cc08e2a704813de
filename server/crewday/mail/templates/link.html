<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.subject }}</title>
  </head>
  {#- Mail clients drop style sheets, so every rule is inline. #}
  <body style="margin: 0; padding: 32px 16px; background: #f4f6f9; color: #374151; font: 15px/1.5 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 32px; border-radius: 20px; background: #ffffff; word-break: break-word">
      <p style="margin: 0 0 24px; color: #c2410c; font-size: 22px; font-weight: 800">Crewday</p>
      <h1 style="margin: 0 0 8px; color: #111827; font-size: 20px">{{ text.title }}</h1>
      <p style="margin: 0 0 24px">{{ text.body }}</p>
      <a href="{{ url }}" style="display: inline-block; padding: 14px 28px; border-radius: 14px; background: #c2410c; color: #ffffff; font-weight: 700; text-decoration: none">{{ text.action }}</a>
      <p style="margin: 24px 0 0; color: #4b5563; font-size: 13px">{{ text.note }}</p>
      <p style="margin: 12px 0 0; color: #4b5563; font-size: 13px">
        {{ text.fallback }}<br /><span style="word-break: break-all">{{ url }}</span>
      </p>
      <p style="margin: 12px 0 0; color: #4b5563; font-size: 13px">{{ text.server_address }}: {{ origin }}</p>
    </div>
    <p style="color: #4b5563; font-size: 12px; text-align: center">Crewday · {{ text.tagline }}</p>
  </body>
</html>
