<section>
  <h2 class="label">{{ texts.job.description }}</h2>
  <p class="user-text">{{ inquiry.description }}</p>
  {% if inquiry.photos %}
  <div class="photos">
    {% for photo in inquiry.photos %}
    <a href="{{ reply_path }}/photos/{{ photo.id }}">
      <img src="{{ reply_path }}/photos/{{ photo.id }}" alt="{{ texts.job.photo }} {{ loop.index }}" />
    </a>
    {% endfor %}
  </div>
  {% endif %}
</section>

<dl class="facts">
  <div class="full-width">
    <dt class="label">{{ texts.job.site }}</dt>
    <dd class="user-text">{{ inquiry.site_address }}</dd>
  </div>
  <div>
    <dt class="label">{{ texts.job.postal_code }}</dt>
    <dd>{{ inquiry.postal_code }}</dd>
  </div>
  {% if inquiry.floor_label %}
  <div>
    <dt class="label">{{ texts.job.floor }}</dt>
    <dd>{{ inquiry.floor_label }}</dd>
  </div>
  {% endif %}
  {% if inquiry.preferred_dates %}
  <div class="full-width">
    <dt class="label">{{ texts.job.preferred_dates }}</dt>
    {% for preferred_date in inquiry.preferred_dates %}
    <dd>{{ preferred_date | format_date(language) }}</dd>
    {% endfor %}
  </div>
  {% endif %}
</dl>

<a class="card contact" href="{{ inquiry.contact_phone | format_phone_uri }}">
  <span>
    <span class="label">{{ texts.job.contact }}</span>
    <strong>{{ inquiry.contact_name }}</strong>
    <span class="muted small">{{ inquiry.contact_phone }}</span>
  </span>
  <svg viewBox="0 0 24 24" role="img" aria-label="{{ texts.job.call }}">
    <path d="M5 4h4l2 5-2.5 1.5a11 11 0 0 0 5 5L15 13l5 2v4a2 2 0 0 1-2 2A16 16 0 0 1 3 6a2 2 0 0 1 2-2" />
  </svg>
</a>
