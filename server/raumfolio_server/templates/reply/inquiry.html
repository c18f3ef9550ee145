{% extends "reply/layout.html" %}
{% block title %}{{ texts.job.inquiry }} {{ inquiry.reference }}{% endblock %}
{% block content %}
<section>
  <p class="label">{{ texts.job.inquiry }} {{ inquiry.reference }}</p>
  <h1>{{ texts.trades[inquiry.trade_category] }}</h1>
  <p class="badges">
    <span class="badge {{ inquiry.status }}" role="status">{{ texts.statuses[inquiry.status] }}</span>
    {% if not inquiry.closed_at %}
    <span class="badge {{ inquiry.urgency }}">{{ texts.urgencies[inquiry.urgency] }}</span>
    {% endif %}
  </p>
</section>

{% if "status" in errors %}
<p class="notice warning" role="alert">{{ texts.errors[errors.status] }}</p>
{% endif %}
{% if inquiry.closed_at %}
<p class="notice">{{ texts.reply.closed_notice }}</p>
{% endif %}

{% if inquiry.appointment %}
<div class="appointment">
  <svg viewBox="0 0 24 24" aria-hidden="true">
    <path d="M4 5h16v16H4zM4 9h16M8 3v4M16 3v4M9 15l2 2 4-4" />
  </svg>
  <p>
    <time datetime="{{ inquiry.appointment.isoformat() }}">
      {{ inquiry.appointment | format_date(language) }}, {{ inquiry.appointment.strftime("%H:%M") }}
    </time>
    {{ inquiry.company.name }}
  </p>
</div>
{% endif %}

{% if inquiry.company_message and inquiry.status != "accepted" %}
<section>
  <h2 class="label">{{ texts.reply.sent_message }}</h2>
  <p class="user-text">{{ inquiry.company_message }}</p>
</section>
{% endif %}

{# A new inquiry is read before it is answered. Afterwards the next action comes first. #}
{% if inquiry.status == "sent" %}
  {% include "reply/job.html" %}
  {% include "reply/actions.html" %}
{% else %}
  {% include "reply/actions.html" %}
  {% include "reply/job.html" %}
{% endif %}

<p class="muted small">{{ texts.reply.link_notice }}</p>
{% endblock %}
