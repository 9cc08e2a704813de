{% extends "layout.html" %}
{% from "icons.html" import render_icon %}
{% block icon %}{{ render_icon("check") }}{% endblock %}
{% block content %}
  <dl class="note">
    <dt>{{ catalog.common.server_address }}</dt>
    <dd>{{ public_origin }}</dd>
    <dt>{{ catalog.labels.email }}</dt>
    <dd>{{ email }}</dd>
  </dl>
  <a class="button" href="crewday://">{{ catalog.common.open_app }}</a>
{% endblock %}
