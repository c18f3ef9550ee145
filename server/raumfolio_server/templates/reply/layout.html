<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Raumfolio</title>
    <link rel="stylesheet" href="/static/reply.css" />
  </head>
  <body>
    <header class="wordmark">Raumfolio</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
