{% extends "backoffice/layout.html" %}
{% from "backoffice/_fields.html" import select_field with context %}
{% from "backoffice/_parts.html" import elapsed_time, empty_state, member_link, page_header, pager with context %}
{% set section = "Reports" %}
{% set is_open = filters.status == "open" %}
{% block page_name %}Reports{% endblock %}

{% block content %}
  {% call page_header("Moderation", "Reports") %}
    {% if is_open and page.rows %}
      <a class="button" href="/backoffice/reports/{{ page.rows[0].first_report_id }}">Start reviewing</a>
    {% endif %}
  {% endcall %}

  <div class="toolbar">
    <nav class="segments" aria-label="Status">
      {% for status, count in counts_by_status.items() %}
        <a href="?status={{ status }}" {% if status == filters.status %}aria-current="page"{% endif %}>
          {{ status | label }} <span>{{ count }}</span>
        </a>
      {% endfor %}
    </nav>
    <form class="filters">
      <input type="hidden" name="status" value="{{ filters.status }}">
      {{ select_field("reason", "Reason", reasons, filters.reason, blank_label="Any reason") }}
      {{ select_field("target_type", "Content", target_types, filters.target_type, blank_label="Any content") }}
      <button class="button secondary">Filter</button>
    </form>
  </div>

  <section class="card flush">
    {% if page.rows %}
      <table>
        <thead>
          <tr>
            <th>Member</th><th>Priority</th><th>Reasons</th><th>Content</th><th>Reports</th>
            <th>{{ "Oldest" if is_open else "Decided" }}</th>
          </tr>
        </thead>
        {% for row in page.rows %}
          <tr>
            <td>{{ member_link(row.User, row.Profile, "/backoffice/reports/" ~ row.first_report_id) }}</td>
            <td>
              {% if row.is_underage %}<span class="tag danger">Underage</span>{% endif %}
              {% if row.is_auto_hidden %}<span class="tag warning">Auto-hidden</span>{% endif %}
              {% if row.User.suspension_reason %}<span class="tag">Suspended</span>{% endif %}
            </td>
            <td>{{ row.reasons | map("label") | join(", ") }}</td>
            <td>{{ row.target_types | map("label") | join(", ") }}</td>
            <td>{{ row.report_count }} <span class="hint">from {{ row.reporter_count | counted("member") }}</span></td>
            <td>{{ elapsed_time(row.oldest_at if is_open else row.decided_at) }}</td>
          </tr>
        {% endfor %}
      </table>
      {{ pager(page, "member") }}
    {% elif filters.reason or filters.target_type or not is_open %}
      {{ empty_state("No reports match", "Try another status or filter.") }}
    {% else %}
      {{ empty_state("All quiet on the porch", "There are no open reports.") }}
    {% endif %}
  </section>
{% endblock %}
