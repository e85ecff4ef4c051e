{# Import with context. Each field shows the value and the error that `state` holds for its name. #}

{% macro csrf_field() %}
  <input type="hidden" name="csrf_token" value="{{ moderator.csrf_token }}">
{% endmacro %}

{% macro field(name, label, state, hint) %}
  <div class="field{{ ' invalid' if name in state.errors }}">
    <label><span>{{ label }}</span>{{ caller() }}</label>
    {% if name in state.errors %}
      <p class="field-error" role="alert">{{ state.errors[name] }}</p>
    {% elif hint %}
      <p class="hint">{{ hint }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro input_field(name, label, state=form, type="text", hint=none, is_required=true) %}
  {% set value = state.values.get(name) %}
  {% call field(name, label, state, hint) %}
    <input type="{{ type }}" name="{{ name }}" value="{{ '' if value is none else value }}" autocomplete="off"
      {{- " required" if is_required }}>
  {% endcall %}
{% endmacro %}

{% macro select_field(name, label, options, selected, state=form, blank_label=none) %}
  {% call field(name, label, state, none) %}
    <select name="{{ name }}">
      {% if blank_label %}<option value="">{{ blank_label }}</option>{% endif %}
      {% for option in options %}
        <option value="{{ option }}" {{- " selected" if option == selected }}>{{ option | label }}</option>
      {% endfor %}
    </select>
  {% endcall %}
{% endmacro %}

{% macro checkbox_field(name, label, is_checked) %}
  <label class="checkbox"><input type="checkbox" name="{{ name }}" {{- " checked" if is_checked }}>{{ label }}</label>
{% endmacro %}

{% macro reason_field(state=form) %}
  {% call field("reason", "Reason", state, "For the audit log. Members never see it.") %}
    <textarea name="reason" rows="2" required>{{ state.values.get("reason", "") }}</textarea>
  {% endcall %}
{% endmacro %}

{% macro suspension_fields(state=form) %}
  {{ select_field(
    "suspension_reason", "Shown to the member", suspension_reasons, state.values.get("suspension_reason"), state, "Choose one"
  ) }}
  <p class="hint">Choosing Scam also warns everyone who exchanged messages with them.</p>
  {{ checkbox_field(
    "closes_all_reports", "Close all their open reports", not state.values or "closes_all_reports" in state.values
  ) }}
  {{ checkbox_field("hides_room_messages", "Hide their room messages", "hides_room_messages" in state.values) }}
  <button class="button danger" name="action" value="suspend">Suspend account</button>
{% endmacro %}
