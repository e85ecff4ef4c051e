{% from "backoffice/_parts.html" import audit_action, audit_actor, elapsed_time, status_tag with context %}

<section class="card" aria-labelledby="history-title">
  <h2 id="history-title">History</h2>
  <h3 class="overline">{{ history.reports.row_count | counted("report") }} about this member</h3>
  {% if history.reports.rows %}
    <table class="compact">
      {% for (item,) in history.reports.rows %}
        <tr>
          <td><a href="/backoffice/reports/{{ item.id }}">{{ item.reason | label }}</a></td>
          <td>{{ item.target_type | label }}</td>
          <td>{{ elapsed_time(item.created_at) }}</td>
          <td class="end">{{ status_tag(item.status) }}</td>
        </tr>
      {% endfor %}
    </table>
  {% endif %}
  <h3 class="overline">{{ history.audit_rows.row_count | counted("moderation action") }}</h3>
  {% if history.audit_rows.rows %}
    <table class="compact">
      {% for row in history.audit_rows.rows %}
        <tr>
          <td>{{ audit_action(row.AuditEntry) }}<p class="hint member-text">{{ row.AuditEntry.reason }}</p></td>
          <td>{{ audit_actor(row) }}</td>
          <td class="end">{{ elapsed_time(row.AuditEntry.created_at) }}</td>
        </tr>
      {% endfor %}
    </table>
    <a href="/backoffice/audit?member_id={{ history.account.id }}">Open in the audit log</a>
  {% endif %}
</section>
