{% extends "sign_in/layout.html" %}
{% from "sign_in/parts.html" import back_icon, error_message %}

{% block back %}
<a class="back" href="{{ cancel_url }}" aria-label="Back">{{ back_icon() }}</a>
{% endblock %}

{% block content %}
<h1>What’s your email?</h1>
<p class="muted">We’ll send you a {{ code_length }}-digit code. Other members never see your address.</p>
<form method="post" action="/auth/email/send?{{ query | urlencode }}" novalidate>
  <label for="address">Email address</label>
  <input class="input" id="address" name="address" type="email" value="{{ address }}" placeholder="name@example.com"
    autocomplete="email" autocapitalize="none" spellcheck="false" enterkeyhint="send" autofocus
    {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
  {{ error_message(error) }}
  <div class="actions">
    <button class="button">Send code</button>
  </div>
</form>
{% endblock %}
