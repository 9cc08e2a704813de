{% macro render_icon(name) %}
  <svg class="icon icon-{{ name }}" viewBox="0 0 24 24" aria-hidden="true">
    {% if name == "mail" %}
      <rect x="2" y="4" width="20" height="16" rx="2" /><path d="m2 7 10 6 10-6" />
    {% elif name == "lock" %}
      <rect x="3" y="11" width="18" height="11" rx="2" /><path d="M7 11V7a5 5 0 0 1 10 0v4" />
    {% elif name == "check" %}
      <path d="M20 6 9 17l-5-5" />
    {% elif name == "clock" %}
      <circle cx="12" cy="12" r="10" /><path d="M12 6v6l4 2" />
    {% else %}
      <circle cx="12" cy="12" r="10" /><path d="M12 8v4M12 16h.01" />
    {% endif %}
  </svg>
{% endmacro %}
