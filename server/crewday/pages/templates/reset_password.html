{% extends "layout.html" %}
{% import "controls.html" as controls with context %}
{% block content %}
  {% call controls.render_form() %}{{ controls.render_password() }}{% endcall %}
{% endblock %}
