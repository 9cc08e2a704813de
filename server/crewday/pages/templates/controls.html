{% macro render_form() %}
  <form method="post" novalidate>
    <input type="hidden" name="csrfToken" value="{{ csrf_token }}" />
    {% if page.form_error %}<p class="alert" role="alert">{{ catalog.errors[page.form_error] }}</p>{% endif %}
    {{ caller() }}
    <button class="button" type="submit">{{ text.action }}</button>
  </form>
{% endmacro %}

{% macro render_attributes(name) -%}
  id="{{ name }}" name="{{ name }}" required
  {%- if name in page.field_errors %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}
{%- endmacro %}

{% macro render_field(name) %}
  <div class="field">
    <label for="{{ name }}">{{ catalog.labels[name] }}</label>
    {{ caller() }}
    {% if name in page.field_errors %}
      {% set code = page.field_errors[name] %}
      <p class="error" id="{{ name }}-error" role="alert">
        {{ catalog.errors.get(name ~ "_" ~ code, catalog.errors[code]).format(count=min_password_length) }}
      </p>
    {% endif %}
  </div>
{% endmacro %}

{% macro render_input(name, autocomplete, type="text") %}
  {% call render_field(name) %}
    <input {{ render_attributes(name) }} type="{{ type }}" autocomplete="{{ autocomplete }}" value="{{ page.values.get(name, '') }}" />
  {% endcall %}
{% endmacro %}

{# The hidden username tells a password manager which account the password belongs to. #}
{% macro render_password() %}
  <input type="email" autocomplete="username" value="{{ email }}" hidden />
  {% call render_field("password") %}
    <div class="password">
      <input {{ render_attributes("password") }} type="password" autocomplete="new-password" placeholder="{{ catalog.common.password_hint.format(count=min_password_length) }}" value="{{ page.values.get('password', '') }}" />
      <button type="button" id="password-toggle" aria-pressed="false" aria-label="{{ catalog.common.show_password }}" hidden>
        <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M2 12c2-4.5 5.5-7 10-7s8 2.5 10 7c-2 4.5-5.5 7-10 7s-8-2.5-10-7Z" /><circle cx="12" cy="12" r="3" /></svg>
      </button>
    </div>
  {% endcall %}
{% endmacro %}

{% macro render_account_fields() %}
  {% if has_account %}<p class="note">{{ catalog.common.existing_account }}</p>{% else %}{{ render_password() }}{% endif %}
{% endmacro %}
