{% extends "backoffice/layout.html" %}
{% from "backoffice/_parts.html" import empty_state, page_header with context %}
{% set section = "Ads" %}
{% block page_name %}Ads{% endblock %}

{% block content %}
  {% call page_header("Content", "Ads") %}
    <a class="button" href="/backoffice/ads/editor">New ad</a>
  {% endcall %}
  <p class="hint">Free members see a running ad in every eighth cell of Discover. Ads are never targeted.</p>

  {% if ads %}
    <div class="ad-grid">
      {% for ad in ads %}
        <a class="card flush ad" href="/backoffice/ads/editor?ad_id={{ ad.id }}">
          <img src="/backoffice/ads/{{ ad.id }}/image" alt="">
          <div>
            <h2>{{ ad.title }}</h2>
            <p class="hint">{{ ad.subtitle }}</p>
            <span class="tag{{ ' success' if ad.is_active }}">{{ "Running" if ad.is_active else "Paused" }}</span>
            <span class="tag">{{ ad.destination | label }}</span>
          </div>
        </a>
      {% endfor %}
    </div>
  {% else %}
    <section class="card">{{ empty_state("No ads yet", "Discover shows only profiles until you add one.") }}</section>
  {% endif %}
{% endblock %}
