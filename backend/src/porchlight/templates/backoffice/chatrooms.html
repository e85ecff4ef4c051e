{% extends "backoffice/layout.html" %}
{% from "backoffice/_parts.html" import page_header with context %}
{% set section = "Chatrooms" %}
{% block page_name %}Chatrooms{% endblock %}

{% block content %}
  {% call page_header("Content", "Chatrooms") %}
    <a class="button" href="/backoffice/chatrooms/editor">New chatroom</a>
  {% endcall %}

  <section class="card flush">
    <table>
      <thead>
        <tr><th>Name</th><th>Topic</th><th>Banner</th><th>Order</th><th>Status</th></tr>
      </thead>
      {% for room in rooms %}
        <tr>
          <td><a class="member" href="/backoffice/chatrooms/editor?room_id={{ room.id }}">{{ room.name }}</a></td>
          <td>{{ room.topic }}</td>
          <td>{{ room.banner | label }}</td>
          <td>{{ room.sort_index }}</td>
          <td><span class="tag{{ ' success' if room.is_active }}">{{ "Open" if room.is_active else "Closed" }}</span></td>
        </tr>
      {% endfor %}
    </table>
  </section>
{% endblock %}
