<!doctype html>
<html lang="{{ page.locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.title }} · Crewday</title>
    <link rel="icon" href="/assets/logo.svg" />
    <link rel="stylesheet" href="/assets/pages.css" />
    <script src="/assets/pages.js" type="module"></script>
  </head>
  <body>
    <header>
      <img src="/assets/logo.svg" alt="" width="56" height="56" />
      <p><strong>Crewday</strong>{{ catalog.common.tagline }}</p>
    </header>
    <main>
      {% block icon %}{% endblock %}
      <h1>{{ text.title }}</h1>
      <p class="introduction">{{ text.body }}</p>
      {% block content %}{% endblock %}
    </main>
    {#- After a submission the same address may show another page, or lose what was typed. #}
    {% if page.request.method == "GET" %}
      <nav aria-label="{{ catalog.common.language }}">
        {% for locale, name in language_names.items() %}
          <a href="?lang={{ locale }}" lang="{{ locale }}" {% if locale == page.locale %}aria-current="true"{% endif %}>{{ name }}</a>
        {% endfor %}
      </nav>
    {% endif %}
  </body>
</html>
