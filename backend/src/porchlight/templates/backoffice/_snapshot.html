{% from "backoffice/_parts.html" import profile_facts with context %}

{% macro snapshot_image(key, description) %}
  {% set path = "/backoffice/reports/" ~ report.id ~ "/images/" ~ key %}
  <a class="photo" href="{{ path }}">
    <img class="{{ 'blurred' if report.reason == 'nudity' }}" src="{{ path }}" alt="{{ description }}">
  </a>
{% endmacro %}

<section class="card" aria-labelledby="snapshot-title">
  <header class="card-header">
    <h2 id="snapshot-title">
      Reported {{ report.target_type | label | lower }}{% if snapshot and snapshot.venue %} in {{ snapshot.venue }}{% endif %}
    </h2>
    <span class="hint">As it was on {{ report.created_at | time }}</span>
  </header>
  {% if snapshot is none %}
    <p class="hint">The snapshot was erased 90 days after the decision.</p>
  {% elif snapshot.messages %}
    {% set names = {"author": snapshot.display_name or "Deleted member", "reporter": "Reporter", "bystander": "Another member"} %}
    <ol class="transcript">
      {% for message in snapshot.messages %}
        <li class="{{ message.sender_role }}{{ ' reported' if message.is_target }}">
          <p class="hint">
            <bdi>{{ names[message.sender_role] }}</bdi> · {{ message.sent_at | time }}
            {% if message.is_target %}<strong>· Reported</strong>{% endif %}
          </p>
          <div class="bubble">
            {% if message.media_key %}{{ snapshot_image(message.media_key, "Image in the message") }}{% endif %}
            {% if message.kind in ["text", "image"] %}
              <p class="member-text" dir="auto">{{ message.body }}</p>
              {% if message.kind == "image" and not message.media_key %}<em>Deleted image</em>{% endif %}
            {% else %}
              <em>{{ message.kind | label }}: {{ message.body }}</em>
            {% endif %}
          </div>
        </li>
      {% endfor %}
    </ol>
  {% elif snapshot.photo_keys %}
    <div class="photos{{ ' single' if not snapshot.profile }}">
      {% for key in snapshot.photo_keys %}{{ snapshot_image(key, "Photo " ~ loop.index) }}{% endfor %}
    </div>
    {% if snapshot.profile %}
      <h3><bdi>{{ snapshot.display_name }}</bdi></h3>
      {{ profile_facts(snapshot.profile, snapshot.age) }}
    {% endif %}
  {% else %}
    <p class="hint">The member deleted their profile before this report arrived.</p>
  {% endif %}
  {% if snapshot and snapshot.image_keys and report.reason == "nudity" %}
    <p class="hint">Images are blurred until you point at them or focus them.</p>
  {% endif %}
</section>
