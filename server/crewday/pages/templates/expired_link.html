{% extends "layout.html" %}
{% from "icons.html" import render_icon %}
{% import "controls.html" as controls with context %}
{% block icon %}{{ render_icon("clock") }}{% endblock %}
{% block content %}
  {% call controls.render_form() %}<input type="hidden" name="intent" value="renew" />{% endcall %}
{% endblock %}
