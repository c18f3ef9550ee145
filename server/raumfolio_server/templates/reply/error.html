{% extends "reply/layout.html" %}
{% block title %}{{ texts[text_key].title }}{% endblock %}
{% block content %}
<h1>{{ texts[text_key].title }}</h1>
<p class="muted">{{ texts[text_key].explanation }}</p>
{% endblock %}
