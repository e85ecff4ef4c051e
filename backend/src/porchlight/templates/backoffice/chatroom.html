{% extends "backoffice/layout.html" %}
{% from "backoffice/_fields.html" import checkbox_field, csrf_field, input_field, reason_field, select_field with context %}
{% from "backoffice/_parts.html" import page_header with context %}
{% set section = "Chatrooms" %}
{% block page_name %}Chatroom{% endblock %}

{% block content %}
  {{ page_header("Chatrooms", "Edit chatroom" if room_id else "New chatroom") }}

  <form class="card narrow" method="post">
    {{ csrf_field() }}
    {{ input_field("name", "Name") }}
    {{ input_field("topic", "Topic") }}
    {{ select_field("banner", "Banner", banners, form.values.get("banner")) }}
    {{ input_field("sort_index", "Order", type="number", hint="Lower numbers come first in the Community tab.") }}
    {{ checkbox_field("is_active", "Open to members", form.values.get("is_active")) }}
    {{ reason_field() }}
    <div class="row">
      <button class="button">Save chatroom</button>
      <a class="button secondary" href="/backoffice/chatrooms">Cancel</a>
    </div>
  </form>
{% endblock %}
