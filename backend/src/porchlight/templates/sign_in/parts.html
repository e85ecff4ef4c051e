{% macro back_icon() %}
<svg viewBox="0 0 24 24" width="22" height="22" aria-hidden="true"><path d="M15 5.5 8.5 12l6.5 6.5" stroke-width="2.2"/></svg>
{% endmacro %}

{% macro error_message(text) %}
{% if text %}
<p class="error" id="error" role="alert">
  <svg viewBox="0 0 24 24" width="18" height="18" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7.5V13m0 3.4v.1"/></svg>
  {{ text }}
</p>
{% endif %}
{% endmacro %}
