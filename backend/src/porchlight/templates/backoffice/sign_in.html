{% extends "backoffice/layout.html" %}
{% block page_name %}Sign in{% endblock %}

{% block content %}
  <section class="card empty">
    <img src="/static/logo.svg" alt="" width="64" height="64">
    <h1>Porchlight back office</h1>
    <p>For moderators only. We’ll email you a code.</p>
    <a class="button" href="/backoffice/sign-in/email">Sign in with email</a>
  </section>
{% endblock %}
