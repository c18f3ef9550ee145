{# Mail clients need inline styles and table layout. #}
{% set label_style = "font-size:11px;font-weight:700;letter-spacing:0.1em;text-transform:uppercase;color:#5B6472" %}
{% macro fact(label, values) %}
<p style="margin:16px 0 2px;{{ label_style }}">{{ label }}</p>
{% for value in values %}
<p style="margin:0;font-weight:700">{{ value }}</p>
{% endfor %}
{% endmacro %}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ texts.job.inquiry }} {{ inquiry.reference }}</title>
  </head>
  <body style="margin:0;background:#FFFFFF">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed">
      <tr>
        <td style="padding:28px 20px;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#000000;word-wrap:break-word">
          <p style="margin:0 0 28px;font-size:18px;font-weight:900;letter-spacing:-0.03em">Raumfolio</p>
          <p style="margin:0;{{ label_style }}">{{ texts.job.inquiry }} {{ inquiry.reference }}</p>
          <h1 style="margin:0 0 20px;font-size:36px;line-height:1.2;font-weight:900;letter-spacing:-0.03em">{{ texts.trades[inquiry.trade_category] }}</h1>
          <p style="margin:0 0 8px">{{ texts.mail.greeting.format(company=inquiry.company.name) }}</p>
          <p style="margin:0 0 20px">{{ texts.mail.introduction }}</p>
          <div style="padding:20px;border-radius:24px;background:#F6F7F9">
            <p style="margin:0 0 2px;{{ label_style }}">{{ texts.job.description }}</p>
            <p style="margin:0;white-space:pre-line">{{ inquiry.description }}</p>
            {{ fact(texts.job.urgency, [texts.urgencies[inquiry.urgency]]) }}
            {{ fact(texts.job.postal_code, [inquiry.postal_code]) }}
            {% if inquiry.preferred_dates %}
            {{ fact(texts.job.preferred_dates, inquiry.preferred_dates | map("format_date", language)) }}
            {% endif %}
            {% if inquiry.photos %}
            {{ fact(texts.job.photos, [inquiry.photos | length]) }}
            {% endif %}
          </div>
          <p style="margin:24px 0">
            <a href="{{ reply_url }}" style="display:block;padding:16px 20px;border-radius:28px;background:#0F172A;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{ texts.mail.open_inquiry }}</a>
          </p>
          <p style="margin:0 0 8px;font-size:14px;color:#5B6472">{{ texts.mail.link_notice }}</p>
          <p style="margin:0;font-size:14px;color:#5B6472">{{ texts.mail.reply_notice }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
