<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
    <meta name="theme-color" content="#F6F1E8">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="/static/base.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
