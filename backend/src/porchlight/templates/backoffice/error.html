{% extends "backoffice/layout.html" %}
{% set section = none %}
{% block page_name %}Error{% endblock %}

{% block content %}
  <section class="card empty">
    <h1>We couldn’t do that</h1>
    <p>{{ text }}</p>
    {% if moderator %}
      <a class="button" href="/backoffice">Back to the queue</a>
    {% else %}
      <a class="button" href="/backoffice/sign-in">Back to sign-in</a>
    {% endif %}
  </section>
{% endblock %}
