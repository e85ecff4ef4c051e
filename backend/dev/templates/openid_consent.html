{% extends "sign_in/layout.html" %}

{% block overline %}Development{% endblock %}

{% block content %}
<h1>Stand-in for {{ provider | title }}</h1>
<p class="muted">Enter any address to sign in as its owner.</p>
<form method="post">
  <label for="email">Account address</label>
  <input class="input" id="email" name="email" type="email" required
    value="{{ 'jordan@gmail.com' if provider == 'google' else 'jordan@icloud.com' }}">
  <div class="actions">
    <button class="button">Allow</button>
    <button class="button text" name="is_cancelled" value="true" formnovalidate>Cancel</button>
  </div>
</form>
{% endblock %}
