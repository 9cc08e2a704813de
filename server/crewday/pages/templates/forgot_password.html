{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% block content %}
  {% call controls.render_form() %}
    <input type="hidden" name="locale" value="{{ page.locale }}" />
    {{ controls.render_input("email", "email", type="email") }}
  {% endcall %}
{% endblock %}
