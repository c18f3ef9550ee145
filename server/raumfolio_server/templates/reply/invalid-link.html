{% extends "reply/layout.html" %}
{% block title %}{{ texts.invalid_link.title }}{% endblock %}
{% block content %}
<h1>{{ texts.invalid_link.title }}</h1>
<p class="muted">{{ texts.invalid_link.explanation }}</p>
{% endblock %}
