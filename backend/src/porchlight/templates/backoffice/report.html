{% extends "backoffice/layout.html" %}
{% from "backoffice/_fields.html" import csrf_field, reason_field, suspension_fields with context %}
{% from "backoffice/_parts.html" import elapsed_time, member_link, member_name, member_tags, page_header, status_tag with context %}
{% set section = "Reports" %}
{% set account = history.account %}
{% set content_name = report.target_type | label | lower %}
{% block page_name %}Report{% endblock %}

{% block content %}
  {% call page_header("Report · " ~ report.reason | label, member_name(account.user, account.profile)) %}
    {% if is_hidden %}<span class="tag warning">{{ content_name | capitalize }} hidden</span>{% endif %}
    {{ status_tag(report.status) }}
  {% endcall %}

  <div class="columns">
    <div class="stack">
      {% include "backoffice/_snapshot.html" %}

      <section class="card" aria-labelledby="reporters-title">
        <h2 id="reporters-title">{{ reporters | length | counted("report") }} on this {{ content_name }}</h2>
        {% for row in reporters %}
          <article class="reporter-note">
            <p>
              <a href="/backoffice/reports/{{ row.Report.id }}"><strong>{{ row.Report.reason | label }}</strong></a>
              <span class="hint">
                · <a href="/backoffice/members/{{ row.Report.reporter_id }}"><bdi>{{ row.reporter_name or "Deleted member" }}</bdi></a>
                ({{ row.filed_count | counted("report") }} filed, {{ row.dismissed_count }} dismissed)
                · {{ elapsed_time(row.Report.created_at) }}
              </span>
            </p>
            {% if row.Report.note %}<blockquote class="member-text" dir="auto">{{ row.Report.note }}</blockquote>{% endif %}
          </article>
        {% endfor %}
      </section>

      {% include "backoffice/_history.html" %}
    </div>

    <div class="stack">
      <section class="card" aria-label="Reported member">
        {{ member_link(account.user, account.profile, "/backoffice/members/" ~ account.id) }}
        <p class="hint">
          {% if history.age %}Age {{ history.age }} · {% endif %}Joined {{ elapsed_time(account.user.created_at) }}
        </p>
        <div class="row">{{ member_tags(account.user, account.profile) | trim }}</div>
      </section>

      <form class="card" method="post" action="/backoffice/reports/{{ report.id }}" aria-labelledby="decision-title">
        <h2 id="decision-title">Decision</h2>
        {{ csrf_field() }}
        {# Without a disabled default button, Enter on a suspension option would submit Dismiss. #}
        <button disabled hidden></button>
        {% if report.status == "open" %}
          {{ reason_field() }}
          <div class="button-pair">
            <button class="button secondary" name="action" value="dismiss">
              {{ "Dismiss and restore" if is_hidden and report.has_auto_hidden_target else "Dismiss" }}
            </button>
            <button class="button" name="action" value="hide">
              {{ "Uphold" if is_hidden is none else "Keep hidden" if is_hidden else "Hide " ~ content_name }}
            </button>
          </div>
          <p class="hint">Closes every open report on this {{ content_name }} and opens the next one.</p>
          <details {{- " open" if form.values.get("action") == "suspend" }}>
            <summary>Suspend the account</summary>
            <div class="stack">{{ suspension_fields() }}</div>
          </details>
        {% else %}
          <p>{{ report.status | label }} on {{ report.decided_at | time }}.</p>
          {% if is_hidden %}
            {{ reason_field() }}
            <button class="button secondary" name="action" value="restore">Restore {{ content_name }}</button>
          {% endif %}
          <a href="/backoffice">Back to the queue</a>
        {% endif %}
      </form>
    </div>
  </div>
{% endblock %}
