{% extends "sign_in/layout.html" %}

{% block content %}
<h1>This sign-in has expired</h1>
<p class="muted">Close this page and start again from the app.</p>
{% endblock %}
