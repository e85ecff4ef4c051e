{% extends "backoffice/layout.html" %}
{% from "backoffice/_fields.html" import csrf_field, input_field, reason_field, suspension_fields with context %}
{% from "backoffice/_parts.html" import member_name, member_tags, page_header, profile_facts with context %}
{% set section = "Members" %}
{% set user = history.account.user %}
{% set profile = history.account.profile %}
{% block page_name %}Member{% endblock %}

{# One of the page's forms. The one that was refused opens with what was typed. #}
{% macro action_form(title, action, photo_key="") %}
  {% set is_submitted = form.values.get("action") == action and form.values.get("photo_key", "") == photo_key | string %}
  {% set state = form if is_submitted else blank_form %}
  <details name="action" {{- " open" if is_submitted }}>
    <summary>{{ title }}</summary>
    <form class="stack" method="post" action="/backoffice/members/{{ user.id }}" aria-label="{{ title }}">
      {{ csrf_field() }}
      <input type="hidden" name="photo_key" value="{{ photo_key }}">
      {{ reason_field(state) }}
      {% if caller is defined %}
        {{ caller(state) }}
      {% else %}
        <button class="button" name="action" value="{{ action }}">{{ title }}</button>
      {% endif %}
    </form>
  </details>
{% endmacro %}

{% block content %}
  {% call page_header("Member", member_name(user, profile)) %}{{ member_tags(user, profile) }}{% endcall %}

  <div class="columns">
    <div class="stack">
      <section class="card" aria-labelledby="profile-title">
        <header class="card-header">
          <h2 id="profile-title">Profile</h2>
          <span class="hint">Joined {{ user.created_at | time }}</span>
        </header>
        {% if profile %}
          <div class="photos">
            {% for key in profile.photo_keys %}
              {% set is_hidden = key in profile.hidden_photo_keys %}
              <a class="photo" href="/backoffice/photos/{{ key }}">
                <img class="{{ 'blurred' if is_hidden }}" src="/backoffice/photos/{{ key }}" alt="">
                <span class="hint">Photo {{ loop.index }}{{ " · Hidden" if is_hidden }}</span>
              </a>
            {% endfor %}
          </div>
          {{ profile_facts(profile, history.age) }}
        {% else %}
          <p>This account has no profile.</p>
        {% endif %}
        <p class="hint">Member ID {{ user.id }}</p>
      </section>

      {% include "backoffice/_history.html" %}
    </div>

    <section class="card" aria-labelledby="actions-title">
      <h2 id="actions-title">Actions</h2>
      {% if user.suspension_reason %}
        {{ action_form("Reinstate account", "reinstate") }}
      {% else %}
        {% call(state) action_form("Suspend the account", "suspend") %}{{ suspension_fields(state) }}{% endcall %}
      {% endif %}
      {% if profile %}
        {% set action = "restore" if profile.is_under_review else "hide" %}
        {{ action_form(action | capitalize ~ " profile", action) }}
        {% for key in profile.photo_keys %}
          {% set action = "restore" if key in profile.hidden_photo_keys else "hide" %}
          {{ action_form(action | capitalize ~ " photo " ~ loop.index, action, key) }}
        {% endfor %}
        {% call(state) action_form("Correct birth date", "correct_birth_date") %}
          {{ input_field("birth_date", "New birth date", state, "date", "Now " ~ profile.birth_date.strftime("%B %d, %Y")) }}
          <button class="button" name="action" value="correct_birth_date">Save birth date</button>
        {% endcall %}
      {% endif %}
    </section>
  </div>
{% endblock %}
