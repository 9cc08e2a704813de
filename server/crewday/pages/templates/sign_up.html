{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% block content %}
  {% call controls.render_form() %}
    {{ controls.render_input("workspaceName", "organization") }}
    <div class="columns">
      {% call controls.render_field("locale") %}
        <select {{ controls.render_attributes("locale") }}>
          {% for locale, name in language_names.items() %}
            <option value="{{ locale }}" {% if locale == page.values.get("locale", page.locale) %}selected{% endif %}>{{ name }}</option>
          {% endfor %}
        </select>
      {% endcall %}
      {% call controls.render_field("timeZone") %}
        <select {{ controls.render_attributes("timeZone") }}>
          {% for zone in time_zones -%}
            <option value="{{ zone.name }}" {% if zone.name == page.values.get("timeZone") %}selected{% endif %}>{{ zone.name | replace("_", " ") }}</option>
          {%- endfor %}
        </select>
      {% endcall %}
    </div>
    <h2>{{ text.admin_heading }}</h2>
    {{ controls.render_input("adminName", "name") }}
    {{ controls.render_input("email", "email", type="email") }}
  {% endcall %}
  <p class="footnote">{{ text.note }}</p>
{% endblock %}
