{% extends "backoffice/layout.html" %}
{% from "backoffice/_fields.html" import csrf_field, input_field, select_field with context %}
{% from "backoffice/_parts.html" import elapsed_time, empty_state, member_link, member_tags, page_header, pager with context %}
{% set section = "Members" %}
{% block page_name %}Members{% endblock %}

{% block content %}
  {{ page_header("Moderation", "Members") }}

  <form id="search" class="filters wide" method="post" role="search">
    {{ csrf_field() }}
    {{ input_field("query", "Name, full email address or member ID", type="search", is_required=false) }}
    {{ select_field("member_filter", "Show", member_filters, form.values.get("member_filter"), blank_label="Everyone") }}
    <button class="button">Search</button>
  </form>

  <section class="card flush">
    {% if page.rows %}
      <table>
        <thead>
          <tr><th>Member</th><th>Status</th><th>Open reports</th><th>Joined</th></tr>
        </thead>
        {% for row in page.rows %}
          <tr>
            <td>{{ member_link(row.User, row.Profile, "/backoffice/members/" ~ row.User.id) }}</td>
            <td>{{ member_tags(row.User, row.Profile) | trim or "Active" }}</td>
            <td>{{ row.open_report_count }}</td>
            <td>{{ elapsed_time(row.User.created_at) }}</td>
          </tr>
        {% endfor %}
      </table>
      {{ pager(page, "member", form_id="search") }}
    {% else %}
      {{ empty_state("No members match", "Part of a name is enough. An email address must be complete.") }}
    {% endif %}
  </section>
{% endblock %}
