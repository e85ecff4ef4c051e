{% extends "backoffice/layout.html" %}
{% from "backoffice/_fields.html" import select_field with context %}
{% from "backoffice/_parts.html" import audit_action, audit_actor, empty_state, page_header, pager with context %}
{% set section = "Audit log" %}
{% block page_name %}Audit log{% endblock %}

{% block content %}
  {% call page_header("Moderation", "Audit log") %}
    <form class="filters">
      {% if filters.member_id %}
        <input type="hidden" name="member_id" value="{{ filters.member_id }}">
        <a class="button secondary" href="/backoffice/audit">Show all members</a>
      {% endif %}
      {{ select_field("action", "Action", actions, filters.action, blank_label="Any action") }}
      <button class="button secondary">Filter</button>
    </form>
  {% endcall %}

  <section class="card flush">
    {% if page.rows %}
      <table>
        <thead>
          <tr><th>When</th><th>Who</th><th>Action</th><th>Member</th><th>Reason</th></tr>
        </thead>
        {% for row in page.rows %}
          {% set entry = row.AuditEntry %}
          <tr>
            <td><time datetime="{{ entry.created_at.isoformat() }}">{{ entry.created_at | time }}</time></td>
            <td>{{ audit_actor(row) }}</td>
            <td>{{ audit_action(entry) }}</td>
            <td>
              {% if entry.member_id %}
                <a href="/backoffice/members/{{ entry.member_id }}"><bdi>{{ row.member_name or "No profile" }}</bdi></a>
              {% endif %}
            </td>
            <td class="member-text">{{ entry.reason }}</td>
          </tr>
        {% endfor %}
      </table>
      {{ pager(page, "action") }}
    {% else %}
      {{ empty_state("Nothing logged", "Every decision appears here with who made it, when and why.") }}
    {% endif %}
  </section>
{% endblock %}
