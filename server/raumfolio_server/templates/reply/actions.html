{# status identifies the form that a field belongs to. Errors appear only in the submitted form. #}
{% macro field(status, name, label, required=false) %}
{% set id = status ~ "-" ~ name %}
{% set is_invalid = form.status == status and name in errors %}
{% set attributes = {
  "id": id,
  "name": name,
  "required": "" if required else none,
  "autofocus": "" if is_invalid else none,
  "aria-invalid": "true" if is_invalid else none,
  "aria-describedby": id ~ "-error" if is_invalid else none,
} %}
<div class="field">
  <label class="label" for="{{ id }}">{{ label }}</label>
  {{ caller(attributes | xmlattr) }}
  {% if is_invalid %}
  <p class="error small" id="{{ id }}-error" role="alert">{{ texts.errors[errors[name]] }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro message_field(status, label, required=false) %}
{% call(attributes) field(status, "message", label, required) %}
<textarea {{ attributes }} rows="2" maxlength="{{ max_message_length }}">
  {{- form.message if form.status in (status, inquiry.status) else "" -}}
</textarea>
{% endcall %}
{% endmacro %}

{% macro schedule_form(button_label) %}
<form method="post">
  <p class="muted small">{{ texts.reply.schedule_hint }}</p>
  {% if inquiry.preferred_dates %}
  <p class="small">
    {{ texts.job.preferred_dates }}: {{ inquiry.preferred_dates | map("format_date", language) | join("; ") }}
  </p>
  {% endif %}
  <div class="field-row">
    {% call(attributes) field("scheduled", "date", texts.reply.date, required=true) %}
    <input {{ attributes }} type="date" value="{{ form.date }}" min="{{ date_range[0] }}" max="{{ date_range[1] }}" />
    {% endcall %}
    {% call(attributes) field("scheduled", "time", texts.reply.time, required=true) %}
    <input {{ attributes }} type="time" value="{{ form.time }}" />
    {% endcall %}
  </div>
  {{ message_field("scheduled", texts.reply.message) }}
  <button class="button" name="status" value="scheduled">{{ button_label }}</button>
</form>
{% endmacro %}

{% if inquiry.status == "sent" %}
<section class="card">
  <h2>{{ texts.reply.answer_title }}</h2>
  <form method="post">
    {{ message_field("accepted", texts.reply.message) }}
    <button class="button" name="status" value="accepted">{{ texts.reply.accept }}</button>
  </form>
  <details {% if form.status == "declined" %}open{% endif %}>
    <summary class="button secondary">{{ texts.reply.decline }}</summary>
    <form method="post">
      {{ message_field("declined", texts.reply.reason, required=true) }}
      <button class="button danger" name="status" value="declined">{{ texts.reply.confirm_decline }}</button>
    </form>
  </details>
</section>
{% elif inquiry.status == "accepted" %}
<section class="card">
  <h2>{{ texts.reply.schedule_title }}</h2>
  {{ schedule_form(texts.reply.schedule) }}
</section>
{% elif inquiry.status == "scheduled" %}
<section class="card">
  <h2>{{ texts.reply.done_title }}</h2>
  {# Asks for confirmation: a second tap on the previous page's button can land here. #}
  <details>
    <summary class="button">{{ texts.reply.mark_done }}</summary>
    <form method="post">
      <p class="muted small">{{ texts.reply.done_hint }}</p>
      <button class="button" name="status" value="done">{{ texts.reply.confirm_done }}</button>
    </form>
  </details>
  <details {% if errors and "status" not in errors %}open{% endif %}>
    <summary class="button secondary">{{ texts.reply.change_appointment }}</summary>
    {{ schedule_form(texts.reply.save_appointment) }}
  </details>
</section>
{% endif %}
