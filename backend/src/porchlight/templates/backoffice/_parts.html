{# Import with context. #}

{% macro page_header(overline, title) %}
  <header class="page-header">
    <div>
      <p class="overline">{{ overline }}</p>
      <h1><bdi>{{ title }}</bdi></h1>
    </div>
    {% if caller is defined %}<div class="row">{{ caller() }}</div>{% endif %}
  </header>
{% endmacro %}

{% macro member_name(user, profile) -%}
  {{ profile.display_name if profile else "Deleted member" if user.status == "deleted" else "No profile" }}
{%- endmacro %}

{% macro member_link(user, profile, path) %}
  <a class="member" href="{{ path }}">
    {% if profile %}
      <img class="avatar{{ ' blurred' if profile.photo_keys[0] in profile.hidden_photo_keys }}"
        src="/backoffice/photos/{{ profile.photo_keys[0] }}" alt="" loading="lazy">
    {% else %}
      <span class="avatar"></span>
    {% endif %}
    <bdi>{{ member_name(user, profile) }}</bdi>
  </a>
{% endmacro %}

{% macro member_tags(user, profile) %}
  {% if user.suspension_reason %}<span class="tag danger">Suspended: {{ user.suspension_reason | label }}</span>{% endif %}
  {% if user.status == "deleted" %}<span class="tag">Deleted</span>{% endif %}
  {% if profile and profile.is_under_review %}<span class="tag warning">Profile hidden</span>{% endif %}
  {% if profile and profile.hidden_photo_keys %}
    <span class="tag warning">{{ profile.hidden_photo_keys | length | counted("photo") }} hidden</span>
  {% endif %}
  {% if user.is_moderator %}<span class="tag">Moderator</span>{% endif %}
{% endmacro %}

{% macro status_tag(status) %}
  <span class="tag {{ {'open': 'warning', 'actioned': 'success'}.get(status, '') }}">{{ status | label }}</span>
{% endmacro %}

{% macro elapsed_time(time) %}
  <time datetime="{{ time.isoformat() }}" title="{{ time | time }}">{{ time | elapsed(now) }}</time>
{% endmacro %}

{% macro empty_state(title, text) %}
  <div class="empty">
    <h2>{{ title }}</h2>
    <p>{{ text }}</p>
  </div>
{% endmacro %}

{% macro pager(page, noun, form_id=none) %}
  <nav class="pager" aria-label="Pages">
    <span>{{ page.row_count | counted(noun) }} · Page {{ page.number }} of {{ page.page_count }}</span>
    {% for label, number in [("Previous", page.number - 1), ("Next", page.number + 1)] if 1 <= number <= page.page_count %}
      {% if form_id %}
        <button class="button secondary" form="{{ form_id }}" name="page" value="{{ number }}">{{ label }}</button>
      {% else %}
        <a class="button secondary" href="?{{ request.url.remove_query_params('done').include_query_params(page=number).query }}">
          {{- label -}}
        </a>
      {% endif %}
    {% endfor %}
  </nav>
{% endmacro %}

{% macro profile_facts(profile, age) %}
  <dl class="facts">
    <div><dt>Age</dt><dd>{{ age }}</dd></div>
    {% for name in ["gender", "leaning", "religion", "education"] %}
      <div><dt>{{ name | label }}</dt><dd>{{ profile[name] | label }}</dd></div>
    {% endfor %}
    <div><dt>Hobbies</dt><dd>{{ profile.hobbies | map("label") | join(", ") or "None" }}</dd></div>
  </dl>
  {% if profile.bio %}<blockquote class="member-text" dir="auto">{{ profile.bio }}</blockquote>{% endif %}
{% endmacro %}

{% macro audit_action(entry) %}
  {% set detail = entry.detail if entry.action in ["save_ad", "save_chatroom"] else entry.detail | label | lower %}
  {% set text = entry.action | label ~ (": " ~ detail if detail else "") %}
  {% if entry.report_id %}<a href="/backoffice/reports/{{ entry.report_id }}">{{ text }}</a>{% else %}{{ text }}{% endif %}
{% endmacro %}

{% macro audit_actor(row) -%}
  {{ row.moderator_name or ("Former moderator" if row.AuditEntry.moderator_id else "System") }}
{%- endmacro %}
