{% extends "sign_in/layout.html" %}
{% from "sign_in/parts.html" import back_icon, error_message %}

{% block back %}
<form method="post" action="/auth/email/restart?{{ query | urlencode }}">
  <input type="hidden" name="address" value="{{ address }}">
  <button class="back" aria-label="Use another email address">{{ back_icon() }}</button>
</form>
{% endblock %}

{% block content %}
<h1>Check your email</h1>
<p class="muted">
  We sent a {{ "new code" if is_replacement else "code" }} to <strong>{{ address }}</strong>.<br>
  It works once and expires in {{ lifetime_minutes }} minutes.
</p>
<form method="post" action="/auth/email/verify?{{ query | urlencode }}" novalidate>
  <input type="hidden" name="address" value="{{ address }}">
  <div class="code">
    <input class="input" id="code" name="code" value="{{ code }}" aria-label="Sign-in code" inputmode="numeric"
      autocomplete="one-time-code" enterkeyhint="go" autofocus
      {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
    <div class="digits" aria-hidden="true" hidden>{% for _ in range(code_length) %}<span></span>{% endfor %}</div>
  </div>
  {{ error_message(error) }}
  <div class="actions">
    <button class="button">Continue</button>
    <button class="button text" form="resend">Send a new code</button>
  </div>
</form>
<form id="resend" method="post" action="/auth/email/send?{{ query | urlencode }}" hidden>
  <input type="hidden" name="address" value="{{ address }}">
  <input type="hidden" name="step" value="code">
</form>
{% endblock %}
