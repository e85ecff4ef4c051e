{% extends "base.html" %}

{# The title names no member, because browsers keep it in their history. #}
{% block title %}{% block page_name %}{% endblock %} · Porchlight back office{% endblock %}

{% block head %}
  <link rel="stylesheet" href="/static/backoffice/layout.css">
  <link rel="stylesheet" href="/static/backoffice/components.css">
  <link rel="stylesheet" href="/static/backoffice/content.css">
  <link rel="stylesheet" href="/static/backoffice/controls.css">
{% endblock %}

{% block body %}
  <div class="{{ 'workspace' if moderator else 'standalone' }}">
    {% if moderator %}
      <aside class="sidebar">
        <a class="brand" href="/backoffice">
          <img src="/static/logo.svg" alt="" width="40" height="40">
          <span>Porchlight<small>Back office</small></span>
        </a>
        <nav aria-label="Sections">
          {% for name, path in [
            ("Reports", ""), ("Members", "/members"), ("Audit log", "/audit"), ("Ads", "/ads"), ("Chatrooms", "/chatrooms")
          ] %}
            <a href="/backoffice{{ path }}" {% if name == section %}aria-current="page"{% endif %}>{{ name }}</a>
          {% endfor %}
        </nav>
        <form method="post" action="/backoffice/sign-out">
          <input type="hidden" name="csrf_token" value="{{ moderator.csrf_token }}">
          <button class="sidebar-action">Sign out</button>
        </form>
      </aside>
    {% endif %}
    <main>
      {% if notice and not form.errors %}<p class="banner success" role="status">{{ notice }}</p>{% endif %}
      {% if "form" in form.errors %}<p class="banner danger" role="alert">{{ form.errors["form"] }}</p>{% endif %}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
