{% extends "layout.html" %}
{% from "icons.html" import render_icon %}
{% block icon %}{{ render_icon(icon) }}{% endblock %}
{% block content %}
  {% if "note" in text %}<p class="note">{{ text.note }}</p>{% endif %}
  {% if action_path is defined %}
    <a class="button" href="{{ action_path }}?lang={{ page.locale }}">{{ text.action }}</a>
  {% endif %}
{% endblock %}
