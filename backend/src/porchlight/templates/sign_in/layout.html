{% extends "base.html" %}

{% block title %}Sign in{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/sign-in.css">
<script src="/static/sign-in.js" defer></script>
{% endblock %}

{% block body %}
<main>
  <nav>{% block back %}{% endblock %}</nav>
  <p class="overline">{% block overline %}Sign in{% endblock %}</p>
  {% block content %}{% endblock %}
</main>
{% endblock %}
