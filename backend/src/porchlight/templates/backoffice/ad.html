{% extends "backoffice/layout.html" %}
{% from "backoffice/_fields.html" import checkbox_field, csrf_field, field, input_field, reason_field, select_field with context %}
{% from "backoffice/_parts.html" import page_header with context %}
{% set section = "Ads" %}
{% block page_name %}Ad{% endblock %}

{% block content %}
  {{ page_header("Ads", "Edit ad" if ad_id else "New ad") }}

  <div class="columns editor">
    <form class="card" method="post" enctype="multipart/form-data">
      {{ csrf_field() }}
      {{ input_field("title", "Title") }}
      {{ input_field("subtitle", "Subtitle") }}
      {{ select_field("destination", "A tap opens", destinations, form.values.get("destination")) }}
      {{ input_field("link_url", "Web address", type="url", hint="Only for Link. It must start with https://", is_required=false) }}
      {% call field("image", "Replace image" if ad_id else "Image", form, "Shown cropped to about 380 × 420.") %}
        <input type="file" name="image" accept="image/*" {{- "" if ad_id else " required" }}>
      {% endcall %}
      {{ checkbox_field("is_active", "Running", form.values.get("is_active")) }}
      {{ reason_field() }}
      <div class="row">
        <button class="button">Save ad</button>
        <a class="button secondary" href="/backoffice/ads">Cancel</a>
      </div>
    </form>
    {% if ad_id %}
      <div class="card flush ad"><img src="/backoffice/ads/{{ ad_id }}/image" alt="The current image"></div>
    {% endif %}
  </div>
{% endblock %}
