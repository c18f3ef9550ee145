<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mailbox · Raumfolio</title>
    <link rel="stylesheet" href="/static/reply.css" />
  </head>
  <body>
    <main>
      <section>
        <p class="label">Dev server</p>
        <h1>Mailbox</h1>
      </section>
      {% for entry in entries %}
      <section class="card" aria-label="{{ entry.subject }}">
        <div>
          <h2>{{ entry.subject }}</h2>
          <p class="muted small">{{ entry.recipient }} · {{ entry.received_at.strftime("%d %b, %H:%M UTC") }}</p>
        </div>
        <a class="button" href="{{ entry.reply_path }}">Open reply page</a>
        <a class="button secondary" href="/dev/mailbox/messages/{{ entry.id }}">Read mail</a>
      </section>
      {% else %}
      <p class="muted">No mail yet. Send an inquiry from the app's Trades tab, then reload this page.</p>
      {% endfor %}
    </main>
  </body>
</html>
