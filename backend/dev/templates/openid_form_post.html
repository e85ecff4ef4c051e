<!doctype html>
<title>Signing in</title>
<form method="post" action="{{ url }}">
  {% for name, value in fields.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
</form>
<script>document.forms[0].submit();</script>
